import { Platform } from 'react-native';
import {
  type ForceTouchGestureHandlerEventPayload,
  Gesture,
  type GestureTouchEvent,
  type PanGestureHandlerEventPayload,
  PointerType,
} from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { NEUTRAL_PRESSURE } from '@/lib/ink/points';
import type { Contact, ContactKind } from '@/lib/stage/contacts';
import type { SurfaceProps } from './Glass';

type OnContacts = SurfaceProps['onContacts'];

const IS_ANDROID = Platform.OS === 'android';
/** Android reports the eraser end of a stylus as "other". */
const ERASER_END = IS_ANDROID ? PointerType.OTHER : null;

const KINDS: Partial<Record<PointerType, ContactKind>> = {
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};

/** Beyond the ids that the pan gives its touches. */
const PENCIL_ID = 100;
const LEAST_FORCE = 0.001;
/** A touch that has moved this often with no force is not the pencil. */
const FORCELESS_MOVES = 3;

/** iOS divides by the pencil's greatest force, which is about four times that of ordinary writing. */
function pressureOf(force: number): number {
  'worklet';
  return Math.min(1, IS_ANDROID ? force : 2 * force);
}

/** Positions come from the touch events: the pan's own are averaged with a resting palm's. */
function everyContact(onContacts: OnContacts) {
  const sensor = makeMutable({ isStylus: false, pressure: NEUTRAL_PRESSURE });

  const readSensor = ({ stylusData }: PanGestureHandlerEventPayload) => {
    'worklet';
    sensor.set({
      isStylus: Boolean(stylusData),
      pressure: stylusData?.pressure ? pressureOf(stylusData.pressure) : sensor.get().pressure,
    });
  };

  const report =
    (phase: Contact['phase']) =>
    ({ changedTouches, numberOfTouches, pointerType }: GestureTouchEvent) => {
      'worklet';
      const { isStylus, pressure } = sensor.get();
      const time = performance.now();
      const sensed = isStylus && numberOfTouches === 1 ? PointerType.STYLUS : PointerType.TOUCH;
      onContacts(
        changedTouches.map(({ id, x, y }) => {
          // Android names only the first contact on the screen, which may be a thumb on the toolbar.
          const type = IS_ANDROID && id !== 0 ? sensed : pointerType;
          const erasing = type === ERASER_END;
          const kind = erasing ? 'pen' : (KINDS[type] ?? 'finger');
          const contact = { phase, id, kind, x, y, time, erasing };
          return { ...contact, pressure: kind === 'pen' ? pressure : NEUTRAL_PRESSURE };
        })
      );
    };

  return Gesture.Pan()
    .minDistance(0)
    .onBegin(readSensor)
    .onUpdate(readSensor)
    .onTouchesDown(report('down'))
    .onTouchesMove(report('move'))
    .onTouchesUp(report('up'))
    .onTouchesCancelled(report('cancel'));
}

/**
 * A resting hand can hide the pencil from the pan: iOS gives a gesture one type of touch at a time,
 * and the pan takes its type from any touch on the screen. Only the pencil has force on an iPad, so
 * this gesture finds it by that. When both report it, the stage follows the first.
 */
function pencilByForce(onContacts: OnContacts) {
  const movesLeft = makeMutable(FORCELESS_MOVES);

  const report =
    (phase: Contact['phase']) =>
    ({ x, y, force }: ForceTouchGestureHandlerEventPayload) => {
      'worklet';
      movesLeft.set(Number.POSITIVE_INFINITY);
      const pressure = pressureOf(force);
      onContacts([{ phase, id: PENCIL_ID, kind: 'pen', x, y, pressure, time: performance.now() }]);
    };

  // Unlike other gestures, it begins only once it has been recognized.
  return Gesture.ForceTouch()
    .minForce(LEAST_FORCE)
    .onBegin(report('down'))
    .onUpdate(report('move'))
    .onFinalize(report('up'))
    .onTouchesDown(() => {
      'worklet';
      movesLeft.set(FORCELESS_MOVES);
    })
    .onTouchesMove((_, gesture) => {
      'worklet';
      movesLeft.set(movesLeft.get() - 1);
      // Letting go of the hand leaves the gesture free for the pencil.
      if (movesLeft.get() === 0) gesture.fail();
    })
    .onTouchesCancelled((_, gesture) => {
      'worklet';
      gesture.fail();
    });
}

/** Reports every pen, finger and palm, on the UI thread. */
export function contactGesture(onContacts: OnContacts) {
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return Gesture.Simultaneous(
    everyContact(onContacts),
    ...(isPad ? [pencilByForce(onContacts)] : [])
  );
}

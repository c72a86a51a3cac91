import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
  type PanGestureHandlerEventPayload,
  PointerType,
} from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { NEUTRAL_PRESSURE } from '@/lib/ink/points';
import type { Contact, ContactKind } from '@/lib/stage/contacts';
import type { Glass, SurfaceProps } from './Glass';

/** iOS divides by the pencil's greatest force, which is about four times that of ordinary writing. */
const PRESSURE_GAIN = Platform.OS === 'ios' ? 2 : 1;
/** Android reports the eraser end of a stylus as "other". */
const ERASER_END = Platform.OS === 'android' ? PointerType.OTHER : null;

const KINDS: Partial<Record<PointerType, ContactKind>> = {
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};

/** Positions come from the touch events: the pan's own are averaged with a resting palm's. */
function contactGesture(onContacts: SurfaceProps['onContacts']) {
  const pressure = makeMutable(NEUTRAL_PRESSURE);

  const notePressure = ({ stylusData }: PanGestureHandlerEventPayload) => {
    'worklet';
    if (stylusData && stylusData.pressure > 0)
      pressure.set(Math.min(1, stylusData.pressure * PRESSURE_GAIN));
  };

  const report =
    (phase: Contact['phase']) =>
    ({ changedTouches, pointerType }: GestureTouchEvent) => {
      'worklet';
      const erasing = pointerType === ERASER_END;
      const kind = erasing ? 'pen' : (KINDS[pointerType] ?? 'finger');
      const shared = {
        phase,
        kind,
        erasing,
        time: performance.now(),
        pressure: kind === 'pen' ? pressure.get() : NEUTRAL_PRESSURE,
      };
      onContacts(changedTouches.map(({ id, x, y }) => ({ ...shared, id, x, y })));
    };

  return Gesture.Pan()
    .minDistance(0)
    .onBegin(notePressure)
    .onUpdate(notePressure)
    .onTouchesDown(report('down'))
    .onTouchesMove(report('move'))
    .onTouchesUp(report('up'))
    .onTouchesCancelled(report('cancel'));
}

function Surface({ frame, onContacts, children }: SurfaceProps) {
  const gesture = useMemo(() => contactGesture(onContacts), [onContacts]);
  const picture = useMemo(() => <Picture picture={frame} />, [frame]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.glass}>
        <Canvas style={StyleSheet.absoluteFill}>{picture}</Canvas>
        {children}
      </View>
    </GestureDetector>
  );
}

export const tabletGlass: Glass = { Surface, dispatch: scheduleOnUI };

const styles = StyleSheet.create({ glass: { position: 'absolute', inset: 0, overflow: 'hidden' } });

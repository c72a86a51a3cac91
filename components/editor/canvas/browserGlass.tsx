import { SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import {
  type CSSProperties,
  type PointerEvent,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';
import { NEUTRAL_PRESSURE } from '@/lib/ink/points';
import type { Contact } from '@/lib/stage/contacts';
import type { Glass, SurfaceProps } from './Glass';

/** The pen's barrel button and its eraser end. */
const ERASER_BUTTONS = 2 | 32;
/** In CSS pixels; no fingertip is this wide. */
const PALM_WIDTH = 90;
const WHEEL_LINE = 32;
const WHEEL_ZOOM = 0.005;

function Surface({ frame, onContacts, onWheel, children }: SurfaceProps) {
  const glass = useRef<HTMLDivElement>(null);
  const view = useRef<SkiaPictureView & { setPicture(picture: SkPicture): void }>(null);

  const webGl = useCallback(
    // Skia's own smoothing is finer and cheaper than the multisampling that it would ask for.
    () =>
      glass.current
        ?.querySelector('canvas')
        ?.getContext('webgl2', { antialias: false, stencil: true }),
    []
  );
  useLayoutEffect(() => void webGl(), [webGl]);

  // Skia's Canvas never frees the pictures it records in a browser, nor the page images they hold.
  useEffect(() => {
    let shown = frame.get();
    view.current?.setPicture(shown);
    frame.addListener(0, (picture) => {
      view.current?.setPicture(picture);
      shown.dispose();
      shown = picture;
    });
    return () => frame.removeListener(0);
  }, [frame]);

  // React's own wheel listener is passive, so it could not stop the browser's zoom.
  useEffect(() => {
    const element = glass.current;
    if (!element) return;
    const turn = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const step = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? -1 : -WHEEL_LINE;
      const still = {
        x: event.clientX - left,
        y: event.clientY - top,
        dx: 0,
        dy: 0,
        spread: 1,
        turn: 0,
      };
      if (event.ctrlKey || event.metaKey)
        onWheel({ ...still, spread: Math.exp(event.deltaY * step * WHEEL_ZOOM) });
      else onWheel({ ...still, dx: event.deltaX * step, dy: event.deltaY * step });
    };
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, [onWheel]);

  const report =
    (phase: Contact['phase']) =>
    ({ nativeEvent: event, currentTarget }: PointerEvent) => {
      const { pointerId: id, pointerType, buttons } = event;
      const kind = pointerType === 'pen' || pointerType === 'mouse' ? pointerType : 'finger';
      if (
        phase === 'move'
          ? buttons === 0
          : phase === 'down' && kind === 'mouse' && event.button !== 0
      )
        return;
      if (phase === 'down') currentTarget.setPointerCapture(id);
      const { left, top } = currentTarget.getBoundingClientRect();
      const coalesced = event.getCoalescedEvents();
      onContacts(
        (coalesced.length > 0 ? coalesced : [event]).map((sample) => ({
          phase,
          id,
          kind,
          x: sample.clientX - left,
          y: sample.clientY - top,
          pressure: (kind === 'pen' && sample.pressure) || NEUTRAL_PRESSURE,
          time: sample.timeStamp,
          erasing: (buttons & ERASER_BUTTONS) !== 0,
          broad: Math.max(sample.width, sample.height) > PALM_WIDTH,
        }))
      );
    };

  // Skia labels its sRGB pixels as Display P3, which would shift every colour.
  const keepColorsTrue = () => {
    const context = webGl();
    if (!context) return;
    context.drawingBufferColorSpace = 'srgb';
    view.current?.redraw();
  };

  return (
    // biome-ignore lint/a11y/noStaticElementInteractions: paper has no role; its buttons have their own
    <div
      ref={glass}
      style={GLASS}
      onPointerDown={report('down')}
      onPointerMove={report('move')}
      onPointerUp={report('up')}
      onPointerCancel={report('cancel')}
      // The stage settles taps. Only keyboards and screen readers click what lies on the paper.
      onClickCapture={(event) => event.detail > 0 && event.stopPropagation()}
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      onContextMenu={(event) => event.preventDefault()}
    >
      <SkiaPictureView ref={view} style={StyleSheet.absoluteFill} onLayout={keepColorsTrue} />
      {children}
    </div>
  );
}

/** A browser has one thread, and waiting for its next frame would let a stroke overtake its tool. */
export const browserGlass: Glass = { Surface, dispatch: (worklet, value) => worklet(value) };

const GLASS: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'crosshair',
};

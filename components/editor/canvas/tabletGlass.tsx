import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import type { Glass, SurfaceProps } from './Glass';
import { contactGesture } from './tabletGestures';

/** As it mounts, the canvas reads a frame from the other thread, so the last few must stay whole. */
const FRAMES_KEPT = 16;

/** A frame holds megabytes of page images, which the garbage collector cannot see. */
function freeOldFrames(frame: SurfaceProps['frame']) {
  'worklet';
  const kept: SkPicture[] = [];
  frame.addListener(0, (picture) => {
    if (kept.push(picture) > FRAMES_KEPT) kept.shift()?.dispose();
  });
}

function Surface({ frame, onContacts, children }: SurfaceProps) {
  const gesture = useMemo(() => contactGesture(onContacts), [onContacts]);
  const picture = useMemo(() => <Picture picture={frame} />, [frame]);
  useEffect(() => scheduleOnUI(freeOldFrames, frame), [frame]);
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

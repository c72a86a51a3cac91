import { Fragment, memo, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Box } from '@/contract/bodies';
import { useStores } from '@/hooks/useStores';
import type { Stroke } from '@/lib/ink/stroke';
import { layOutChips } from '@/lib/references/chips';
import { needsCheck } from '@/lib/references/reference';
import { paper } from '@/theme/paper';
import { FADE_MS, size, space } from '@/theme/tokens';
import { CHIP_HEIGHT, chipWidth, ReferenceChip } from './ReferenceChip';

const FADED = 0.25;

/** It follows the pen without a render, which would compete with the stroke. */
function useFadeWhileWriting() {
  const { pen } = useStores();
  const opacity = useSharedValue(pen.getState().isWriting ? FADED : 1);
  useEffect(
    () =>
      pen.subscribe(({ isWriting }, before) => {
        if (isWriting === before.isWriting) return;
        opacity.set(withTiming(isWriting ? FADED : 1, { duration: FADE_MS }));
      }),
    [pen, opacity]
  );
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

const Underline = memo(function Underline({ x, y, w, h, color }: Box & { color: string }) {
  return (
    <View style={[styles.underline, { left: x, top: y + h, width: w, backgroundColor: color }]} />
  );
});

interface Props {
  pageId: string;
  strokes: readonly Stroke[];
  /** Points per page unit. */
  scale: number;
}

/** A page's chips and their underlines. It fills a view that has exactly the page's box. */
export const PageChips = memo(function PageChips({ pageId, strokes, scale }: Props) {
  const references = useStore(useStores().noteReferences, ({ byPage }) => byPage.get(pageId));
  const { fontScale } = useWindowDimensions();
  const fade = useFadeWhileWriting();
  const chips = references?.length
    ? layOutChips(references, strokes, {
        height: CHIP_HEIGHT / scale,
        widthOf: (reference) => chipWidth(reference, fontScale) / scale,
      })
    : [];
  const inPoints = ({ x, y, w, h }: Box) => ({
    x: x * scale,
    y: y * scale,
    w: w * scale,
    h: h * scale,
  });

  return (
    <Animated.View style={[styles.layer, fade]}>
      {chips.map(({ reference, parts, box, isIcon }) => (
        <Fragment key={reference.id}>
          {parts.map((part) => (
            <Underline
              key={`${part.x} ${part.y}`}
              color={needsCheck(reference) ? paper.warningEdge : paper.accent}
              {...inPoints(part)}
            />
          ))}
          <ReferenceChip reference={reference} isIcon={isIcon} {...inPoints(box)} />
        </Fragment>
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  underline: {
    position: 'absolute',
    height: size.hairline,
    marginTop: space.xs,
    pointerEvents: 'none',
  },
});

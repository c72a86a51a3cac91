import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';
import type { Box } from '@/contract/bodies';
import { useStores } from '@/hooks/useStores';
import { growBox } from '@/lib/ink/box';
import { splitLayers, strokesIn } from '@/lib/ink/layers';
import { OUTLINE_SCALE } from '@/lib/ink/outline';
import { HIGHLIGHTER_OPACITY, type Stroke } from '@/lib/ink/stroke';
import { paper } from '@/theme/paper';
import { radius, size, space } from '@/theme/tokens';
import { cachedOutline } from './paint';

interface Props {
  pageId: string;
  /** The part of the page to show. It is scaled to fit, and set at the left. */
  box: Box;
  height: number;
  /** Show just these strokes, and none of their neighbours. */
  strokeIds?: readonly string[];
  /** A part of `box` to point out. */
  mark?: Box;
}

/** A piece of handwriting on a strip of paper, as wide as its container. */
export function InkCrop({ pageId, box, height, strokeIds, mark }: Props) {
  const { notebook } = useStores();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const { x, y, w, h } = growBox(box, space.sm);

  useEffect(() => {
    let shown = true;
    // A crop only illustrates its row, so one that fails to load stays blank paper.
    notebook.strokes(pageId).then(
      (all) => shown && setStrokes(strokesIn(all, { x, y, w, h })),
      () => {}
    );
    return () => {
      shown = false;
    };
  }, [notebook, pageId, x, y, w, h]);

  const { highlights, ink } = splitLayers(
    strokes.filter(({ id }) => strokeIds?.includes(id) ?? true)
  );
  const marked = mark && growBox(mark, space.xs);
  return (
    <View aria-hidden style={styles.strip}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${x} ${y} ${w} ${h}`}
        preserveAspectRatio="xMinYMid meet"
      >
        {marked && (
          <Rect
            x={marked.x}
            y={marked.y}
            width={marked.w}
            height={marked.h}
            rx={radius.paper}
            fill={paper.mark}
          />
        )}
        <G transform={`scale(${1 / OUTLINE_SCALE})`}>
          <G opacity={HIGHLIGHTER_OPACITY}>
            {highlights.map((stroke) => (
              <Path key={stroke.id} d={cachedOutline(stroke)} fill={stroke.color} />
            ))}
          </G>
          {ink.map((stroke) => (
            <Path
              key={stroke.id}
              d={cachedOutline(stroke)}
              fill={stroke.color}
              fillOpacity={stroke.opacity}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'stretch',
    borderRadius: radius.paper,
    borderWidth: size.hairline,
    borderColor: paper.ruling,
    backgroundColor: paper.sheet,
    overflow: 'hidden',
  },
});

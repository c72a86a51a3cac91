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

/** Neighbouring strokes that look alike share a path, since each path is a native view. */
function Strokes({ strokes, opaque }: { strokes: readonly Stroke[]; opaque?: boolean }) {
  const runs: { id: string; fill: string; fillOpacity: number; d: string }[] = [];
  for (const stroke of strokes) {
    const { id, color: fill } = stroke;
    const fillOpacity = opaque ? 1 : stroke.opacity;
    const run = runs.at(-1);
    if (run?.fill === fill && run.fillOpacity === fillOpacity) run.d += cachedOutline(stroke);
    else runs.push({ id, fill, fillOpacity, d: cachedOutline(stroke) });
  }
  return runs.map(({ id, ...path }) => <Path key={id} {...path} />);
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
            <Strokes opaque strokes={highlights} />
          </G>
          <Strokes strokes={ink} />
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

import type { Box } from '@/contract/bodies';
import type { Stroke } from './stroke';

/**
 * Highlights are drawn opaque into one layer at `HIGHLIGHTER_OPACITY`, so that overlaps stay even.
 * Ink goes on top, each stroke at its own opacity.
 */
export function splitLayers(strokes: readonly Stroke[]) {
  return {
    highlights: strokes.filter(({ tool }) => tool === 'highlighter'),
    ink: strokes.filter(({ tool }) => tool !== 'highlighter'),
  };
}

/** The strokes whose ink may reach into `area`. */
export function strokesIn(strokes: readonly Stroke[], area: Box): Stroke[] {
  const right = area.x + area.w;
  const bottom = area.y + area.h;
  return strokes.filter(
    ({ box, width }) =>
      box.y - width <= bottom &&
      box.y + box.h + width >= area.y &&
      box.x - width <= right &&
      box.x + box.w + width >= area.x
  );
}

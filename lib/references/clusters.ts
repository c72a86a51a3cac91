import type { Box } from '@/contract/bodies';
import { boxesOverlap, growBox, joinBoxes } from '@/lib/ink/box';

/** In letter heights: wider than a space between words. */
const WIDEST_GAP = 2.5;
const SMALLEST_LETTER = 12;

/**
 * Where a reference's strokes lie, the main part first. There are several parts when it wraps onto
 * the next line, or when some of it has been moved away.
 */
export function clusterInk(strokes: readonly { box: Box }[]): Box[] {
  const boxes = strokes.map(({ box }) => box).sort((a, b) => a.x - b.x);
  const gap = WIDEST_GAP * boxes.reduce((tallest, { h }) => Math.max(tallest, h), SMALLEST_LETTER);
  const clusters: { box: Box; size: number }[] = [];
  for (const box of boxes) {
    const reach = growBox(box, gap);
    const near = clusters.find((cluster) => boxesOverlap(cluster.box, reach));
    if (near) {
      near.box = joinBoxes(near.box, box);
      near.size += 1;
    } else clusters.push({ box, size: 1 });
  }
  return clusters.sort((a, b) => b.size - a.size).map(({ box }) => box);
}

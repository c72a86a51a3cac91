import type { Trace } from '@/lib/ink/points';

const FNV_PRIME = 16_777_619;

/** Identifies a line's ink. A stroke only ever moves whole, so its id and first point suffice. */
export function lineKey(strokes: readonly Trace[]): string {
  let hash = 0;
  for (const { id, points } of strokes) {
    const mark = `${id} ${Math.round(points[0])} ${Math.round(points[1])}`;
    for (let i = 0; i < mark.length; i++) hash = Math.imul(hash ^ mark.charCodeAt(i), FNV_PRIME);
  }
  return `${strokes[0].id} ${strokes.length} ${(hash >>> 0).toString(36)}`;
}

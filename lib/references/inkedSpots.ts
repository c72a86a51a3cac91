import type { Box } from '@/contract/bodies';
import { strokesIn } from '@/lib/ink/layers';
import { PAGE_HEIGHT } from '@/lib/ink/page';
import { POINT_SIZE } from '@/lib/ink/points';
import type { Stroke } from '@/lib/ink/stroke';

const STRIP_HEIGHT = 48;

const stripAt = (y: number) => (y > 0 ? Math.min(y, PAGE_HEIGHT) / STRIP_HEIGHT : 0) | 0;

/** By its segments, since a frame drawn around some writing has paper inside it. */
function crosses({ points }: Stroke, { x, y, w, h }: Box): boolean {
  for (let to = 0, from = 0; to < points.length; from = to, to += POINT_SIZE) {
    if (points[from] < x && points[to] < x) continue;
    if (points[from] > x + w && points[to] > x + w) continue;
    if (points[from + 1] < y && points[to + 1] < y) continue;
    if (points[from + 1] <= y + h || points[to + 1] <= y + h) return true;
  }
  return false;
}

/** Tells whether a spot holds ink, looking only at the strokes in its strips of the page. */
export function inkedSpots(ink: readonly Stroke[]): (spot: Box) => boolean {
  const strips = Array.from({ length: stripAt(PAGE_HEIGHT) + 1 }, (): Stroke[] => []);
  for (const stroke of ink) {
    const last = stripAt(stroke.box.y + stroke.box.h);
    for (let at = stripAt(stroke.box.y); at <= last; at++) strips[at].push(stroke);
  }
  return (spot) =>
    strips
      .slice(stripAt(spot.y), stripAt(spot.y + spot.h) + 1)
      .some((strip) => strokesIn(strip, spot).some((stroke) => crosses(stroke, spot)));
}

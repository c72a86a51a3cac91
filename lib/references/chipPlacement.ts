import type { Box } from '@/contract/bodies';
import { boxesOverlap, growBox } from '@/lib/ink/box';
import { strokesIn } from '@/lib/ink/layers';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import { POINT_SIZE } from '@/lib/ink/points';
import type { Stroke } from '@/lib/ink/stroke';
import { clamp } from '@/lib/stage/camera';

/** Everything here is in page units. */
export interface ChipRequest {
  /** The ink that the chip belongs to. */
  anchor: Box;
  width: number;
}

export interface ChipSpot {
  box: Box;
  /** There was no room for its label. */
  isIcon: boolean;
}

/** Between a chip and its ink, or the page's edge. */
const GAP = 6;
/** What is left free after a reference, since the pen goes there next. */
const WRITING_ROOM = 80;

const STRIP_HEIGHT = 48;

const stripAt = (y: number) => (y > 0 ? Math.min(y, PAGE_HEIGHT) / STRIP_HEIGHT : 0) | 0;

/** The strokes that reach into each strip across the page, so that a spot is held against few. */
function inStrips(ink: readonly Stroke[]): Stroke[][] {
  const strips = Array.from({ length: stripAt(PAGE_HEIGHT) + 1 }, (): Stroke[] => []);
  for (const stroke of ink) {
    const last = stripAt(stroke.box.y + stroke.box.h + GAP / 2);
    for (let at = stripAt(stroke.box.y - GAP / 2); at <= last; at++) strips[at].push(stroke);
  }
  return strips;
}

/** By its segments, since a frame drawn around some writing has paper inside it. */
function crosses({ points, width }: Stroke, spot: Box): boolean {
  const { x, y, w, h } = growBox(spot, Math.min(width, GAP) / 2);
  for (let to = 0, from = 0; to < points.length; from = to, to += POINT_SIZE) {
    if (points[from] < x && points[to] < x) continue;
    if (points[from] > x + w && points[to] > x + w) continue;
    if (points[from + 1] < y && points[to + 1] < y) continue;
    if (points[from + 1] <= y + h || points[to + 1] <= y + h) return true;
  }
  return false;
}

const levelWith = (anchor: Box, h: number) =>
  clamp(anchor.y + (anchor.h - h) / 2, 0, PAGE_HEIGHT - h);

/** Above the reference, left of it, then at the right edge of its line. */
function usualSpots(anchor: Box, w: number, h: number): Box[] {
  const rightmost = PAGE_WIDTH - GAP - w;
  const above = anchor.y - GAP - h;
  const y = levelWith(anchor, h);
  return [
    { x: clamp(anchor.x, 0, rightmost), y: above, w, h },
    { x: clamp(anchor.x + anchor.w - w, 0, rightmost), y: above, w, h },
    { x: anchor.x - GAP - w, y, w, h },
    { x: rightmost, y, w, h },
  ];
}

const spotsAlong = (first: Box): Box[] =>
  Array.from({ length: PAGE_WIDTH / (first.w + GAP) }, (_, at) => ({
    ...first,
    x: at * (first.w + GAP),
  }));

/** Finds each chip the first spot that is free of ink and of the chips before it. */
export function placeChips(
  requests: readonly ChipRequest[],
  ink: readonly Stroke[],
  height: number
): ChipSpot[] {
  const placed: ChipSpot[] = [];
  const strips = inStrips(ink);
  const isInked = (spot: Box) =>
    strips
      .slice(stripAt(spot.y), stripAt(spot.y + spot.h) + 1)
      .some((strip) => strokesIn(strip, spot).some((stroke) => crosses(stroke, spot)));

  function place({ anchor, width }: ChipRequest): ChipSpot {
    const inPensWay = { ...anchor, w: anchor.w + WRITING_ROOM };
    const isAllowed = (spot: Box) =>
      spot.x >= 0 &&
      spot.y >= 0 &&
      !boxesOverlap(spot, inPensWay) &&
      !placed.some(({ box }) => boxesOverlap(spot, box));
    const isFree = (spot: Box) => isAllowed(spot) && !isInked(spot);

    const box = usualSpots(anchor, width, height).find(isFree);
    if (box) return { box, isIcon: false };
    const inMargin = { x: 0, y: levelWith(anchor, height), w: height, h: height };
    const spots = [...usualSpots(anchor, height, height), inMargin];
    // If it must cover ink, the edges of the page hold the least.
    const icon =
      spots.find(isFree) ??
      spots.findLast(isAllowed) ??
      spotsAlong(inMargin).find(isAllowed) ??
      inMargin;
    return { box: icon, isIcon: true };
  }

  for (const request of requests) placed.push(place(request));
  return placed;
}

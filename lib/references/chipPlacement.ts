import type { Box } from '@/contract/bodies';
import { boxesOverlap, growBox } from '@/lib/ink/box';
import { strokesIn } from '@/lib/ink/layers';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import { POINT_SIZE } from '@/lib/ink/points';
import type { Stroke } from '@/lib/ink/stroke';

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

const within = (value: number, most: number) => Math.max(0, Math.min(value, most));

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
  within(anchor.y + (anchor.h - h) / 2, PAGE_HEIGHT - h);

/** Above the reference, left of it, then at the right edge of its line. */
function usualSpots(anchor: Box, w: number, h: number): Box[] {
  const rightmost = PAGE_WIDTH - GAP - w;
  const above = anchor.y - GAP - h;
  const y = levelWith(anchor, h);
  return [
    { x: within(anchor.x, rightmost), y: above, w, h },
    { x: within(anchor.x + anchor.w - w, rightmost), y: above, w, h },
    { x: anchor.x - GAP - w, y, w, h },
    { x: rightmost, y, w, h },
  ];
}

/** All along the reference's line and the one above it, nearest first. */
function crowdedSpots(anchor: Box, side: number): Box[] {
  const spots: Box[] = [];
  for (let x = PAGE_WIDTH - GAP - side; x >= 0; x -= side + GAP) {
    for (const y of [anchor.y - GAP - side, levelWith(anchor, side)]) {
      spots.push({ x, y, w: side, h: side });
    }
  }
  return spots.sort((a, b) => Math.abs(a.x - anchor.x) - Math.abs(b.x - anchor.x));
}

/** Finds each chip the first spot that is free of ink and of the chips before it. */
export function placeChips(
  requests: readonly ChipRequest[],
  ink: readonly Stroke[],
  height: number
): ChipSpot[] {
  const placed: ChipSpot[] = [];

  function place({ anchor, width }: ChipRequest): ChipSpot {
    const nearby = strokesIn(ink, { ...growBox(anchor, height + GAP), x: 0, w: PAGE_WIDTH });
    const inPensWay = { ...anchor, w: anchor.w + WRITING_ROOM };
    const isAllowed = (spot: Box) =>
      spot.x >= 0 &&
      spot.y >= 0 &&
      !boxesOverlap(spot, inPensWay) &&
      !placed.some(({ box }) => boxesOverlap(spot, box));
    const isFree = (spot: Box) =>
      isAllowed(spot) && !strokesIn(nearby, spot).some((stroke) => crosses(stroke, spot));

    const box = usualSpots(anchor, width, height).find(isFree);
    if (box) return { box, isIcon: false };
    const usual = usualSpots(anchor, height, height);
    const anywhere = [...usual, ...crowdedSpots(anchor, height)];
    const icon = anywhere.find(isFree) ?? anywhere.find(isAllowed) ?? usual[usual.length - 1];
    return { box: icon, isIcon: true };
  }

  for (const request of requests) placed.push(place(request));
  return placed;
}

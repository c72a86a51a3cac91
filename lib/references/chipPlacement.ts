import type { Box } from '@/contract/bodies';
import { boxesOverlap } from '@/lib/ink/box';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import type { Stroke } from '@/lib/ink/stroke';
import { clamp } from '../clamp';
import { inkedSpots } from './inkedSpots';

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

/** For an icon that has to cover something: from just before its own ink to the end of it. */
const spotsOn = (anchor: Box, side: number): Box[] =>
  [0, 0.25, 0.5, 0.75, 1].map((along) => ({
    x: clamp(anchor.x + along * anchor.w - side, 0, PAGE_WIDTH - side),
    y: levelWith(anchor, side),
    w: side,
    h: side,
  }));

/** From the middle of a spot to the nearest point of some ink. */
function distance(spot: Box, { x, y, w, h }: Box): number {
  const fromX = spot.x + spot.w / 2;
  const fromY = spot.y + spot.h / 2;
  return Math.hypot(fromX - clamp(fromX, x, x + w), fromY - clamp(fromY, y, y + h));
}

/** Finds each chip the first spot that is free of ink and of other chips. */
export function placeChips(
  requests: readonly ChipRequest[],
  ink: readonly Stroke[],
  height: number
): ChipSpot[] {
  const taken: Box[] = [];
  const isInked = inkedSpots(ink);
  const isUntaken = (spot: Box) => !taken.some((box) => boxesOverlap(spot, box));

  function place({ anchor, width }: ChipRequest): ChipSpot {
    const inPensWay = { ...anchor, w: anchor.w + WRITING_ROOM };
    const isFree = (spot: Box) =>
      Math.min(spot.x, spot.y) >= 0 &&
      !boxesOverlap(spot, inPensWay) &&
      !isInked(spot) &&
      isUntaken(spot);

    const usual = usualSpots(anchor, width, height);
    const edge = usual[usual.length - 1];
    const besideOthers = taken
      .filter((box) => boxesOverlap(edge, box))
      .map(({ x }) => ({ ...edge, x: x - GAP - width }));
    const labelled = [...usual, ...besideOthers].find(isFree);
    if (labelled) return { box: labelled, isIcon: false };

    // With no label, an icon is taken to open whichever reference is nearest.
    const isPlainlyOwn = (spot: Box) =>
      requests.every((other) => distance(spot, other.anchor) >= distance(spot, anchor));
    const covering = spotsOn(anchor, height);
    const pastPensWay = {
      x: Math.min(anchor.x + inPensWay.w + GAP, PAGE_WIDTH - height),
      y: edge.y,
      w: height,
      h: height,
    };
    const box =
      [pastPensWay, ...usualSpots(anchor, height, height)]
        .sort((a, b) => distance(a, anchor) - distance(b, anchor))
        .find((spot) => isFree(spot) && isPlainlyOwn(spot)) ??
      covering.find((spot) => isUntaken(spot) && isPlainlyOwn(spot)) ??
      covering[covering.length - 1];
    return { box, isIcon: true };
  }

  // From the right, so that a line's edge goes to the reference that is next to it.
  const spots: ChipSpot[] = [];
  for (const [at, request] of [...requests.entries()].sort(
    ([, a], [, b]) => b.anchor.x - a.anchor.x
  )) {
    spots[at] = place(request);
    taken.push(spots[at].box);
  }
  return spots;
}

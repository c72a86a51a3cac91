import { middleAt } from '../band';
import { gapBetween } from './compareRows';
import { isStraight, type Piece } from './piece';
import type { Row } from './row';

/** How far a line's marks lie from its middle and its ends. Dots of "i" fly high. */
export const MARK_REACH = { above: 1.8, below: 1.2, beside: 3 };
const USUAL_DROP = -0.2;
/** A wide "Z" climbs as little as a bar does, so marks can be taller than their line. */
const MAX_HEIGHT = 2;

/** A mark goes more readily with the letters that were written just before or after it. */
const STROKES_APART = 4;
const LATENESS_COST = 0.5;
/** Without this, huge writing would claim the dots of small writing near it. */
const SIZE_COST = 0.3;

const BULLET = { gap: 0.4, drop: 0.6, height: 0.4, width: 2.5 };
/** A rule is longer than the foot of an "E", and lies this far from the line's middle or ends. */
const RULE = { width: 1.8, thickness: 0.3, under: 0.35, over: -0.8, beside: 0.5 };
/** The longest bar of a "T", and the longest dash. */
const CROSSBAR_WIDTH = 2.5;
const DASH_WIDTH = 5;

/** Where a mark lies by a row, in the row's heights. */
export function placeMark(mark: Piece, row: Row) {
  const band = row.bandAt(mark.band.x);
  return {
    drop: (mark.band.y - middleAt(band, mark.band.x)) / band.height,
    gap: Math.max(0, gapBetween(mark.box, row.box)) / band.height,
    width: mark.box.w / band.height,
    height: mark.box.h / band.height,
    unit: band.height,
  };
}

export function markCost(mark: Piece, row: Row): number {
  const { drop, gap, height, unit } = placeMark(mark, row);
  const { above, below, beside } = MARK_REACH;
  if (-drop > above || drop > below || gap > beside || height > MAX_HEIGHT) return Infinity;
  const isPrompt = row
    .piecesAround(mark.band.x, 2 * STROKES_APART)
    .some(({ order }) => Math.abs(order - mark.order) <= STROKES_APART);
  const distance = Math.abs(drop - USUAL_DROP) + gap / beside;
  return distance + (isPrompt ? 0 : LATENESS_COST) + SIZE_COST * Math.log(unit);
}

export function isBullet(mark: Piece, row: Row): boolean {
  if (mark.box.x >= row.box.x) return false;
  const { drop, gap, width, height } = placeMark(mark, row);
  const isSmall = height < BULLET.height && width < BULLET.width;
  return isSmall && gap > BULLET.gap && Math.abs(drop) < BULLET.drop;
}

/** A line drawn under, over, beside or through writing is no part of what it says. */
export function isRule(mark: Piece, row: Row): boolean {
  const { drop, gap, width, height } = placeMark(mark, row);
  if (width < RULE.width) return false;
  const isOutside = drop > RULE.under || (drop < RULE.over && width > CROSSBAR_WIDTH);
  if (!isStraight(mark)) return isOutside && height < RULE.thickness * width;
  return isOutside || gap > RULE.beside || width > DASH_WIDTH;
}

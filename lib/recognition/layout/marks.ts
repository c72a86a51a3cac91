import { middleAt } from '../band';
import { gapBetween } from './compareRows';
import { isStraight, type Piece } from './piece';
import type { Row } from './row';

/** How far a line's marks lie from its middle and its ends. Dots of "i" fly high. */
export const MARK_REACH = { above: 1.8, below: 1.2, beside: 3 };
const USUAL_DROP = -0.2;

/** A mark goes more readily with the letters that were written just before or after it. */
const STROKES_APART = 4;
const LATENESS_COST = 0.5;
/** Without this, huge writing would claim the dots of small writing near it. */
const SIZE_COST = 0.3;

const BULLET = { gap: 0.4, drop: 0.6, height: 0.4, width: 2.5 };
/** Lower and longer than the foot of an "E". */
const UNDERLINE = { drop: 0.35, width: 1.3 };
/** Higher and longer than the bar of a "T": most often, the underline of the line above. */
const OVERLINE = { drop: -0.8, width: 2.5 };
/** Longer than any dash or crossbar. */
const RULE_WIDTH = 5;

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
  const { drop, gap, unit } = placeMark(mark, row);
  const { above, below, beside } = MARK_REACH;
  if (-drop > above || drop > below || gap > beside || mark.band.height > unit) return Infinity;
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

/** A line drawn under, over or through writing is no part of what it says. */
export function isRule(mark: Piece, row: Row): boolean {
  const { drop, width } = placeMark(mark, row);
  return (
    (drop > UNDERLINE.drop && width > UNDERLINE.width) ||
    (drop < OVERLINE.drop && width > OVERLINE.width) ||
    (width > RULE_WIDTH && isStraight(mark))
  );
}

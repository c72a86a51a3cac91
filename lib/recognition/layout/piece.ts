import type { Box } from '@/contract/bodies';
import { boxOfPoints } from '@/lib/ink/box';
import type { Trace } from '@/lib/ink/points';
import { type Band, bandOf, type Moments, momentsOf } from '../band';

/** A stroke with its measures. */
export interface Piece {
  trace: Trace;
  /** Its place in written order. */
  order: number;
  box: Box;
  moments: Moments;
  band: Band;
}

/** In page units: nothing smaller can be a letter. */
const DOT_SIZE = 2;
/** A bar's height and path length, at most, for each unit of its width. */
const BAR_HEIGHT = 0.45;
const BAR_LENGTH = 1.25;

/** Strokes never change, and a page is grouped again after every pause in the writing. */
const measured = new WeakMap<Trace, Piece>();

export function pieceOf(trace: Trace, order: number): Piece {
  const known = measured.get(trace);
  if (known) return known.order === order ? known : { ...known, order };
  const moments = momentsOf(trace.points);
  const piece = { trace, order, box: boxOfPoints(trace.points), moments, band: bandOf([moments]) };
  measured.set(trace, piece);
  return piece;
}

/** Dots, dashes, crossbars and underlines have no height to tell the size of their writing by. */
export function isMark({ box, moments }: Piece): boolean {
  return box.h <= DOT_SIZE || (box.h <= BAR_HEIGHT * box.w && moments.length <= BAR_LENGTH * box.w);
}

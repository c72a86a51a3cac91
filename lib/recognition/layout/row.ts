import type { Box } from '@/contract/bodies';
import { joinBoxes } from '@/lib/ink/box';
import { type Band, bandOf, middleAt } from '../band';
import type { Piece } from './piece';

/** Lines bend, so a row is measured from only this many strokes around a place. */
const NEARBY = 14;

/** Strokes that stand side by side: a line of writing, or part of one. */
export class Row {
  /** From left to right. */
  readonly pieces: Piece[];
  box: Box;

  constructor(piece: Piece) {
    this.pieces = [piece];
    this.box = piece.box;
  }

  add(piece: Piece) {
    this.pieces.splice(this.indexAt(piece.band.x), 0, piece);
    this.box = joinBoxes(this.box, piece.box);
  }

  piecesAround(x: number, count: number): Piece[] {
    const from = Math.max(0, Math.min(this.indexAt(x) - count / 2, this.pieces.length - count));
    return this.pieces.slice(from, from + count);
  }

  bandAt(x: number): Band {
    if (this.pieces.length === 1) return this.pieces[0].band;
    return bandOf(this.piecesAround(x, NEARBY).map((piece) => piece.moments));
  }

  private indexAt(x: number) {
    let low = 0;
    let high = this.pieces.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.pieces[middle].band.x <= x) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** The room between two boxes along x, negative where one lies over the other. */
export const gapBetween = (a: Box, b: Box) => Math.max(a.x, b.x) - Math.min(a.x + a.w, b.x + b.w);

/** How two rows lie where they meet. Distances are in heights of the taller. */
export function compareRows(a: Row, b: Row) {
  const gap = gapBetween(a.box, b.box);
  const x = Math.max(a.box.x, b.box.x) - gap / 2;
  const bandA = a.bandAt(x);
  const bandB = b.bandAt(x);
  const height = Math.max(bandA.height, bandB.height);
  return {
    gap: gap / height,
    offset: Math.abs(middleAt(bandA, x) - middleAt(bandB, x)) / height,
    sizeRatio: height / Math.min(bandA.height, bandB.height),
    shorter: Math.min(a.box.w, b.box.w) / height,
  };
}

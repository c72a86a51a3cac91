import type { Box } from '@/contract/bodies';
import { joinBoxes } from '@/lib/ink/box';
import { type Band, bandOf } from '../band';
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

  piecesAround(x: number, count = NEARBY): Piece[] {
    const from = Math.max(0, Math.min(this.indexAt(x) - count / 2, this.pieces.length - count));
    return this.pieces.slice(from, from + count);
  }

  bandAt(x: number, count = NEARBY): Band {
    if (this.pieces.length === 1) return this.pieces[0].band;
    return bandOf(this.piecesAround(x, count).map((piece) => piece.body));
  }

  /** The height of its writing, which is the unit of every distance in a layout. */
  get height(): number {
    return this.bandAt(this.box.x + this.box.w / 2).height;
  }

  /** Its box, grown by so many heights each way. */
  reach(along: number, across: number): Box {
    const { height, box } = this;
    const dx = along * height;
    const dy = across * height;
    return { x: box.x - dx, y: box.y - dy, w: box.w + 2 * dx, h: box.h + 2 * dy };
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

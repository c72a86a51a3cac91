import type { Trace } from '@/lib/ink/points';
import type { Pace } from '@/lib/pace';
import { arrowAt } from './arrows';
import { eachPaced } from './eachPaced';
import { frameAt } from './frames';
import { Grid } from './grid';
import { isMark, type Piece, pieceOf } from './piece';

/** Sorts strokes into letters and marks, leaving out frames and arrows. */
export async function classifyStrokes(strokes: readonly Trace[], pace: Pace) {
  const pieces: Piece[] = [];
  const centres = new Grid<Piece>();
  await eachPaced(strokes, pace, (stroke, order) => {
    const piece = pieceOf(stroke, order);
    pieces.push(piece);
    if (!isMark(piece)) centres.add(piece, { x: piece.band.x, y: piece.band.y, w: 0, h: 0 });
  });

  const drawn = new Set<Piece>();
  await eachPaced(pieces, pace, (_, index) => {
    for (const piece of frameAt(pieces, index, centres)) drawn.add(piece);
    for (const piece of arrowAt(pieces, index, centres)) drawn.add(piece);
  });

  const letters: Piece[] = [];
  const marks: Piece[] = [];
  for (const piece of pieces) if (!drawn.has(piece)) (isMark(piece) ? marks : letters).push(piece);
  return { letters, marks };
}

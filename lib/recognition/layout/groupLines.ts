import type { Box } from '@/contract/bodies';
import { joinBoxes } from '@/lib/ink/box';
import type { Trace } from '@/lib/ink/points';
import type { Pace } from '@/lib/pace';
import { eachPaced } from './eachPaced';
import { joinRows } from './joining';
import { attachMarks } from './marks';
import { isMark, type Piece, pieceOf } from './piece';
import { sortForReading, wrapsFrom } from './readingOrder';
import { findRuns } from './runs';

export interface InkLine {
  /** In written order. */
  strokes: Trace[];
  box: Box;
  /** It lies just under the line before it, in one block, so a reference may wrap onto it. */
  continues: boolean;
}

/**
 * Groups a page's pen strokes, given in written order, into lines in reading order. Bullets,
 * underlines and drawings are in no line.
 */
export async function groupLines(strokes: readonly Trace[], pace: Pace): Promise<InkLine[]> {
  const pieces: Piece[] = [];
  await eachPaced(strokes, pace, (stroke, order) => pieces.push(pieceOf(stroke, order)));
  const letters: Piece[] = [];
  const marks: Piece[] = [];
  for (const piece of pieces) (isMark(piece) ? marks : letters).push(piece);

  const rows = await joinRows(await findRuns(letters, pace), pace);
  const contents = await attachMarks(rows, marks, pace);
  const sorted = await sortForReading([...contents.keys()], pace);

  const lines: InkLine[] = [];
  await eachPaced(sorted, pace, (row, index) => {
    const content = (contents.get(row) ?? []).sort((a, b) => a.order - b.order);
    lines.push({
      strokes: content.map(({ trace }) => trace),
      box: content.map(({ box }) => box).reduce(joinBoxes),
      continues: index > 0 && wrapsFrom(sorted[index - 1], row),
    });
  });
  return lines;
}

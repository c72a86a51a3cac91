import type { Box } from '@/contract/bodies';
import type { Trace } from '@/lib/ink/points';
import { boxOfStrokes } from '@/lib/ink/stroke';
import type { Pace } from '@/lib/pace';
import { classifyStrokes } from './classifying';
import { eachPaced } from './eachPaced';
import { gatherLines } from './gathering';
import { joinRuns } from './joining';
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
  const { letters, marks } = await classifyStrokes(strokes, pace);
  const rows = await joinRuns(await findRuns(letters, pace), pace);
  const lines = await sortForReading(await gatherLines(rows, marks, pace), pace);

  const inkLines: InkLine[] = [];
  await eachPaced(lines, pace, (line, index) => {
    const pieces = [...line.row.pieces, ...line.marks].sort((a, b) => a.order - b.order);
    inkLines.push({
      strokes: pieces.map(({ trace }) => trace),
      box: boxOfStrokes(pieces),
      continues: index > 0 && wrapsFrom(lines[index - 1], line),
    });
  });
  return inkLines;
}

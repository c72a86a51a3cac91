import type { Pace } from '@/lib/pace';
import { compareRows } from './compareRows';
import { eachPaced } from './eachPaced';
import type { Piece } from './piece';
import { Row } from './row';

const MAX_GAP = 3;
const MAX_OFFSET = 0.6;
const MAX_SIZE_RATIO = 3;

function carriesOn(run: Row, next: Row) {
  const goesBack = next.box.x + next.box.h < run.box.x + run.box.w;
  if (goesBack) return false;
  const { gap, offset, sizeRatio } = compareRows(run, next);
  return gap <= MAX_GAP && offset <= MAX_OFFSET && sizeRatio <= MAX_SIZE_RATIO;
}

/**
 * Cuts letters, in written order, into runs that move steadily rightwards. Order keeps lines apart
 * even where their ascenders and descenders touch.
 */
export async function findRuns(letters: readonly Piece[], pace: Pace): Promise<Row[]> {
  const runs: Row[] = [];
  await eachPaced(letters, pace, (letter) => {
    const run = runs[runs.length - 1];
    const next = new Row(letter);
    if (run && carriesOn(run, next)) run.add(letter);
    else runs.push(next);
  });
  return runs;
}

import type { Pace } from '@/lib/pace';
import { eachPaced } from './eachPaced';
import type { Piece } from './piece';
import { compareRows, Row } from './row';

const MAX_GAP = 2;
const MAX_OFFSET = 0.5;
const MAX_SIZE_RATIO = 2.5;
const MAX_RETREAT = 1;

function carriesOn(run: Row, next: Row) {
  const { gap, offset, sizeRatio } = compareRows(run, next);
  const retreat = (run.box.x + run.box.w - next.box.x) / next.box.h;
  return (
    gap <= MAX_GAP && offset <= MAX_OFFSET && sizeRatio <= MAX_SIZE_RATIO && retreat <= MAX_RETREAT
  );
}

export async function findRuns(pieces: readonly Piece[], pace: Pace): Promise<Row[]> {
  const runs: Row[] = [];
  await eachPaced(pieces, pace, (piece) => {
    const run = runs[runs.length - 1];
    const next = new Row(piece);
    if (run && carriesOn(run, next)) run.add(piece);
    else runs.push(next);
  });
  return runs;
}

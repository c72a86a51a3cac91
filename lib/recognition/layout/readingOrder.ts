import type { Pace } from '@/lib/pace';
import { middleAt } from '../band';
import { eachPaced } from './eachPaced';
import { compareRows, gapBetween, type Row } from './row';

/** A step to the right counts as this much of a step down, so that the left column comes first. */
const RIGHTWARD = 0.1;
/** A wrapped line is at most this many heights below the one before, and of a like size. */
const WRAP_OFFSET = 4;
const WRAP_SIZE_RATIO = 2;

interface Entry {
  row: Row;
  top: number;
  height: number;
  rank: number;
  below?: Entry;
}

function entryOf(row: Row): Entry {
  const band = row.bandAt(row.box.x);
  const top = middleAt(band, row.box.x);
  return { row, top, height: band.height, rank: top + RIGHTWARD * row.box.x };
}

/** Chains each row to the next one under it, and reads one such column after another. */
export async function sortForReading(rows: readonly Row[], pace: Pace): Promise<Row[]> {
  const entries: Entry[] = [];
  await eachPaced(rows, pace, (row) => entries.push(entryOf(row)));
  entries.sort((a, b) => a.top - b.top);
  await eachPaced(entries, pace, (entry, index) => {
    let at = index - 1;
    while (at >= 0 && gapBetween(entries[at].row.box, entry.row.box) > entry.height) at--;
    const above = entries[at];
    if (above && entry.rank < (above.below?.rank ?? Infinity)) above.below = entry;
  });

  const followers = new Set(entries.map(({ below }) => below));
  const heads = entries.filter((entry) => !followers.has(entry)).sort((a, b) => a.rank - b.rank);
  const sorted: Row[] = [];
  for (const head of heads) {
    for (let entry: Entry | undefined = head; entry; entry = entry.below) sorted.push(entry.row);
  }
  return sorted;
}

/** Whether `row` lies where the writing of `previous` would wrap to. */
export function wrapsFrom(previous: Row, row: Row): boolean {
  const { gap, offset, sizeRatio } = compareRows(previous, row);
  return gap <= 1 && offset <= WRAP_OFFSET && sizeRatio <= WRAP_SIZE_RATIO;
}

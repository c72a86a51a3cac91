import type { Pace } from '@/lib/pace';
import { middleAt } from '../band';
import { compareRows, gapBetween } from './compareRows';
import { eachPaced } from './eachPaced';
import type { Line } from './gathering';

/** A step to the right counts as this much of a step down, so that the left column comes first. */
const RIGHTWARD = 0.1;
/** A wrapped line is at most this many heights below the one before, and of a like size. */
const WRAP_OFFSET = 4;
const WRAP_SIZE_RATIO = 2;

interface Entry {
  line: Line;
  top: number;
  height: number;
  rank: number;
  below?: Entry;
}

function entryOf(line: Line): Entry {
  const { row } = line;
  const band = row.bandAt(row.box.x);
  const top = middleAt(band, row.box.x);
  return { line, top, height: band.height, rank: top + RIGHTWARD * row.box.x };
}

/** Chains each line to the next one under it, and reads one such column after another. */
export async function sortForReading(lines: readonly Line[], pace: Pace): Promise<Line[]> {
  const entries: Entry[] = [];
  await eachPaced(lines, pace, (line) => entries.push(entryOf(line)));
  entries.sort((a, b) => a.top - b.top);
  await eachPaced(entries, pace, (entry, index) => {
    const { box } = entry.line.row;
    let at = index - 1;
    while (at >= 0 && gapBetween(entries[at].line.row.box, box) > entry.height) at--;
    const above = entries[at];
    if (above && entry.rank < (above.below?.rank ?? Infinity)) above.below = entry;
  });

  const followers = new Set(entries.map(({ below }) => below));
  const heads = entries.filter((entry) => !followers.has(entry)).sort((a, b) => a.rank - b.rank);
  const sorted: Line[] = [];
  for (const head of heads) {
    for (let entry: Entry | undefined = head; entry; entry = entry.below) sorted.push(entry.line);
  }
  return sorted;
}

/** Whether `line` lies where the writing of `previous` would wrap to. */
export function wrapsFrom(previous: Line, line: Line): boolean {
  if (line.bulleted) return false;
  const { gap, offset, sizeRatio } = compareRows(previous.row, line.row);
  return gap <= 1 && offset <= WRAP_OFFSET && sizeRatio <= WRAP_SIZE_RATIO;
}

import type { Pace } from '@/lib/pace';
import { middleAt } from '../band';
import { eachPaced } from './eachPaced';
import { Grid } from './grid';
import { compareRows, type Row } from './row';

const WORD_GAP = 1.2;
const BLANK_GAP = 3;
const UNBROKEN_GAP = 7;
const UNBROKEN_STROKES = 6;
const MAX_SIZE_RATIO = 3;
const OFFSETS = [0.35, 0.5, 0.7];
const LATE_OFFSET = 0.5;

function writtenInOneGo(left: Row, right: Row) {
  const ends = left.piecesAround(right.box.x, UNBROKEN_STROKES);
  const starts = right.piecesAround(right.box.x, UNBROKEN_STROKES);
  return ends.some((end) =>
    starts.some((start) => Math.abs(start.order - end.order) <= UNBROKEN_STROKES)
  );
}

function startsAtMargin(row: Row, others: Row[]) {
  const { x } = row.box;
  const band = row.bandAt(x);
  return others.some(
    (other) =>
      Math.abs(other.box.x - x) < band.height &&
      other.box.w > 2 * band.height &&
      Math.abs(middleAt(other.bandAt(x), x) - middleAt(band, x)) > band.height
  );
}

function joiningCost(a: Row, b: Row, maxOffset: number, near: (row: Row) => Row[]) {
  const { gap, offset, sizeRatio } = compareRows(a, b);
  if (offset > maxOffset || sizeRatio > MAX_SIZE_RATIO || gap > UNBROKEN_GAP) return Infinity;
  const [left, right] = a.box.x < b.box.x ? [a, b] : [b, a];
  const joins =
    gap <= WORD_GAP ||
    writtenInOneGo(left, right) ||
    (maxOffset > OFFSETS[1] &&
      offset < LATE_OFFSET &&
      gap <= BLANK_GAP &&
      !startsAtMargin(right, near(right)));
  return joins ? offset + 0.1 * Math.max(0, gap) : Infinity;
}

export function reachOf(row: Row, along: number, across: number) {
  const { x, y, w, h } = row.box;
  const { height } = row.bandAt(x + w / 2);
  return {
    x: x - along * height,
    y: y - across * height,
    w: w + 2 * along * height,
    h: h + 2 * across * height,
  };
}

async function joinOnce(rows: Row[], maxOffset: number, pace: Pace) {
  const joined = new Set<Row>();
  const grid = new Grid<Row>();
  const near = (row: Row) =>
    [...grid.touching(reachOf(row, 1, 3))].filter((other) => other !== row && joined.has(other));
  rows.sort((a, b) => b.box.w - a.box.w);
  await eachPaced(rows, pace, (first) => {
    let row = first;
    const others = [...grid.touching(reachOf(row, UNBROKEN_GAP / 2, 0.5))];
    for (;;) {
      let best: Row | undefined;
      let least = Infinity;
      for (const other of others) {
        if (!joined.has(other)) continue;
        const cost = joiningCost(row, other, maxOffset, near);
        if (cost < least) [best, least] = [other, cost];
      }
      if (!best) break;
      joined.delete(best);
      for (const piece of row.pieces) best.add(piece);
      row = best;
    }
    joined.add(row);
    grid.add(row, reachOf(row, UNBROKEN_GAP / 2, 0.5));
  });
  return [...joined];
}

export async function joinRows(runs: Row[], pace: Pace) {
  let rows = runs;
  for (const maxOffset of OFFSETS) rows = await joinOnce(rows, maxOffset, pace);
  return rows;
}

import type { Pace } from '@/lib/pace';
import { cheapest } from './cheapest';
import { compareRows } from './compareRows';
import { eachPaced } from './eachPaced';
import { Grid } from './grid';
import type { Row } from './row';

/** Sure joins are made first, so that doubtful ones are judged between fuller rows. */
const SURE_OFFSETS = [0.35, 0.5];
const LAST_OFFSET = 0.8;

/** Limits for rows that were written one straight after the other, and for any others. */
const IN_ONE_GO = { gap: 7, sizeRatio: 3.5, strokesApart: 8, overlap: 1.5 };
const ADDED_LATER = { gap: 3, sizeRatio: 2.5, offset: 0.5 };
/** A looped "f" can dwarf the letters that it touches. */
const IN_ONE_WORD = { gap: 0.15, sizeRatio: 6 };
/** No gutter between columns is this narrow. */
const WORD_GAP = 1.2;

/** What a gap costs beside an offset of the same size. */
const GAP_WEIGHT = 0.1;
/** The lines of a column start at most this many heights apart. */
const LINE_SPACING = 3;

/** Left first: the other way round is the end of one line and the start of the next. */
function writtenInOneGo(left: Row, right: Row) {
  const { strokesApart } = IN_ONE_GO;
  const ends = left.piecesAround(right.box.x, strokesApart);
  const starts = right.piecesAround(right.box.x, strokesApart);
  return ends.some(({ order }) =>
    starts.some((start) => start.order > order && start.order <= order + strokesApart)
  );
}

function joiningCost(a: Row, b: Row, maxOffset: number, mayStartLine: (row: Row) => boolean) {
  const { gap, offset, leeway, sizeRatio } = compareRows(a, b);
  if (offset > maxOffset + leeway) return Infinity;
  const left = a.box.x < b.box.x ? a : b;
  const right = left === a ? b : a;
  const carriesOn =
    gap <= IN_ONE_GO.gap &&
    sizeRatio <= (gap <= IN_ONE_WORD.gap ? IN_ONE_WORD : IN_ONE_GO).sizeRatio &&
    (-gap <= IN_ONE_GO.overlap || offset <= ADDED_LATER.offset) &&
    writtenInOneGo(left, right);
  const fillsIn =
    gap <= (mayStartLine(right) ? WORD_GAP : ADDED_LATER.gap) &&
    sizeRatio <= ADDED_LATER.sizeRatio &&
    offset <= ADDED_LATER.offset;
  return carriesOn || fillsIn ? offset + GAP_WEIGHT * Math.max(0, gap) : Infinity;
}

async function joinAll(rows: Row[], costOf: (a: Row, b: Row) => number, pace: Pace) {
  const joined = new Set<Row>();
  const grid = new Grid<Row>();
  const reachOf = (row: Row) => row.reach(IN_ONE_GO.gap / 2, LAST_OFFSET / 2);
  const widestFirst = [...rows].sort((a, b) => b.box.w - a.box.w);
  await eachPaced(widestFirst, pace, (newcomer) => {
    const near = grid.touching(reachOf(newcomer));
    const hostOf = (row: Row) =>
      cheapest(near, (other) => (joined.has(other) ? costOf(row, other) : Infinity));
    // A word may bridge two parts of a line, so the row that takes it looks again.
    let row = newcomer;
    for (let host = hostOf(row); host; host = hostOf(row)) {
      joined.delete(host);
      for (const piece of row.pieces) host.add(piece);
      row = host;
    }
    joined.add(row);
    grid.add(row, reachOf(row));
  });
  return [...joined];
}

/** The rows that start straight above or below another's start, as the lines of a column do. */
async function findMargins(rows: Row[], pace: Pace) {
  const starts = new Grid<Row>();
  const aligned = new Set<Row>();
  await eachPaced(rows, pace, (row) => {
    const { height, box, pieces } = row;
    if (box.w < height) return;
    const y = pieces[0].band.y - (LINE_SPACING * height) / 2;
    const start = { x: box.x - height / 2, y, w: height, h: LINE_SPACING * height };
    for (const other of starts.touching(start)) aligned.add(row).add(other);
    starts.add(row, start);
  });
  return aligned;
}

/** Joins runs into whole lines, whenever each part was written. */
export async function joinRuns(runs: Row[], pace: Pace): Promise<Row[]> {
  let rows = runs;
  for (const maxOffset of SURE_OFFSETS) {
    rows = await joinAll(rows, (a, b) => joiningCost(a, b, maxOffset, () => true), pace);
  }
  const margins = await findMargins(rows, pace);
  return joinAll(rows, (a, b) => joiningCost(a, b, LAST_OFFSET, (row) => margins.has(row)), pace);
}

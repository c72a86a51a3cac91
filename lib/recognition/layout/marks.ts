import type { Pace } from '@/lib/pace';
import { middleAt } from '../band';
import { eachPaced } from './eachPaced';
import { Grid } from './grid';
import { reachOf } from './joining';
import type { Piece } from './piece';
import { gapBetween, type Row } from './row';

const MAX_GAP = 3;
const ABOVE = 1.8;
const BELOW = 1.2;
const LATE = 0.3;

function place(mark: Piece, row: Row) {
  const { x, y } = mark.band;
  const band = row.bandAt(x);
  return {
    drop: (y - middleAt(band, x)) / band.height,
    gap: gapBetween(mark.box, row.box) / band.height,
    width: mark.box.w / band.height,
    height: mark.band.height / band.height,
    scale: band.height,
  };
}

function distance(mark: Piece, row: Row) {
  const { drop, gap, height, scale } = place(mark, row);
  const across = drop < 0 ? -drop / ABOVE : drop / BELOW;
  if (across > 1 || gap > MAX_GAP || height > 0.7) return Infinity;
  const late = !row
    .piecesAround(mark.band.x, 12)
    .some(({ order }) => Math.abs(order - mark.order) <= 4);
  return (across + Math.max(0, gap) / MAX_GAP + (late ? LATE : 0)) * Math.sqrt(scale);
}

function isDecoration(mark: Piece, row: Row) {
  const { drop, gap, width } = place(mark, row);
  const isBullet = mark.box.x < row.box.x && gap > 0.4;
  const isUnderline = drop > 0.35 && width > 1.3;
  return isBullet || isUnderline || width > 5;
}

export async function attachMarks(rows: Row[], marks: Piece[], pace: Pace) {
  const lines = new Map<Row, Piece[]>();
  const grid = new Grid<Row>();
  const ownerOf = (mark: Piece) => {
    let best: Row | undefined;
    let least = Infinity;
    for (const row of grid.touching(mark.box)) {
      const cost = distance(mark, row);
      if (cost < least) [best, least] = [row, cost];
    }
    return best;
  };
  const all = [...marks];
  rows.sort((a, b) => b.box.h - a.box.h);
  await eachPaced(rows, pace, (row) => {
    if (row.pieces.length <= 2 && row.pieces.every(ownerOf)) all.push(...row.pieces);
    else {
      lines.set(row, [...row.pieces]);
      grid.add(row, reachOf(row, MAX_GAP, ABOVE));
    }
  });
  await eachPaced(all, pace, (mark) => {
    const row = ownerOf(mark);
    if (row && !isDecoration(mark, row)) lines.get(row)?.push(mark);
  });
  return lines;
}

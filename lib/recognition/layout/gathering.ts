import type { Pace } from '@/lib/pace';
import { cheapest } from './cheapest';
import { eachPaced } from './eachPaced';
import { Grid } from './grid';
import { isBullet, isRule, MARK_REACH, markCost, placeMark } from './marks';
import { countLetters, type Piece } from './piece';
import type { Row } from './row';

/** A row of writing with its dots, dashes and commas. */
export interface Line {
  row: Row;
  marks: Piece[];
  bulleted: boolean;
}

const FEW_LETTERS = 3;
/** In page units. Anything taller is a doodle, a brace or a divider. */
const MAX_HEIGHT = { few: 100, many: 250 };

/** Within this many heights of a line's middle and ends, there is no room for another. */
const CROWDED = 0.8;
/** Beside a line, commas and quotes are lower than this, and its lowest words higher than that. */
const TICK_HEIGHT = 0.6;
const WORD_HEIGHT = 0.25;

/** Gives each line its marks, counting as marks the rows that cannot be lines themselves. */
export async function gatherLines(rows: Row[], marks: Piece[], pace: Pace): Promise<Line[]> {
  const lines: Line[] = [];
  const grid = new Grid<Line>();
  const ownerOf = (mark: Piece) =>
    cheapest(grid.touching(mark.box), ({ row }) => markCost(mark, row));

  function isLeftover(row: Row, isFew: boolean) {
    return row.pieces.every((piece) => {
      const owner = ownerOf(piece)?.row;
      if (!owner) return false;
      const { drop, gap, height, unit } = placeMark(piece, owner);
      const isAmid = Math.max(Math.abs(drop), gap) < CROWDED;
      if (isFew) return isAmid || height < TICK_HEIGHT;
      return isAmid && row.box.h > WORD_HEIGHT * unit && row.box.w < owner.box.w;
    });
  }

  const loose = [...marks];
  const tallestFirst = [...rows].sort((a, b) => b.box.h - a.box.h);
  await eachPaced(tallestFirst, pace, (row) => {
    const isFew = countLetters(row.pieces) <= FEW_LETTERS;
    if (row.height > (isFew ? MAX_HEIGHT.few : MAX_HEIGHT.many)) return;
    if (isLeftover(row, isFew)) {
      loose.push(...row.pieces);
      return;
    }
    const line = { row, marks: [], bulleted: false };
    lines.push(line);
    grid.add(line, row.reach(MARK_REACH.beside, MARK_REACH.above));
  });

  await eachPaced(loose, pace, (mark) => {
    const line = ownerOf(mark);
    if (!line || isRule(mark, line.row)) return;
    if (isBullet(mark, line.row)) line.bulleted = true;
    else line.marks.push(mark);
  });
  return lines;
}

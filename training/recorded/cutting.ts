import { arrange, boundsOf, type Ink, pathLength, standardise, type Writing } from '../ink';

/** A cut is trusted when the narrowest gap taken is this much wider than the widest one left. */
const CLEAR_RATIO = 1.15;
const CLEAR_MARGIN = 0.04;
/** A piece with this many times more or less ink than its label needs was cut in the wrong place. */
const INK_TOLERANCE = 2;

/** The blank width between the strokes before each index and those from it on. */
function gapsOf(ink: Ink) {
  const bounds = ink.map((stroke) => boundsOf([stroke]));
  const starts = bounds.map(({ left }) => left);
  for (let i = starts.length - 2; i >= 0; i--) starts[i] = Math.min(starts[i], starts[i + 1]);
  let end = -Infinity;
  return starts.slice(1).map((start, i) => {
    end = Math.max(end, bounds[i].right);
    return { index: i + 1, width: start - end };
  });
}

function cutAtGaps(ink: Ink, count: number): Ink[] {
  if (count === 1) return [ink];
  if (ink.length < count) return [];
  const gaps = gapsOf(ink).sort((a, b) => b.width - a.width);
  const widestLeft = gaps[count - 1]?.width ?? -Infinity;
  const needed = Math.max(widestLeft * CLEAR_RATIO + CLEAR_MARGIN, -CLEAR_MARGIN);
  if (gaps[count - 2].width < needed) return [];
  const cuts = gaps.slice(0, count - 1).map(({ index }) => index);
  return [0, ...cuts.sort((a, b) => a - b)].map((from, i) => ink.slice(from, cuts[i]));
}

/** Roughly, in letters. */
const inkNeeded = (text: string) =>
  [...text].reduce((sum, c) => sum + (/[.,:;'"-]/.test(c) ? 0.3 : /[1Iil\W]/.test(c) ? 0.6 : 1), 0);

/** Cuts standardised ink at its widest gaps into one piece a label, or into none if in doubt. */
export function cutInto(ink: Ink, labels: string[]): Writing[] {
  const pieces = cutAtGaps(ink, labels.length).map((piece, i) => ({ text: labels[i], ink: piece }));
  const perLetter = pathLength(ink) / inkNeeded(labels.join(''));
  const isLikely = (piece: Writing) => {
    const ratio = pathLength(piece.ink) / (perLetter * inkNeeded(piece.text));
    return ratio < INK_TOLERANCE && (ratio > 1 / INK_TOLERANCE || !/\w/.test(piece.text));
  };
  return pieces.every(isLikely) ? pieces : [];
}

/** Splits ink wherever the pen goes back and down to start another row. */
function splitRows(ink: Ink): Ink[] {
  const bounds = ink.map((stroke) => boundsOf([stroke]));
  const heights = bounds.map(({ height }) => height).sort((a, b) => a - b);
  const letter = heights[Math.floor(heights.length * 0.7)];
  const rows: Ink[] = [[]];
  let last = bounds[0];
  bounds.forEach((next, i) => {
    const drop = (next.top + next.bottom - last.top - last.bottom) / 2;
    const startsRow = drop > letter && next.left < last.right - 1.5 * letter;
    if (startsRow) rows.push([]);
    if (startsRow || next.height > 0.4 * letter) last = next;
    rows[rows.length - 1].push(ink[i]);
  });
  return rows;
}

/** Standardises a recording and sets its rows, if it has several, on one line. */
export const unwrap = (ink: Ink): Ink => arrange(splitRows(ink).map(standardise), () => 1).flat();

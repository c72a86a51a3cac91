import type { Box } from '@/contract/bodies';
import { boxOfPoints, joinBoxes } from '@/lib/ink/box';
import type { PlacedLine, StepSpan } from '../featuresPlacement';

export interface PlacedStroke extends StepSpan {
  id: string;
  box: Box;
}

/** The network may name a character this many steps before its ink begins. */
const EARLY_STEPS = 1.5;

const middleOf = ({ from, to }: StepSpan) => (from + to) / 2;

/** A line's strokes from left to right. */
export const placeStrokes = ({ traces, spans }: PlacedLine): PlacedStroke[] =>
  traces
    .map(({ id, points }, index) => ({ id, box: boxOfPoints(points), ...spans[index] }))
    .sort((a, b) => middleOf(a) - middleOf(b));

export const boxOfStrokes = (strokes: readonly PlacedStroke[]) =>
  strokes.map(({ box }) => box).reduce(joinBoxes);

/**
 * How many strokes lie before the cut between the characters seen at two steps, either of which is
 * absent at an end of the line. Steps are rough, so the cut falls at the widest gap near them.
 */
export function cutBetween(strokes: readonly PlacedStroke[], left?: number, right?: number) {
  if (left === undefined) return 0;
  if (right === undefined) return strokes.length;
  let cut = strokes.findLastIndex((stroke) => middleOf(stroke) < (left + right + 1) / 2) + 1;
  let widest = 0;
  let inkEnd = strokes[0].to;
  strokes.forEach(({ from, to }, index) => {
    const isBetween = from > left + 1 && inkEnd < right + EARLY_STEPS;
    const gap = isBetween ? Math.min(...strokes.slice(index).map((later) => later.from)) - inkEnd : 0;
    if (gap > widest) [cut, widest] = [index, gap];
    inkEnd = Math.max(inkEnd, to);
  });
  return cut;
}

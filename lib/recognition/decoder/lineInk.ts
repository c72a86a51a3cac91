import type { Box } from '@/contract/bodies';
import { boxOfPoints } from '@/lib/ink/box';
import type { PlacedLine, StepSpan } from '../featuresPlacement';

export interface PlacedStroke extends StepSpan {
  id: string;
  box: Box;
}

const middleOf = ({ from, to }: StepSpan) => (from + to) / 2;

/** A line's strokes from left to right. */
export const placeStrokes = ({ traces, spans }: PlacedLine): PlacedStroke[] =>
  traces
    .map(({ id, points }, index) => ({ id, box: boxOfPoints(points), ...spans[index] }))
    .sort((a, b) => middleOf(a) - middleOf(b));

/**
 * How many strokes lie before the cut between the characters seen at two steps. At an end of the
 * line, one of the steps is absent.
 */
export function cutBetween(strokes: readonly PlacedStroke[], left = -Infinity, right = Infinity) {
  const cut = middleOf({ from: left, to: right + 1 });
  return strokes.findLastIndex((stroke) => middleOf(stroke) < cut) + 1;
}

import type { Box } from '@/contract/bodies';
import { boxOfPoints, joinBoxes } from '@/lib/ink/box';
import type { PlacedLine } from '../featuresPlacement';
import type { Transcript } from './beam';

export interface PlacedStroke {
  id: string;
  box: Box;
  /** The step at its middle. */
  at: number;
}

/** A line's strokes from left to right. */
export const placeStrokes = ({ traces, spans }: PlacedLine): PlacedStroke[] =>
  traces
    .map(({ id, points }, index) => ({
      id,
      box: boxOfPoints(points),
      at: (spans[index].from + spans[index].to - 1) / 2,
    }))
    .sort((a, b) => a.at - b.at);

export const boxOfStrokes = (strokes: readonly PlacedStroke[]) =>
  strokes.map(({ box }) => box).reduce(joinBoxes);

/** The steps that belong to part of a transcript: up to halfway to the characters beside it. */
export function reachOf({ text, steps }: Omit<Transcript, 'share'>, start: number, end: number) {
  const before = text.slice(0, start).trimEnd().length - 1;
  const after = text.length - text.slice(end).trimStart().length;
  return {
    from: (steps[start] + (steps[before] ?? -Infinity)) / 2,
    to: (steps[end - 1] + (steps[after] ?? Infinity)) / 2,
  };
}

export const strokesWithin = (
  strokes: readonly PlacedStroke[],
  { from, to }: { from: number; to: number }
) => strokes.filter(({ at }) => at >= from && at < to);

export const nearestStroke = (strokes: readonly PlacedStroke[], at: number) =>
  strokes.reduce((a, b) => (Math.abs(b.at - at) < Math.abs(a.at - at) ? b : a));

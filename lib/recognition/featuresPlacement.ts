import { POINT_SIZE, type Points, type Trace } from '@/lib/ink/points';
import { COLUMNS_PER_STEP, ROWS } from './featuresShape';

/** A line's height is four standard deviations of its levelled y, weighted by path length. */
const DEVIATIONS_PER_HEIGHT = 4;
const ROWS_PER_HEIGHT = 12;
const COLUMNS_PER_HEIGHT = 14;
/** Keeps a ruled stroke, which has no height, from being drawn endlessly wide. */
const MAX_HEIGHTS_PER_LINE = 100;
/** The slope of a few letters is mostly their shapes, so short lines are levelled less. */
const SLOPE_DOUBT = 10;
const PADDING_STEPS = 2;

/** A page point lies at `x * perX + y * perY + offset` along an axis of the picture. */
interface Axis {
  perX: number;
  perY: number;
  offset: number;
}

/** A stretch of the line in fractional steps. Step `i` covers `i` to `i + 1`. */
export interface StepSpan {
  from: number;
  to: number;
}

/** Where a line's ink falls in its levelled, scaled picture. */
export interface PlacedLine {
  traces: readonly Trace[];
  /** What each trace covers, in the order of `traces`. */
  spans: StepSpan[];
  steps: number;
  column: Axis;
  row: Axis;
}

/** The middle, slope and height of some writing. */
export function measureWriting(traces: readonly Trace[]) {
  const [originX, originY] = traces[0].points;
  let mass = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (const { points } of traces) {
    for (let i = POINT_SIZE; i < points.length; i += POINT_SIZE) {
      const dx = points[i] - points[i - POINT_SIZE];
      const dy = points[i + 1] - points[i + 1 - POINT_SIZE];
      const x = points[i] - originX - dx / 2;
      const y = points[i + 1] - originY - dy / 2;
      const length = Math.sqrt(dx * dx + dy * dy);
      mass += length;
      sumX += length * x;
      sumY += length * y;
      // The twelfths are each segment's own spread, so the sampling rate changes nothing.
      sumXX += length * (x * x + (dx * dx) / 12);
      sumXY += length * (x * y + (dx * dy) / 12);
      sumYY += length * (y * y + (dy * dy) / 12);
    }
  }
  if (mass === 0) return { x: originX, y: originY, slope: 0, height: 0 };

  const x = sumX / mass;
  const y = sumY / mass;
  const varianceX = sumXX / mass - x * x;
  const varianceY = sumYY / mass - y * y;
  const covariance = sumXY / mass - x * y;
  const isWide = varianceX > varianceY;
  const unexplained = isWide ? varianceY - (covariance * covariance) / varianceX : varianceY;
  const slope = covariance / (varianceX + SLOPE_DOUBT * unexplained);
  const across =
    (varianceY - 2 * slope * covariance + slope * slope * varianceX) / (1 + slope * slope);
  const height = DEVIATIONS_PER_HEIGHT * Math.sqrt(Math.max(0, across));
  return { x: x + originX, y: y + originY, slope, height };
}

function extentAlong(points: Points, perX: number, perY: number) {
  let from = Infinity;
  let to = -Infinity;
  for (let i = 0; i < points.length; i += POINT_SIZE) {
    const along = points[i] * perX + points[i + 1] * perY;
    if (along < from) from = along;
    if (along > to) to = along;
  }
  return { from, to };
}

/** Levels and scales the strokes of one line, of which there is at least one, in any order. */
export function placeLine(traces: readonly Trace[]): PlacedLine {
  const writing = measureWriting(traces);
  const cos = 1 / Math.hypot(1, writing.slope);
  const sin = writing.slope * cos;
  const extents = traces.map(({ points }) => extentAlong(points, cos, sin));
  const start = extents.reduce((least, { from }) => Math.min(least, from), Infinity);
  const width = extents.reduce((most, { to }) => Math.max(most, to), start) - start;
  const height = Math.max(writing.height, width / MAX_HEIGHTS_PER_LINE) || 1;

  const columns = COLUMNS_PER_HEIGHT / height;
  const rows = ROWS_PER_HEIGHT / height;
  const offset = PADDING_STEPS * COLUMNS_PER_STEP - start * columns;
  const stepAt = (along: number) => (along * columns + offset) / COLUMNS_PER_STEP;
  return {
    traces,
    spans: extents.map(({ from, to }) => ({ from: stepAt(from), to: stepAt(to) })),
    steps: Math.ceil(stepAt(start + width)) + PADDING_STEPS,
    column: { perX: cos * columns, perY: sin * columns, offset },
    row: {
      perX: -sin * rows,
      perY: cos * rows,
      offset: (ROWS - 1) / 2 - (writing.y * cos - writing.x * sin) * rows,
    },
  };
}

import { POINT_SIZE, type Points, type Trace } from '@/lib/ink/points';
import { clamp } from '../clamp';
import { bandOf, momentsOf } from './band';
import { COLUMNS_PER_STEP, ROWS } from './featuresShape';

const ROWS_PER_HEIGHT = 12;
const COLUMNS_PER_HEIGHT = 14;
/** Cramped writing is widened until each height of up-and-down travel has this many columns. */
const MIN_COLUMNS_PER_CLIMB = 4.2;
const MAX_WIDENING = 2.2;
/** Keeps a ruled stroke, which has no height, from being drawn endlessly wide. */
const MAX_HEIGHTS_PER_LINE = 100;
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

/** Where a stroke starts and ends along a direction, and how far its pen went up and down. */
function extentAlong(points: Points, perX: number, perY: number) {
  let from = Infinity;
  let to = -Infinity;
  let climb = 0;
  let lastY = points[1];
  for (let i = 0; i < points.length; i += POINT_SIZE) {
    const y = points[i + 1];
    const along = points[i] * perX + y * perY;
    if (along < from) from = along;
    if (along > to) to = along;
    climb += y > lastY ? y - lastY : lastY - y;
    lastY = y;
  }
  return { from, to, climb };
}

/** Levels and scales the strokes of one line, of which there is at least one, in any order. */
export function placeLine(traces: readonly Trace[]): PlacedLine {
  const band = bandOf(traces.map(({ points }) => momentsOf(points)));
  const cos = 1 / Math.hypot(1, band.slope);
  const sin = band.slope * cos;
  const extents = traces.map(({ points }) => extentAlong(points, cos, sin));
  const start = extents.reduce((least, { from }) => Math.min(least, from), Infinity);
  const width = extents.reduce((most, { to }) => Math.max(most, to), start) - start;
  const height = Math.max(band.height, width / MAX_HEIGHTS_PER_LINE) || 1;

  const climb = extents.reduce((sum, extent) => sum + extent.climb, 0);
  const cramping = (MIN_COLUMNS_PER_CLIMB * climb) / (COLUMNS_PER_HEIGHT * (width || 1));
  const columns = (COLUMNS_PER_HEIGHT * clamp(cramping, 1, MAX_WIDENING)) / height;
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
      offset: (ROWS - 1) / 2 - (band.y * cos - band.x * sin) * rows,
    },
  };
}

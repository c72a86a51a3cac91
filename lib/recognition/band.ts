import { POINT_SIZE, type Points } from '@/lib/ink/points';

// The bundled network was trained on lines levelled by this. Changing it means training again.

/** A band's height is four standard deviations of its levelled y, weighted by path length. */
const DEVIATIONS_PER_HEIGHT = 4;
/** The slope of a few letters is mostly their shapes, so short lines are levelled less. */
const SLOPE_DOUBT = 10;
/** Lets a tapped dot, which has no length, have a place. */
const DOT_LENGTH = 1e-6;

/** Integrals along a path. Those of several strokes add up, without going back to their points. */
export interface Moments {
  length: number;
  x: number;
  y: number;
  xx: number;
  xy: number;
  yy: number;
}

/** The middle, slope and height of some writing. The height is close to that of its capitals. */
export interface Band {
  x: number;
  y: number;
  slope: number;
  /** From 0 to 1: how much of the measured slope is believed. */
  trust: number;
  height: number;
}

export function momentsOf(points: Points): Moments {
  let fromX = points[0];
  let fromY = points[1];
  let length = DOT_LENGTH;
  let x = length * fromX;
  let y = length * fromY;
  let xx = x * fromX;
  let xy = x * fromY;
  let yy = y * fromY;
  for (let i = POINT_SIZE; i < points.length; i += POINT_SIZE) {
    const dx = points[i] - fromX;
    const dy = points[i + 1] - fromY;
    const middleX = fromX + dx / 2;
    const middleY = fromY + dy / 2;
    const step = Math.sqrt(dx * dx + dy * dy);
    length += step;
    x += step * middleX;
    y += step * middleY;
    // The twelfths are each segment's own spread, so the sampling rate changes nothing.
    xx += step * (middleX * middleX + (dx * dx) / 12);
    xy += step * (middleX * middleY + (dx * dy) / 12);
    yy += step * (middleY * middleY + (dy * dy) / 12);
    fromX += dx;
    fromY += dy;
  }
  return { length, x, y, xx, xy, yy };
}

/** The centre of some ink, and how it spreads about that centre. */
export function spreadOf(parts: readonly Moments[]) {
  let length = 0;
  let x = 0;
  let y = 0;
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let i = 0; i < parts.length; i++) {
    const part = parts[i];
    length += part.length;
    x += part.x;
    y += part.y;
    xx += part.xx;
    xy += part.xy;
    yy += part.yy;
  }
  x /= length;
  y /= length;
  const varianceX = Math.max(0, xx / length - x * x);
  const varianceY = Math.max(0, yy / length - y * y);
  return { x, y, varianceX, varianceY, covariance: xy / length - x * y };
}

export function bandOf(parts: readonly Moments[]): Band {
  const { x, y, varianceX, varianceY, covariance } = spreadOf(parts);
  const isWide = varianceX > varianceY;
  const unexplained = isWide ? varianceY - (covariance * covariance) / varianceX : varianceY;
  // The doubt fades as the slope explains more of the spread.
  const doubt = (SLOPE_DOUBT * unexplained * unexplained) / (varianceY || 1);
  const doubted = varianceX + doubt + DOT_LENGTH;
  const slope = covariance / doubted;
  const across =
    (varianceY - 2 * slope * covariance + slope * slope * varianceX) / (1 + slope * slope);
  const height = DEVIATIONS_PER_HEIGHT * Math.sqrt(Math.max(0, across));
  return { x, y, slope, trust: varianceX / doubted, height };
}

/** The y of a band's middle at `x`. */
export const middleAt = (band: Band, x: number) => band.y + band.slope * (x - band.x);

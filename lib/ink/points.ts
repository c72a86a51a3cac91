/**
 * Samples of a stroke, flat: x and y in page units, pressure from 0 to 1, and milliseconds since
 * the stroke began. Flat arrays keep hot loops fast without a JIT.
 */
export type Points = Float32Array;

export const POINT_SIZE = 4;

/** The part of a stroke that geometry and recognition need. */
export interface Trace {
  readonly id: string;
  readonly points: Points;
}

export interface Sample {
  x: number;
  y: number;
  pressure?: number;
  t?: number;
}

/** What a mouse, a finger or a pen without a sensor is taken to press with. */
export const NEUTRAL_PRESSURE = 0.5;

export function pointsFromSamples(samples: readonly Sample[]): Points {
  const points = new Float32Array(samples.length * POINT_SIZE);
  const start = samples[0]?.t ?? 0;
  let at = 0;
  for (const { x, y, pressure = NEUTRAL_PRESSURE, t = start } of samples) {
    points[at++] = x;
    points[at++] = y;
    points[at++] = pressure;
    points[at++] = t - start;
  }
  return points;
}

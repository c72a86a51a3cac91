import type { Body, Box } from '@/contract/bodies';
import { boxOfPoints, joinBoxes } from './box';
import { packPoints, unpackPoints } from './packing';
import { POINT_SIZE, type Trace } from './points';

export const HIGHLIGHTER_OPACITY = 0.35;

/** Longer strokes are split, so that each fits in one record. */
export const MAX_STROKE_POINTS = 10_000;

/**
 * A stroke in memory. It is never mutated, so caches may key on the object. A shape's points trace
 * its outline.
 */
export interface Stroke extends Trace, Readonly<Omit<Body<'stroke'>, 'packedPoints'>> {
  /** Bounds of the points, without the stroke's width. */
  readonly box: Box;
}

export function strokeToBody(stroke: Stroke): Body<'stroke'> {
  const { tool, shapeKind, color, width, opacity, createdAt, points } = stroke;
  return { tool, shapeKind, color, width, opacity, createdAt, packedPoints: packPoints(points) };
}

/** Returns null when the points are damaged. */
export function strokeFromBody(id: string, body: Body<'stroke'>): Stroke | null {
  const { tool, shapeKind, color, width, opacity, createdAt, packedPoints } = body;
  const points = unpackPoints(packedPoints);
  if (!points) return null;
  return {
    id,
    tool,
    shapeKind,
    color,
    width,
    opacity,
    createdAt,
    points,
    box: boxOfPoints(points),
  };
}

export function byWritingOrder(a: Stroke, b: Stroke): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

export function moveStroke(stroke: Stroke, dx: number, dy: number): Stroke {
  const points = stroke.points.slice();
  for (let i = 0; i < points.length; i += POINT_SIZE) {
    points[i] += dx;
    points[i + 1] += dy;
  }
  return { ...stroke, points, box: boxOfPoints(points) };
}

/** There must be at least one. */
export const boxOfStrokes = (strokes: readonly Pick<Stroke, 'box'>[]): Box =>
  strokes.map(({ box }) => box).reduce(joinBoxes);

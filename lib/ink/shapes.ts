import type { ShapeKind } from '@/contract/bodies';
import { NEUTRAL_PRESSURE } from './points';

const OVAL_SIDES = 96;

/** The closed outline of a shape dragged from one corner to the other, as flat points. */
export function shapePoints(
  kind: ShapeKind,
  x0: number,
  y0: number,
  x1: number,
  y1: number
): number[] {
  'worklet';
  const points: number[] = [];
  const add = (across: number, down: number) =>
    points.push(
      x0 + (x1 - x0) * across,
      Math.min(y0, y1) + Math.abs(y1 - y0) * down,
      NEUTRAL_PRESSURE,
      0
    );

  if (kind === 'oval') {
    for (let side = 0; side <= OVAL_SIDES; side++) {
      const angle = (2 * Math.PI * side) / OVAL_SIDES;
      add((1 + Math.cos(angle)) / 2, (1 + Math.sin(angle)) / 2);
    }
    return points;
  }
  add(0, 1);
  if (kind === 'rect') add(0, 0);
  add(kind === 'rect' ? 1 : 0.5, 0);
  add(1, 1);
  add(0, 1);
  return points;
}

import { POINT_SIZE } from '@/lib/ink/points';
import type { Piece } from './piece';

export interface Spot {
  x: number;
  y: number;
}

const OUTLINE_STEPS = 40;

export const distance = (a: Spot, b: Spot) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export function endsOf({ trace: { points } }: Piece): [Spot, Spot] {
  const last = points.length - POINT_SIZE;
  return [
    { x: points[0], y: points[1] },
    { x: points[last], y: points[last + 1] },
  ];
}

/** Evenly spaced spots along a stroke, the same however fast it was drawn. */
export function outlineOf(piece: Piece): Spot[] {
  const { points } = piece.trace;
  const [start, end] = endsOf(piece);
  const step = piece.moments.length / OUTLINE_STEPS;
  const outline = [start];
  let travelled = 0;
  for (let i = POINT_SIZE; i < points.length; i += POINT_SIZE) {
    const dx = points[i] - points[i - POINT_SIZE];
    const dy = points[i + 1] - points[i + 1 - POINT_SIZE];
    const length = Math.sqrt(dx * dx + dy * dy);
    travelled += length;
    while (outline.length < OUTLINE_STEPS && outline.length * step <= travelled) {
      const back = (travelled - outline.length * step) / length;
      outline.push({ x: points[i] - back * dx, y: points[i + 1] - back * dy });
    }
  }
  outline.push(end);
  return outline;
}

import { POINT_SIZE } from './points';
import type { Stroke } from './stroke';

/** The ground that the eraser covered between two samples. */
export interface Sweep {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
  radius: number;
}

export function eraserRadius(width: number): number {
  'worklet';
  return 1 + width;
}

/** The squared distance from the origin to a segment. */
function squaredDistance(x0: number, y0: number, x1: number, y1: number): number {
  const dx = x1 - x0;
  const dy = y1 - y0;
  const along = Math.max(0, Math.min(1, -(x0 * dx + y0 * dy) / (dx * dx + dy * dy || 1)));
  return (x0 + along * dx) ** 2 + (y0 + along * dy) ** 2;
}

/** Every stroke that the sweep touches, however far apart its samples or the eraser's are. */
export function strokesSwept(
  strokes: readonly Stroke[],
  { x0, y0, x1, y1, radius }: Sweep
): Stroke[] {
  // Work in the sweep's own frame: u runs along it from 0 to `length`, and v across it.
  const length = Math.hypot(x1 - x0, y1 - y0);
  const cos = length ? (x1 - x0) / length : 1;
  const sin = length ? (y1 - y0) / length : 0;
  const halfCos = Math.abs(cos) / 2;
  const halfSin = Math.abs(sin) / 2;

  return strokes.filter(({ box, width, points }) => {
    const reach = radius + width / 2;
    const x = box.x + box.w / 2 - x0;
    const y = box.y + box.h / 2 - y0;
    const across = y * cos - x * sin;
    const roomAcross = reach + box.w * halfSin + box.h * halfCos;
    if (across > roomAcross || across < -roomAcross) return false;
    const along = x * cos + y * sin;
    const roomAlong = reach + box.w * halfCos + box.h * halfSin;
    if (along < -roomAlong || along > length + roomAlong) return false;

    let lastU = (points[0] - x0) * cos + (points[1] - y0) * sin;
    let lastV = (points[1] - y0) * cos - (points[0] - x0) * sin;
    for (let i = 0, step = POINT_SIZE, end = points.length; i < end; i += step) {
      const dx = points[i] - x0;
      const dy = points[i + 1] - y0;
      const u = dx * cos + dy * sin;
      const v = dy * cos - dx * sin;
      if ((v <= reach || lastV <= reach) && (v >= -reach || lastV >= -reach)) {
        if (u >= 0 && u <= length && Math.abs(v) <= reach) return true;
        const crossing = v * lastV < 0 ? lastU + ((u - lastU) * lastV) / (lastV - v) : -1;
        if (crossing >= 0 && crossing <= length) return true;
        const fromStart = squaredDistance(lastU, lastV, u, v);
        if (
          Math.min(fromStart, squaredDistance(lastU - length, lastV, u - length, v)) <=
          reach * reach
        )
          return true;
      }
      lastU = u;
      lastV = v;
    }
    return false;
  });
}

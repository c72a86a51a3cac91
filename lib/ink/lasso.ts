import { boxOfPoints } from './box';
import { strokesSwept } from './erasing';
import { POINT_SIZE, type Points } from './points';
import type { Stroke } from './stroke';

/** A stroke is taken when at most one of four points along it lies outside the loop. */
const PROBES = 4;
const MOST_OUTSIDE = 1;
/** A smaller loop is a tap, which takes the top stroke under it. */
const TAP_SIZE = 8;

/** For each whole unit of height from `top`, where the loop crosses it. */
function crossingsByRow(loop: Points, top: number, rowCount: number): number[][] {
  const rows = Array.from({ length: rowCount }, (): number[] => []);
  let lastX = loop[loop.length - POINT_SIZE];
  let lastY = loop[loop.length - POINT_SIZE + 1] - top;
  for (let i = 0; i < loop.length; i += POINT_SIZE) {
    const x = loop[i];
    const y = loop[i + 1] - top;
    const slope = (x - lastX) / (y - lastY);
    const end = Math.max(y, lastY);
    for (let row = Math.ceil(Math.min(y, lastY)); row < end; row++)
      rows[row].push(x + (row - y) * slope);
    lastX = x;
    lastY = y;
  }
  return rows;
}

export function strokesLassoed(strokes: readonly Stroke[], loop: Points): Stroke[] {
  const bounds = boxOfPoints(loop);
  const { x, y: top } = bounds;
  if (Math.max(bounds.w, bounds.h) < TAP_SIZE) {
    return strokesSwept(strokes, { x0: x, y0: top, x1: x, y1: top, radius: TAP_SIZE }).slice(-1);
  }
  const rows = crossingsByRow(loop, top, Math.ceil(bounds.h) + 1);
  const nowhere: number[] = [];
  const size = POINT_SIZE;

  return strokes.filter(({ points }) => {
    const stride = points.length / size / PROBES;
    let inside = 0;
    let outside = 0;
    while (outside <= MOST_OUTSIDE) {
      const at = (((inside + outside + 0.5) * stride) | 0) * size;
      const crossings = rows[(points[at + 1] - top + 0.5) | 0] ?? nowhere;
      const probeX = points[at];
      let passed = 0;
      for (let i = crossings.length - 1; i >= 0; i--) if (crossings[i] < probeX) passed++;
      if (passed % 2 === 0) outside++;
      else if (++inside === PROBES - MOST_OUTSIDE) return true;
    }
    return false;
  });
}

import type { Body } from '@/contract/bodies';
import { NEUTRAL_PRESSURE, POINT_SIZE } from './points';

/** Outlines are written in whole numbers, this many to the page unit. */
export const OUTLINE_SCALE = 40;

export type Nib = Pick<Body<'stroke'>, 'tool' | 'shapeKind' | 'width'>;

/** Closer samples show the digitiser's grid more than the hand. */
const MIN_SPACING = 1.4;
/** The cosine of the sharpest turn that is drawn as a curve and not as a corner. */
const SHARPEST_CURVE = 0.3;
/** Width runs from 0.55 to 1.45 of the nib's. */
const PRESSURE_EFFECT = 0.9;
/** The distance over which the width follows a change of pressure. */
const PRESSURE_LAG = 6;
/** tan(22.5°): four control points of an octagon make a half circle. */
const CAP = Math.SQRT2 - 1;

/** The centre line, as x, y and radius. */
function spineOf(points: ArrayLike<number>, nib: Nib): number[] {
  'worklet';
  const half = nib.width / 2;
  const effect = nib.tool === 'pen' ? PRESSURE_EFFECT * half : 0;
  let x = points[0];
  let y = points[1];
  let pressure = points[2];
  const spine = [x, y, half + effect * (pressure - NEUTRAL_PRESSURE)];
  for (let i = POINT_SIZE; i < points.length; i += POINT_SIZE) {
    const dx = points[i] - x;
    const dy = points[i + 1] - y;
    const distance = Math.sqrt(dx * dx + dy * dy);
    const isLast = i + POINT_SIZE === points.length;
    if (distance < (isLast ? MIN_SPACING / 4 : MIN_SPACING)) continue;
    x = points[i];
    y = points[i + 1];
    pressure += (points[i + 2] - pressure) * Math.min(1, distance / PRESSURE_LAG);
    spine.push(x, y, half + effect * (pressure - NEUTRAL_PRESSURE));
  }
  return spine;
}

/** Adds a half circle around the spine's point `at`, ending a segment that runs (dx, dy) to it. */
function addCap(ring: number[], spine: number[], at: number, dx: number, dy: number) {
  'worklet';
  const x = spine[at];
  const y = spine[at + 1];
  const share = spine[at + 2] / Math.sqrt(dx * dx + dy * dy);
  const a = dx * share;
  const b = dy * share;
  // Without these two points, a long segment would taper towards its cap.
  const isLong = share < 0.5;
  if (isLong) ring.push(x + b - CAP * a, y - a - CAP * b);
  ring.push(x + b + CAP * a, y - a + CAP * b, x + a + CAP * b, y + b - CAP * a);
  ring.push(x + a - CAP * b, y + b + CAP * a, x - b + CAP * a, y + a + CAP * b);
  if (isLong) ring.push(x - b - CAP * a, y + a - CAP * b);
}

/** A closed curve through the midpoints between control points. */
function closedCurve(ring: number[]): string {
  'worklet';
  const count = ring.length;
  // At half scale, a sum of two is an exact midpoint, so the smooth `t` commands never drift.
  for (let i = 0; i < count; i++) ring[i] = Math.round((ring[i] * OUTLINE_SCALE) / 2);
  ring.push(ring[0], ring[1], ring[2], ring[3]);
  const steps = [];
  for (let i = 2; i < count; i++) steps.push(ring[i + 4] - ring[i]);
  const [x0, y0, x1, y1, x2, y2] = ring;
  return `M${x0 + x1} ${y0 + y1}q${x1 - x0} ${y1 - y0} ${x2 - x0} ${y2 - y0}t${steps.join(' ')}z`;
}

/**
 * The shape that a stroke fills, as SVG path data at `OUTLINE_SCALE`. The screen, thumbnails, crops
 * and PDFs all draw this. Each run between corners is its own round-ended contour.
 */
export function outlineOf(points: ArrayLike<number>, nib: Nib): string {
  'worklet';
  const spine = spineOf(points, nib);
  const last = spine.length - 3;
  // A tap is brief and light, but its dot must show.
  if (last <= 3 && nib.tool === 'pen')
    spine[2] = spine[last + 2] = Math.max(spine[2], nib.width * 0.65);
  const sharpest = nib.shapeKind === 'rect' || nib.shapeKind === 'triangle' ? 1 : SHARPEST_CURVE;

  let path = '';
  let ring: number[] = [];
  let farSide: number[] = [];
  let ux = 1;
  let uy = 0;
  let behind = spine[2];
  for (let at = 0; at <= last; at += 3) {
    const x = spine[at];
    const y = spine[at + 1];
    let vx = ux;
    let vy = uy;
    let ahead = behind;
    if (at < last) {
      vx = spine[at + 3] - x;
      vy = spine[at + 4] - y;
      ahead = Math.sqrt(vx * vx + vy * vy);
      vx /= ahead;
      vy /= ahead;
    }
    const turn = ux * vx + uy * vy;
    if (at === 0) addCap(ring, spine, at, -vx * ahead, -vy * ahead);
    if (at === last || (at > 0 && turn < sharpest)) {
      addCap(ring, spine, at, ux * behind, uy * behind);
      for (let i = farSide.length - 2; i >= 0; i -= 2) ring.push(farSide[i], farSide[i + 1]);
      path += closedCurve(ring);
      ring = [];
      farSide = [];
      addCap(ring, spine, at, -vx * ahead, -vy * ahead);
    } else if (at > 0) {
      const mitre = spine[at + 2] / (1 + turn);
      const nx = (uy + vy) * mitre;
      const ny = -(ux + vx) * mitre;
      ring.push(x + nx, y + ny);
      farSide.push(x - nx, y - ny);
    }
    ux = vx;
    uy = vy;
    behind = ahead;
  }
  return path;
}

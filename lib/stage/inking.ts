import { outlineOf } from '../ink/outline';
import { NEUTRAL_PRESSURE, POINT_SIZE } from '../ink/points';
import { shapePoints } from '../ink/shapes';
import { MAX_STROKE_POINTS } from '../ink/stroke';
import type { Gesture, Stage } from './state';

const HOLD_MS = 600;
/** In points on the glass: a held pen trembles this much. */
const HOLD_SLOP = 4;
/** In page units: longer than any stroke of a letter. */
const SHORTEST_LINE = 100;
/** How far a nearly straight stroke may bow, as a share of its length. */
const MOST_BOW = 0.07;
const OUTLINE_CHUNK = 128 * POINT_SIZE;

function inkPoints({ nib, points }: Gesture): number[] {
  'worklet';
  const end = points.length - POINT_SIZE;
  return nib.shapeKind
    ? shapePoints(nib.shapeKind, points[0], points[1], points[end], points[end + 1])
    : points;
}

export function liveOutline(gesture: Gesture): string {
  'worklet';
  return gesture.outline + outlineOf(inkPoints(gesture).slice(gesture.outlined), gesture.nib);
}

export function finishInk(stage: Stage, gesture: Gesture) {
  'worklet';
  const { pageId, nib, color } = gesture;
  const serial = ++stage.strokesMade;
  stage.wet.push({ serial, pageId, nib, color, outline: liveOutline(gesture) });
  stage.events.push({ type: 'stroke', serial, pageId, nib, color, points: inkPoints(gesture) });
}

function restart(gesture: Gesture, points: number[]) {
  'worklet';
  gesture.points = points;
  gesture.outline = '';
  gesture.outlined = 0;
}

function drawLine(gesture: Gesture, x: number, y: number, t: number) {
  'worklet';
  restart(gesture, [
    gesture.points[0],
    gesture.points[1],
    NEUTRAL_PRESSURE,
    0,
    x,
    y,
    NEUTRAL_PRESSURE,
    t,
  ]);
}

export function extendInk(
  stage: Stage,
  gesture: Gesture,
  x: number,
  y: number,
  pressure: number,
  time: number
) {
  'worklet';
  const { points, rest } = gesture;
  const t = Math.round(time - gesture.startedAt);
  if (gesture.straight) {
    drawLine(gesture, x, y, t);
    return;
  }
  points.push(x, y, pressure, t);
  if (Math.hypot(x - rest.x, y - rest.y) * gesture.scale > HOLD_SLOP)
    gesture.rest = { x, y, since: time };

  if (points.length === MAX_STROKE_POINTS * POINT_SIZE) {
    finishInk(stage, gesture);
    restart(gesture, [x, y, pressure, 0]);
    gesture.startedAt = time;
  } else if (points.length - gesture.outlined > OUTLINE_CHUNK) {
    gesture.outline = liveOutline(gesture);
    // Chunks overlap, so that no seam shows.
    gesture.outlined = points.length - 8 * POINT_SIZE;
  }
}

function isNearlyStraight(points: number[]): boolean {
  'worklet';
  const end = points.length - POINT_SIZE;
  const dx = points[end] - points[0];
  const dy = points[end + 1] - points[1];
  const squared = dx * dx + dy * dy;
  if (squared < SHORTEST_LINE * SHORTEST_LINE) return false;
  let farthest = 0;
  for (let i = 0; i < end; i += POINT_SIZE) {
    const x = points[i] - points[0];
    const y = points[i + 1] - points[1];
    const along = (x * dx + y * dy) / squared;
    farthest = Math.max(farthest, along);
    // A long cursive word is as flat as a line, but it doubles back.
    if (
      Math.abs(x * dy - y * dx) > MOST_BOW * squared ||
      (farthest - along) * Math.sqrt(squared) > HOLD_SLOP
    )
      return false;
  }
  return true;
}

export function straightenIfHeld(gesture: Gesture, now: number) {
  'worklet';
  const { action, points, rest } = gesture;
  const isFreehand = !gesture.straight && (action === 'pen' || action === 'highlighter');
  if (!isFreehand || now - rest.since < HOLD_MS || !isNearlyStraight(points)) return;
  const end = points.length - POINT_SIZE;
  gesture.straight = true;
  drawLine(gesture, points[end], points[end + 1], points[end + 3]);
}

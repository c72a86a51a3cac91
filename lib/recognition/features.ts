import { POINT_SIZE, type Points } from '@/lib/ink/points';
import type { PlacedLine } from './featuresPlacement';
import { COLUMNS_PER_STEP, PLANES, ROWS, VALUES_PER_STEP, WINDOW_STEPS } from './featuresShape';

const DIRECTIONS = 8;
const DIRECTIONS_PER_RADIAN = DIRECTIONS / (2 * Math.PI);
const DOT_PLANE = 8;
const END_PLANE = 9;
const ROW_SIZE = PLANES;
const COLUMN_SIZE = ROWS * PLANES;
const LOWEST_ROW = ROWS - 1.001;

/** Moves of less than this many cells are merged, which hides jitter and the sampling rate. */
const SHORTEST_MOVE = 0.7;
/** A stroke counts less as a dot the further it strays from its start, up to this many cells. */
const DOT_REACH = 3;

/** Shares an amount between the four cells around a place. Ink above or below sticks to the edge. */
function splat(picture: Float32Array, x: number, y: number, plane: number, amount: number) {
  const column = x | 0;
  if (x < 0 || (column + 2) * COLUMN_SIZE > picture.length) return;
  const clamped = y < 0 ? 0 : Math.min(y, LOWEST_ROW);
  const row = clamped | 0;
  const down = clamped - row;
  const right = amount * (x - column);
  const left = amount - right;
  const at = column * COLUMN_SIZE + row * ROW_SIZE + plane;
  picture[at] += left - left * down;
  picture[at + ROW_SIZE] += left * down;
  picture[at + COLUMN_SIZE] += right - right * down;
  picture[at + COLUMN_SIZE + ROW_SIZE] += right * down;
}

/** Shares a straight move between the planes of the two directions nearest its own. */
function drawMove(picture: Float32Array, x: number, y: number, dx: number, dy: number) {
  const length = Math.sqrt(dx * dx + dy * dy);
  const pieces = Math.ceil(length);
  const direction = Math.atan2(dy, dx) * DIRECTIONS_PER_RADIAN + DIRECTIONS;
  const plane = direction | 0;
  const turned = ((direction - plane) * length) / pieces;
  const straight = length / pieces - turned;
  for (let piece = 0.5; piece < pieces; piece++) {
    const atX = x + (dx * piece) / pieces;
    const atY = y + (dy * piece) / pieces;
    splat(picture, atX, atY, plane % DIRECTIONS, straight);
    splat(picture, atX, atY, (plane + 1) % DIRECTIONS, turned);
  }
}

function drawStroke(picture: Float32Array, points: Points, line: PlacedLine, firstStep: number) {
  const { perX: xx, perY: xy } = line.column;
  const { perX: yx, perY: yy, offset: top } = line.row;
  const left = line.column.offset - firstStep * COLUMNS_PER_STEP;
  const last = points.length - POINT_SIZE;
  const startX = points[0] * xx + points[1] * xy + left;
  const startY = points[0] * yx + points[1] * yy + top;
  let x = startX;
  let y = startY;
  let reach = 0;
  for (let i = POINT_SIZE; i <= last; i += POINT_SIZE) {
    const dx = points[i] * xx + points[i + 1] * xy + left - x;
    const dy = points[i] * yx + points[i + 1] * yy + top - y;
    if (i < last && dx * dx + dy * dy < SHORTEST_MOVE * SHORTEST_MOVE) continue;
    drawMove(picture, x, y, dx, dy);
    x += dx;
    y += dy;
    if (reach < DOT_REACH) reach = Math.max(reach, Math.hypot(x - startX, y - startY));
  }
  splat(picture, startX, startY, END_PLANE, 1);
  splat(picture, x, y, END_PLANE, 1);
  if (reach < DOT_REACH) {
    splat(picture, (startX + x) / 2, (startY + y) / 2, DOT_PLANE, DOT_REACH - reach);
  }
}

/**
 * Draws the network's input for the part of a line that starts at `firstStep`. Given a picture,
 * it adds to that one, however wide.
 */
export function drawWindow(
  line: PlacedLine,
  firstStep: number,
  picture = new Float32Array(WINDOW_STEPS * VALUES_PER_STEP)
): Float32Array<ArrayBuffer> {
  const endStep = firstStep + picture.length / VALUES_PER_STEP;
  line.spans.forEach(({ from, to }, index) => {
    if (to < firstStep || from > endStep) return;
    drawStroke(picture, line.traces[index].points, line, firstStep);
  });
  return picture;
}

import type { Box } from '@/contract/bodies';
import { boxOfStrokes } from '@/lib/ink/stroke';
import { spreadOf } from '../band';
import type { Grid } from './grid';
import { distance, endsOf, outlineOf, type Spot } from './outline';
import { countLetters, type Piece } from './piece';

const MAX_SIDES = 4;
/** A frame's width for its height, its path for the two together, and a side for its edge. */
const MIN_WIDTH = 0.7;
const MIN_LENGTH = 1.3;
const MIN_SIDE = 0.5;
/** Corners may miss each other by this share of the frame's smaller dimension. */
const CORNER_GAP = 0.35;
/** Radii in standard deviations of the frame's own ink. A true circle's is √2. */
const HOLLOW = 0.7;
const INSIDE = 1.3;
/** In radians. */
const MAX_OPENING = 1.2;
/** Without its ring, the list mark in "① John 3" would make the book 1 John. */
const MIN_CONTENTS = 2;
const MAX_CONTENT_HEIGHT = 0.9;

/** Whether several strokes each run along an edge of their box, and meet end to end. */
function areSides(sides: Piece[], { w, h }: Box) {
  if (sides.some(({ box }) => box.w < MIN_SIDE * w && box.h < MIN_SIDE * h)) return false;
  const gap = CORNER_GAP * Math.min(w, h);
  const meets = (end: Spot, side: Piece) => endsOf(side).some((to) => distance(end, to) <= gap);
  return sides.every((side) =>
    endsOf(side).every((end) => sides.some((other) => other !== side && meets(end, other)))
  );
}

/** Maps the page so that the sides spread equally every way: any oval or box becomes round. */
function rounding(sides: Piece[]) {
  const { x, y, varianceX, varianceY, covariance } = spreadOf(sides.map((side) => side.moments));
  const slope = covariance / varianceX;
  const along = Math.sqrt(varianceX);
  const across = Math.sqrt(varianceY - slope * covariance);
  return (spot: Spot): Spot => ({
    x: (spot.x - x) / along,
    y: (spot.y - y - slope * (spot.x - x)) / across,
  });
}

const radius = ({ x, y }: Spot) => Math.sqrt(x * x + y * y);

function isClosed(ring: Spot[]) {
  const angles = ring.map(({ x, y }) => Math.atan2(y, x)).sort((a, b) => a - b);
  angles.push(angles[0] + 2 * Math.PI);
  return angles.every((angle, i) => i === 0 || angle - angles[i - 1] <= MAX_OPENING);
}

function isFrame(sides: Piece[], letters: Grid<Piece>) {
  const box = boxOfStrokes(sides);
  const length = sides.reduce((sum, side) => sum + side.moments.length, 0);
  if (box.w < MIN_WIDTH * box.h || length < MIN_LENGTH * (box.w + box.h)) return false;
  if (sides.length > 1 && !areSides(sides, box)) return false;
  const contents = [...letters.touching(box)].filter(
    (letter) => letter.box.h <= MAX_CONTENT_HEIGHT * box.h && !sides.includes(letter)
  );
  if (countLetters(contents) < MIN_CONTENTS) return false;

  const round = rounding(sides);
  const inside = contents.filter((letter) => radius(round(letter.band)) < INSIDE);
  if (countLetters(inside) < MIN_CONTENTS) return false;
  const ring = sides.flatMap(outlineOf).map(round);
  return ring.every((spot) => radius(spot) > HOLLOW) && isClosed(ring);
}

/**
 * The strokes of a circle or box around some writing, if one starts at `pieces[index]`. `letters`
 * holds each letter at its centre.
 */
export function frameAt(pieces: readonly Piece[], index: number, letters: Grid<Piece>): Piece[] {
  for (let count = MAX_SIDES; count > 0; count--) {
    const sides = pieces.slice(index, index + count);
    if (isFrame(sides, letters)) return sides;
  }
  return [];
}

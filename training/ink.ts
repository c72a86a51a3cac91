import { pointsFromSamples, type Trace } from '@/lib/ink/points';
import { bandOf, momentsOf } from '@/lib/recognition/band';

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];
/** Strokes in written order, with y growing downward. */
export type Ink = Stroke[];

export interface Writing {
  text: string;
  ink: Ink;
}

export const distance = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export function pathLength(ink: Ink) {
  let length = 0;
  for (const stroke of ink) {
    for (let i = 1; i < stroke.length; i++) length += distance(stroke[i - 1], stroke[i]);
  }
  return length;
}

export const mapInk = (ink: Ink, move: (point: Point) => Point): Ink =>
  ink.map((stroke) => stroke.map(move));

export const shift = (ink: Ink, right: number, down: number) =>
  mapInk(ink, ({ x, y }) => ({ x: x + right, y: y + down }));

export function boundsOf(ink: Ink) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const stroke of ink) {
    for (const { x, y } of stroke) {
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  const width = right - left;
  const height = bottom - top;
  return { left, top, right, bottom, width, height, size: Math.max(width, height) };
}

export const tracesOf = (ink: Ink): Trace[] =>
  ink.map((stroke) => ({ id: '', points: pointsFromSamples(stroke) }));

/** Keeps a stroke's ends, and a point each time the pen has gone `spacing()` further. */
export function thin(stroke: Stroke, spacing: () => number): Stroke {
  let left = 0;
  return stroke.filter((point, i) => {
    if (i > 0) left -= distance(point, stroke[i - 1]);
    if (left > 0 && i < stroke.length - 1) return false;
    left = spacing();
    return true;
  });
}

/** Levels writing and gives it a height of one, centred on the origin. */
export function standardise(ink: Ink): Ink {
  const moments = ink.map((stroke) => momentsOf(pointsFromSamples(stroke)));
  const { x: midX, y: midY, slope, height } = bandOf(moments);
  const scale = 1 / (Math.hypot(1, slope) * (height || 1));
  return mapInk(ink, ({ x, y }) => ({
    x: (x - midX + (y - midY) * slope) * scale,
    y: (y - midY - (x - midX) * slope) * scale,
  }));
}

/** Moves pieces sideways so that piece `i` starts `gap(i)` after the one before it ends. */
export function arrange(pieces: Ink[], gap: (index: number) => number): Ink[] {
  let edge = 0;
  return pieces.map((piece, i) => {
    const { left, width } = boundsOf(piece);
    const start = i === 0 ? 0 : edge + gap(i);
    edge = start + width;
    return shift(piece, start - left, 0);
  });
}

export const join = (pieces: Writing[], separator: string): Writing => ({
  text: pieces.map(({ text }) => text).join(separator),
  ink: pieces.flatMap(({ ink }) => ink),
});

import { boundsOf, distance, type Ink, pathLength } from '../ink';
import type { Writer } from './writers';

const OUTLINE_POINTS = 14;
/**
 * A digit's distance to the nearest like digit by anyone else, over that to the nearest unlike one.
 * Below this range it is easy, and above it, it is probably mislabelled.
 */
const HARD = { from: 0.74, to: 1.35 };

/** Evenly spaced places along the pen's path, centred and scaled. */
function outlineOf(ink: Ink) {
  const { left, top, width, size } = boundsOf(ink);
  const path = ink.flat();
  const spacing = pathLength([path]) / OUTLINE_POINTS;
  const outline: number[] = [];
  let next = spacing / 2;
  path.slice(1).forEach((to, i) => {
    const from = path[i];
    const length = distance(from, to);
    for (; next < length; next += spacing) {
      const x = from.x + ((to.x - from.x) * next) / length;
      const y = from.y + ((to.y - from.y) * next) / length;
      outline.push((x - left - width / 2) / size, (y - top) / size);
    }
    next -= length;
  });
  return outline;
}

/** Stops counting once past `limit`. */
function difference(a: number[], b: number[], limit: number) {
  let sum = 0;
  for (let i = 0; i < a.length && sum <= limit * limit; i++) sum += (a[i] - b[i]) * (a[i] - b[i]);
  return Math.sqrt(sum);
}

/** Rare and confusable forms, such as a slashed 0 or a closed 4. They cause most wrong links. */
export function findHardDigits(writers: Writer[]): Writer['glyphs'] {
  const hard = new Map<string, Ink[]>([...'0123456789'].map((digit) => [digit, []]));
  const all = writers.flatMap((writer) =>
    [...hard.keys()].flatMap((digit) =>
      (writer.glyphs.get(digit) ?? []).map((ink, nth) => {
        return { writer, digit, ink, nth, outline: outlineOf(ink) };
      })
    )
  );
  const examples = all.filter(({ nth }) => nth === 0);
  for (const { writer, digit, ink, outline } of all) {
    let like = Infinity;
    let unlike = Infinity;
    for (const example of examples) {
      if (example.writer === writer) continue;
      const isLike = example.digit === digit;
      const apart = difference(outline, example.outline, isLike ? like : unlike);
      if (isLike) like = Math.min(like, apart);
      else unlike = Math.min(unlike, apart);
    }
    if (like > HARD.from * unlike && like < HARD.to * unlike) hard.get(digit)?.push(ink);
  }
  return hard;
}

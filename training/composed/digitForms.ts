import type { Ink, Point, Stroke } from '../ink';
import { between, noise, pick } from '../random';

/**
 * Angular ways of writing a digit that the recordings have few of. Commas part strokes, and each
 * corner is an x and a y from 0 to 9.
 */
const FORMS: Partial<Record<string, string[]>> = {
  1: [
    '02 20 29, 09 49',
    '02 20 29 09 49',
    '20 02 20 29, 09 49',
    '20 01, 20 29, 49 09',
    '10 01 08 19',
  ],
  4: [
    '65 05 50 59',
    '76 06 50 59',
    '59 50 06 76',
    '50 06 76, 50 59',
    '50 05 75 51 59',
    '10 04 64 50 59',
  ],
  7: ['02 00 60 29', '00 03 00 60 39', '02 00 60 29, 25 65'],
};

const toward = (from: Point, to: Point, share: number) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Blunts the corners and bows the sides between them. */
const soften = (corners: Stroke, share: number): Stroke =>
  corners.flatMap((corner, i) => {
    if (i === 0) return [corner];
    const before = corners[i - 1];
    const middle = toward(before, corner, 0.5);
    const bowed = { x: middle.x + noise(0.2), y: middle.y + noise(0.2) };
    return [bowed, toward(corner, before, share), toward(corner, corners[i + 1] ?? corner, share)];
  });

export function drawDigit(character: string): Ink | undefined {
  const forms = FORMS[character];
  if (!forms) return undefined;
  const width = between(0.65, 1.15);
  const cornerAt = ([x, y]: string) => ({ x: +x * width + noise(0.25), y: +y + noise(0.3) });
  return pick(forms)
    .split(', ')
    .map((stroke) => soften(stroke.split(' ').map(cornerAt), between(0, 0.1)));
}

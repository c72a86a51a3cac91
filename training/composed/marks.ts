import { boundsOf, type Ink, mapInk, type Stroke, shift } from '../ink';
import { between, chance, integer, noise, oneOf } from '../random';
import type { Hand } from './hand';

type Range = [low: number, high: number];

/** Each kind of mark's longer side, and the height of its middle, in capitals. */
const PLACES: [marks: string, size: Range, middle: Range][] = [
  ['.', [0.01, 0.12], [-0.03, 0.16]],
  [',', [0.18, 0.45], [-0.15, 0.08]],
  [':', [0.26, 0.75], [0.25, 0.55]],
  [';', [0.55, 1], [0.08, 0.35]],
  ['-', [0.22, 0.8], [0.25, 0.6]],
  ['\'"', [0.18, 0.38], [0.8, 1.05]],
  ['()[]/', [1, 1.5], [0.35, 0.55]],
  ['+=<>*', [0.4, 0.85], [0.3, 0.65]],
  ['•', [0.1, 0.4], [0.3, 0.55]],
];
const FULL_HEIGHT: (typeof PLACES)[number] = ['', [0.8, 1.15], [0.42, 0.55]];

function spiral(radius: number, turns: number): Stroke {
  const start = between(0, 2 * Math.PI);
  const turn = chance(0.7) ? -0.8 : 0.8;
  return Array.from({ length: 8 * turns + 1 }, (_, i) => {
    const reach = i <= 8 ? radius : radius * between(0.2, 1);
    return { x: reach * Math.cos(start + i * turn), y: reach * Math.sin(start + i * turn) };
  });
}

/** A way of making dots: tapped, flicked or circled. */
function dotter(): () => Stroke {
  const flick = { x: between(-0.05, 0.13), y: between(-0.04, 0.09) };
  const flicked = () => [
    { x: 0, y: 0 },
    { x: flick.x + noise(0.02), y: flick.y + noise(0.02) },
  ];
  const tapped = () =>
    Array.from({ length: integer(1, 3) }, () => ({ x: noise(0.012), y: noise(0.012) }));
  const circled = () => spiral(between(0.02, 0.06), integer(1, 2));
  return oneOf([5, () => tapped], [3, () => flicked], [1, () => circled]);
}

/** Marks simple enough to draw, which gives more kinds of them than were recorded. */
function draw(mark: string, size: number): Ink | undefined {
  const dot = dotter();
  const wavering = (x: number, y: number) => ({ x: x + noise(0.02), y: y + noise(0.02) });
  const comma = (length: number) => {
    const lean = between(0, 0.6) * length;
    return [wavering(0, 0), wavering(-lean / 4, length / 2), wavering(-lean, length)];
  };
  switch (mark) {
    case '.':
      return [dot()];
    case ':':
      return [dot(), ...shift([dot()], noise(0.05), size * 0.9)];
    case ',':
      return [comma(size)];
    case ';':
      return [dot(), ...shift([comma(size * 0.42)], noise(0.04), size * 0.58)];
    case '-':
      return [[wavering(0, 0), wavering(size / 2, 0), wavering(size, noise(0.03))]];
    case '•':
      return [spiral(size / 2, integer(1, 4))];
  }
}

function resize(ink: Ink, size: number) {
  const scale = size / (boundsOf(ink).size || 1);
  return mapInk(ink, ({ x, y }) => ({ x: x * scale, y: y * scale }));
}

/** A punctuation mark at its height over the baseline. */
export function setMark(mark: string, hand: Hand): Ink {
  const [, sizes, middles] = PLACES.find(([marks]) => marks.includes(mark)) ?? FULL_HEIGHT;
  const size = between(...sizes);
  const drawn = mark === '•' || hand.drawsMarks ? draw(mark, size) : undefined;
  const ink = drawn ?? resize(hand.glyph(mark), size);
  const { top, bottom } = boundsOf(ink);
  return shift(ink, 0, -between(...middles) - (top + bottom) / 2);
}

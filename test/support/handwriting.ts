import fonts from 'hersheytext/hersheytext.min.json';
import { pointsFromSamples, type Trace } from '@/lib/ink/points';

export type InkPoint = [x: number, y: number];
/** Strokes in written order, in page units. */
export type Ink = InkPoint[][];

export interface Hand {
  /** Where the first line's baseline starts. */
  x?: number;
  y?: number;
  /** The height of a capital. */
  size?: number;
  /** Degrees, positive downhill. */
  slope?: number;
  /** From one baseline to the next, for text with line breaks. */
  lineSpacing?: number;
  /** The most that the pen travels between samples. */
  step?: number;
  style?: 'print' | 'script';
}

/** In font units. */
const BASELINE = 22;
const CAPITAL = 21;
const SPACE = 16;
const DOT = 2;
/** The print font floats these this far above the baseline, where no hand puts them. */
const FLOATING = { marks: '.,:;', by: 3 };

const parsePath = (path: string): Ink =>
  path
    .split('M')
    .slice(1)
    .map((stroke) => [...stroke.matchAll(/(-?\d+),(-?\d+)/g)].map(([, x, y]) => [+x, +y]));

/** The fonts draw a dot as a tiny diamond; a pen taps it. */
function tapDot(stroke: InkPoint[]): InkPoint[] {
  const xs = stroke.map(([x]) => x);
  const ys = stroke.map(([, y]) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const isDot = Math.max(...xs) - left <= DOT && Math.max(...ys) - top <= DOT;
  return isDot ? [[left + DOT / 2, top + DOT / 2]] : stroke;
}

/** One line in font units, with its baseline starting at the origin. */
function setLine(text: string, style: Hand['style']): Ink {
  const { chars } = style === 'script' ? fonts.scripts : fonts.futural;
  const ink: Ink = [];
  let left = 0;
  for (const char of text) {
    const glyph = char === ' ' ? { d: '', o: SPACE / 2 } : chars[char.charCodeAt(0) - 33];
    if (!glyph) throw new Error(`The font has no "${char}"`);
    const drop = style === 'print' && FLOATING.marks.includes(char) ? FLOATING.by : 0;
    for (const stroke of parsePath(glyph.d)) {
      ink.push(tapDot(stroke).map(([x, y]) => [left + x, y + drop - BASELINE]));
    }
    left += 2 * glyph.o;
  }
  return ink;
}

/** The samples of a pen that moves through `corners`. */
export function penStroke(corners: InkPoint[], step = 3): InkPoint[] {
  return corners.flatMap(([x, y], i): InkPoint[] => {
    if (i === 0) return [[x, y]];
    const [fromX, fromY] = corners[i - 1];
    const length = Math.ceil(Math.hypot(x - fromX, y - fromY) / step);
    return Array.from({ length }, (_, k) => [
      fromX + ((x - fromX) * (k + 1)) / length,
      fromY + ((y - fromY) * (k + 1)) / length,
    ]);
  });
}

/** Writes ASCII text with a single-stroke font. */
export function handwrite(text: string, hand: Hand = {}): Ink {
  const { x = 100, y = 200, size = 28, slope = 0, style = 'print' } = hand;
  const { lineSpacing = 2 * size, step = size / 8 } = hand;
  const cos = (Math.cos((slope * Math.PI) / 180) * size) / CAPITAL;
  const sin = (Math.sin((slope * Math.PI) / 180) * size) / CAPITAL;
  return text.split('\n').flatMap((line, row) => {
    const place = ([along, down]: InkPoint): InkPoint => [
      x + along * cos - down * sin,
      y + row * lineSpacing + along * sin + down * cos,
    ];
    return setLine(line, style).map((stroke) => penStroke(stroke.map(place), step));
  });
}

/** Ink as the recogniser takes it. Ids are the prefix and the stroke's index. */
export function tracesOf(ink: Ink, idPrefix = 'stroke'): Trace[] {
  return ink.map((stroke, i) => ({
    id: `${idPrefix}-${i}`,
    points: pointsFromSamples(stroke.map(([x, y]) => ({ x, y }))),
  }));
}

import { getFontData } from 'hersheytext';
import { ALPHABET } from '@/lib/recognition/alphabet';
import { boundsOf, type Ink, mapInk, type Stroke, shift, type Writing } from '../ink';
import { between, chance, pick } from '../random';

/** In capitals. */
const LARGEST_DOT = 0.13;

const parsePath = (path: string): Ink =>
  path
    .split('M')
    .slice(1)
    .map((stroke) =>
      [...stroke.matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }))
    );

/** A font's characters on the baseline, one unit to a capital. */
function loadFont(name: string) {
  const { type, getChar } = getFontData(name);
  // Hershey's widths are halves, and SVG fonts count y upward.
  const [widthScale, down] = type === 'hershey' ? [2, 1] : [1, -1];
  const inkOf = (character: string) =>
    mapInk(parsePath(getChar(character)?.d ?? ''), ({ x, y }) => ({ x, y: y * down }));
  const { height, bottom } = boundsOf(inkOf('E'));
  const glyphOf = (character: string) => ({
    ink: mapInk(inkOf(character), ({ x, y }) => ({ x: x / height, y: (y - bottom) / height })),
    advance: (widthScale * (getChar(character)?.width ?? 0)) / height,
  });
  return Object.fromEntries(ALPHABET.map((character) => [character, glyphOf(character)]));
}

const PRINT = ['futural', 'futuram', 'ems_readability', 'ems_tech', 'ems_elfin', 'ems_nixish'];
const SCRIPT = ['scripts', 'cursive', 'hershey_script_1', 'ems_allure', 'ems_felix'];
const FONTS = [...PRINT, ...SCRIPT].map(loadFont);

/** Fonts draw a dot as a tiny ring, where a pen taps it. */
const tap = (stroke: Stroke) => (boundsOf([stroke]).size < LARGEST_DOT ? [stroke[0]] : stroke);

/** Writes in a single-stroke font, which is the only source of properly joined book names. */
export function typeset(wanted: string): Writing {
  const font = pick(FONTS);
  const text = wanted.replaceAll('•', '-');
  const tracking = between(0.84, 1.12);
  const space = between(0.35, 0.9);
  let left = 0;
  const ink = [...text].flatMap((character) => {
    const glyph = font[character];
    const start = left;
    left += character === ' ' ? space : glyph.advance * tracking;
    return shift(glyph.ink, start, /[.,:;]/.test(character) ? between(0, 0.16) : 0);
  });
  return { text, ink: chance(0.6) ? ink.map(tap) : ink };
}

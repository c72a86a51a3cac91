import { CLASS_OF } from '@/lib/recognition/alphabet';
import { boundsOf, type Ink, join, standardise, thin, type Writing } from '../ink';
import { pick } from '../random';
import { cutInto, unwrap } from './cutting';
import { readRecordings, type Split } from './recordings';

/** All that one person wrote. Everything but the glyphs is standardised. */
export interface Writer {
  glyphs: Map<string, Ink[]>;
  words: Writing[];
  /** Times, dates and other runs of digits, each written in one go. */
  numbers: Writing[];
  /** Pairs of digits from those runs, spaced as they were written. */
  digitPairs: Writing[];
  /** Each line's words in their places, or the whole line as one piece if it would not cut. */
  lines: Writing[][];
}

/** Detail finer than this share of the writing's height never reaches the picture. */
const FINEST_DETAIL = 0.05;
/** In heights. Anything taller has a stray mark or a second row. */
const TALLEST_LINE = 3.2;

const simplify = (ink: Ink, height: number) =>
  ink.map((stroke) => thin(stroke, () => FINEST_DETAIL * height));

/** Some labels space out every mark and digit, or put "@" after letters, where the ink does not. */
const tidyLabel = (text: string) =>
  text
    .trim()
    .replace(/(?<=(?:^| )[\d(:/-]) (?=[\d/-](?: |$))/g, '')
    .replace(/ (?=[ .,:;!?)'])|(?<=\() /g, '')
    .replace(/(?<=[a-z])@/gi, '');

const isReadable = (text: string) => [...text].every((character) => CLASS_OF.has(character));

function addGlyph({ glyphs }: Writer, { text, ink }: Writing) {
  const lacksADot = ':;'.includes(text) && ink.length < 2;
  const { height, size } = boundsOf(ink);
  const isTooFlat = /\w/.test(text) && height <= size / 3.5;
  if (lacksADot || isTooFlat) return;
  const known = glyphs.get(text) ?? [];
  known.push(simplify(ink, size));
  glyphs.set(text, known);
}

function addWord(writer: Writer, { text, ink }: Writing) {
  if (!/\w/.test(text) || /^\d$/.test(text)) return;
  const word = { text, ink: standardise(ink) };
  const isNumber = /\d/.test(text);
  (isNumber ? writer.numbers : writer.words).push(word);
  if (!isNumber) return;
  // Digits and marks written in passing are less tidy than those written one to a box.
  const glyphs = cutInto(word.ink, [...text]);
  for (const glyph of glyphs) addGlyph(writer, glyph);
  const pairs = text.length === 2 ? [word] : glyphs.map((_, i) => join(glyphs.slice(i, i + 2), ''));
  for (const pair of pairs.filter((pair) => /^[1-9]\d$/.test(pair.text))) {
    writer.digitPairs.push({ text: pair.text, ink: standardise(pair.ink) });
  }
}

function addLine(writer: Writer, recorded: Writing) {
  const text = tidyLabel(recorded.text);
  if (!isReadable(text) || !/\w/.test(text)) return;
  const labels = text.split(' ');
  const ink = simplify(labels.length > 1 ? unwrap(recorded.ink) : standardise(recorded.ink), 1);
  if (boundsOf(ink).height > TALLEST_LINE) return;
  const words = cutInto(ink, labels);
  for (const word of words) addWord(writer, word);
  if (labels.length > 1) writer.lines.push(words.length > 0 ? words : [{ text, ink }]);
}

const blankWriter = (): Writer => ({
  glyphs: new Map(),
  words: [],
  numbers: [],
  digitPairs: [],
  lines: [],
});

export function loadWriters(inkFolder: string, split: Split): Writer[] {
  const writers = new Map<string, Writer>();
  for (const kind of ['chars', 'words', 'lines'] as const) {
    for (const { writer: name, ...writing } of readRecordings(inkFolder, kind, split)) {
      const writer = writers.get(name) ?? blankWriter();
      writers.set(name, writer);
      (kind === 'chars' ? addGlyph : addLine)(writer, writing);
    }
  }
  return [...writers.values()];
}

/** Picks writers by the square root of what they gave, so the prolific don't drown the rest. */
export function writerPicker(writers: Writer[], count: (writer: Writer) => number) {
  const tickets = writers.flatMap((writer) =>
    Array.from({ length: Math.ceil(Math.sqrt(count(writer))) }, () => writer)
  );
  return () => pick(tickets);
}

export const letterCount = ({ glyphs }: Writer) =>
  [...glyphs].reduce((sum, [text, inks]) => sum + (/[a-z]/i.test(text) ? inks.length : 0), 0);

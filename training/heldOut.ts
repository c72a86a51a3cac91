// Writes scoring cases in the hands of writers whom the network never saw: heldOut.ts INK_DIR OUT_DIR
import { mkdirSync, writeFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import { gzipSync } from 'node:zlib';
import { BOOKS, type Book } from '@/lib/scripture/books';
import { chapterCount, verseCount } from '@/lib/scripture/canon';
import { type Hand, inventHand } from './composed/hand';
import { fitRecorded, setLine, setPlace, spellWords } from './composed/lettering';
import { lookalike, prose } from './composed/phrases';
import { distort } from './distortion';
import { boundsOf, type Ink, join, type Writing } from './ink';
import { between, chance, integer, oneOf, pick, seedRandom, several } from './random';
import { letterCount, loadWriters, writerPicker } from './recorded/writers';

interface Case extends Writing {
  refs: string[];
  invalid?: string[];
}

const [inkFolder, outFolder] = process.argv.slice(2);
const writers = loadWriters(inkFolder, 'heldOut');
const withLetters = writerPicker(writers, letterCount);
const withDigitPairs = writerPicker(writers, ({ digitPairs }) => digitPairs.length);

const bookCalled = (word: string) =>
  BOOKS.find((book) => [book.name, book.shortName].some((name) => sameWord(name, word)));
const sameWord = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

const words = writers.flatMap((writer) => writer.words).filter(({ text }) => text.length > 1);
const lines = writers.flatMap((writer) => writer.lines);
const recordedNames = words.flatMap((word) => {
  const book = bookCalled(word.text);
  return book ? [{ book, word }] : [];
});

const someHand = () => inventHand(writers, withLetters());
const write = (text: string, hand: Hand) => setLine(spellWords(text, hand), hand);
const nameOf = (book: Book) => (chance(0.5) ? book.name : book.shortName);
const idOf = (book: Book, numbers: string) => `${book.code}.${numbers.replace(':', '.')}`;

function validNumbers(book: Book) {
  const chapter = integer(1, chapterCount(book.code));
  const last = verseCount(book.code, chapter);
  const verse = integer(1, last - 1);
  return oneOf(
    [6, () => `${chapter}:${verse}`],
    [3, () => `${chapter}:${verse}-${Math.min(last, verse + integer(1, 9))}`],
    [chapterCount(book.code) > 1 ? 1 : 0, () => `${chapter}`]
  );
}

function reference(): Case {
  const book = pick(BOOKS);
  const numbers = validNumbers(book);
  const around = () => (chance(0.2) ? [prose(1, 2)] : []);
  const text = [...around(), nameOf(book), numbers, ...around()].join(' ');
  const writing = write(chance(0.1) ? text.toUpperCase() : text, someHand());
  return { ...writing, refs: [idOf(book, numbers)] };
}

function invalid(): Case {
  const book = pick(BOOKS);
  const chapters = chapterCount(book.code);
  const chapter = chance(0.5) ? chapters + integer(1, 9) : integer(1, chapters);
  const numbers = `${chapter}:${verseCount(book.code, chapter) + integer(1, 20)}`;
  const writing = write(`${nameOf(book)} ${numbers}`, someHand());
  return { ...writing, refs: [], invalid: [idOf(book, numbers)] };
}

/** Few book names were ever recorded whole, so most are joined up from single letters. */
function cursive(): Case {
  const hand = { ...someHand(), joining: 1, drawsMarks: false };
  const { book, word } = chance(0.15) ? pick(recordedNames) : { book: pick(BOOKS), word: null };
  const name = word ? [fitRecorded(word, hand)] : spellWords(nameOf(book), hand);
  const numbers = validNumbers(book);
  return { ...setLine([...name, ...spellWords(numbers, hand)], hand), refs: [idOf(book, numbers)] };
}

function recordedNumbers(): Case {
  const hand = { ...inventHand(writers, withDigitPairs()), drawsMarks: false };
  const [chapter, verse] = several(2, 2, () => pick(hand.writer.digitPairs));
  const book = pick(BOOKS);
  if (verseCount(book.code, Number(chapter.text)) < Number(verse.text)) return recordedNumbers();
  const place = setPlace(chapter, verse, hand);
  const writing = setLine([...spellWords(nameOf(book), hand), place], hand);
  return { ...writing, refs: [idOf(book, place.text)] };
}

function notAReference(): Case {
  const text = lookalike();
  if (text.split(' ').some(bookCalled)) return notAReference();
  return { ...write(text, someHand()), refs: [] };
}

function onPage(ink: Ink) {
  const { left, top, width } = boundsOf(ink);
  const size = Math.min(between(18, 50), 900 / width);
  const place = (offset: number) => Math.round(10 * (60 + offset * size)) / 10;
  return ink.map((stroke) => stroke.map(({ x, y }) => [place(x - left), place(y - top)]));
}

function save(name: string, length: number, make: () => Case) {
  seedRandom(name);
  const rows = Array.from({ length }, (_, i) => {
    const { ink, ...answer } = make();
    const strokes = onPage(chance(0.5) ? distort(ink) : ink);
    return `${JSON.stringify({ id: `${name}-${i}`, ...answer, strokes })}\n`;
  });
  writeFileSync(joinPath(outFolder, `${name}.jsonl.gz`), gzipSync(rows.join('')));
}

mkdirSync(outFolder, { recursive: true });
save('references', 2000, reference);
save('invalid', 500, invalid);
save('lookalikes', 600, notAReference);
save('cursive', 400, cursive);
save('numbers', 400, recordedNumbers);
save('words', 500, () => ({ ...pick(words), refs: [] }));
save('prose', 300, () => ({ ...join(pick(lines), ' '), refs: [] }));

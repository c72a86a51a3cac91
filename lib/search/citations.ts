import type { BookCode, Passage } from '@/contract/passage';
import { BOOKS } from '@/lib/scripture/books';
import { chapterCount, verseCount } from '@/lib/scripture/canon';

/** A book, or one of its chapters. */
export interface IndexPlace {
  book?: BookCode;
  chapter?: number;
}

/** How many mentions run from one chapter of a book to another. */
export interface ChapterSpan {
  firstChapter: number;
  lastChapter: number;
  count: number;
}

/** One chapter, or else the whole book. */
export const partOfBook = (book: BookCode, chapter?: number): Passage => ({
  book,
  chapter: chapter ?? 1,
  verseStart: null,
  chapterEnd: chapter ?? chapterCount(book),
  verseEnd: null,
});

/** As much of a place from an address as exists. */
export function readPlace(address: { book?: unknown; chapter?: unknown } = {}): IndexPlace {
  const book = BOOKS.find(({ code }) => code === String(address.book).toUpperCase())?.code;
  const chapter = Number(address.chapter);
  return book && verseCount(book, chapter) > 0 ? { book, chapter } : { book };
}

/** Mentions in each chapter, from the first. A range counts in every chapter that it touches. */
export function countByChapter(book: BookCode, spans: readonly ChapterSpan[]): number[] {
  const counts = new Array<number>(chapterCount(book)).fill(0);
  for (const { firstChapter, lastChapter, count } of spans) {
    for (let chapter = firstChapter; chapter <= lastChapter; chapter++)
      counts[chapter - 1] += count;
  }
  return counts;
}

const SHADES = 3;
/** The deepest shade needs some study behind it, however little the rest of the book has had. */
const SHORTEST_SCALE = 6;

/** From 0, for no mentions, to 3. It goes by ratio, so one busy chapter leaves shades for others. */
export function shadeOf(count: number, most: number): number {
  if (count <= 1) return count;
  return Math.ceil(SHADES * (Math.log(count) / Math.log(Math.max(most, SHORTEST_SCALE))));
}

const SHORT_MAP_ROWS = 4;

/**
 * The chapters that a map of some width shows. A long one would push the mentions out of sight, so
 * it keeps only the rows that are cited, or just the row of the chosen chapter.
 */
export function chaptersToMap(counts: readonly number[], columns: number, chosen?: number) {
  const chapters = counts.map((_, at) => at + 1);
  const rowOf = (chapter: number) => Math.ceil(chapter / columns);
  if (rowOf(chapters.length) <= SHORT_MAP_ROWS) return chapters;
  const needed = chosen ? [chosen] : chapters.filter((chapter) => counts[chapter - 1] > 0);
  const rows = new Set(needed.map(rowOf));
  return chapters.filter((chapter) => rows.has(rowOf(chapter)));
}

import type { Passage } from '@/contract/passage';
import { bookName, bookOrder } from './books';

/** More than any verse number that can be written. */
const CHAPTER_SPAN = 10_000;

/** Where a passage starts and ends within its book, as numbers that only serve to compare. */
export const startOf = ({ chapter, verseStart }: Passage) =>
  chapter * CHAPTER_SPAN + (verseStart ?? 0);

export const endOf = ({ chapter, verseStart, chapterEnd, verseEnd }: Passage) =>
  (chapterEnd ?? chapter) * CHAPTER_SPAN + (verseEnd ?? verseStart ?? CHAPTER_SPAN - 1);

/** Only a passage's own fields, without an end that repeats its start. */
export function tidyPassage({ book, chapter, verseStart, chapterEnd, verseEnd }: Passage): Passage {
  const inOneChapter = (chapterEnd ?? chapter) === chapter;
  return {
    book,
    chapter,
    verseStart,
    chapterEnd: inOneChapter ? null : chapterEnd,
    verseEnd: inOneChapter && verseEnd === verseStart ? null : verseEnd,
  };
}

/** The part after the book's name: "3", "3:16", "3:16-18", "5-7" or "1:26-2:3". */
export function formatNumbers(passage: Passage): string {
  const { chapter, verseStart, chapterEnd, verseEnd } = tidyPassage(passage);
  const point = (...numbers: (number | null)[]) => numbers.filter((n) => n !== null).join(':');
  return [point(chapter, verseStart), point(chapterEnd, verseEnd)].filter(Boolean).join('-');
}

/** "John 3:16", "Psalm 23" or "Psalms 1-2". */
export function formatPassage(passage: Passage): string {
  const isOnePsalm = passage.book === 'PSA' && tidyPassage(passage).chapterEnd === null;
  return `${isOnePsalm ? 'Psalm' : bookName(passage.book)} ${formatNumbers(passage)}`;
}

/** Sorts into canon order, a whole chapter before its verses. */
export const comparePassages = (a: Passage, b: Passage) =>
  bookOrder(a.book) - bookOrder(b.book) || startOf(a) - startOf(b) || endOf(a) - endOf(b);

export const samePassage = (a: Passage, b: Passage) =>
  a.book === b.book && startOf(a) === startOf(b) && endOf(a) === endOf(b);

/** Whether two passages share a verse. */
export const passagesOverlap = (a: Passage, b: Passage) =>
  a.book === b.book && startOf(a) <= endOf(b) && startOf(b) <= endOf(a);

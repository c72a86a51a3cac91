import type { BookCode, Passage } from '@/contract/passage';
import { VERSE_COUNTS } from './verseCounts';

/** Why a passage does not exist, with what a message about it needs. */
export type CanonProblem =
  | { kind: 'noSuchChapter'; book: BookCode; chapters: number }
  | { kind: 'noSuchVerse'; book: BookCode; chapter: number; verses: number }
  | { kind: 'endsBeforeStart' }
  | { kind: 'incompleteRange' };

export const chapterCount = (book: BookCode) => VERSE_COUNTS[book].length;

/** Zero for a chapter that the book lacks. */
export const verseCount = (book: BookCode, chapter: number) => VERSE_COUNTS[book][chapter - 1] ?? 0;

function problemAt(book: BookCode, chapter: number, verse: number | null): CanonProblem | null {
  const verses = verseCount(book, chapter);
  if (verses === 0) return { kind: 'noSuchChapter', book, chapters: chapterCount(book) };
  if (verse === null || (verse >= 1 && verse <= verses)) return null;
  return { kind: 'noSuchVerse', book, chapter, verses };
}

function rangeProblem({ chapter, verseStart, chapterEnd, verseEnd }: Passage): CanonProblem | null {
  const chaptersOn = (chapterEnd ?? chapter) - chapter;
  const versesOn = (verseEnd ?? Infinity) - (verseStart ?? 0);
  if ((chaptersOn || versesOn) < 0) return { kind: 'endsBeforeStart' };
  const lacksStart = verseStart === null && verseEnd !== null;
  const lacksEnd = chaptersOn > 0 && verseStart !== null && verseEnd === null;
  return lacksStart || lacksEnd ? { kind: 'incompleteRange' } : null;
}

/** The first thing wrong with a passage, or null when it exists. */
export function canonProblem(passage: Passage): CanonProblem | null {
  const { book, chapter, verseStart, chapterEnd, verseEnd } = passage;
  return (
    problemAt(book, chapter, verseStart) ??
    problemAt(book, chapterEnd ?? chapter, verseEnd) ??
    rangeProblem(passage)
  );
}

export const isInCanon = (passage: Passage) => canonProblem(passage) === null;

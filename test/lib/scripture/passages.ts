import fc from 'fast-check';
import { BOOK_CODES, type BookCode, type Passage } from '@/contract/passage';
import { chapterCount, verseCount } from '@/lib/scripture/canon';
import { tidyPassage } from '@/lib/scripture/passage';

export const passage = (
  book: BookCode,
  chapter: number,
  verseStart: number | null = null,
  chapterEnd: number | null = null,
  verseEnd: number | null = null
): Passage => ({ book, chapter, verseStart, chapterEnd, verseEnd });

/** A chapter, a verse or a range of either, anywhere in the canon. */
export const anyPassage = fc
  .record({
    book: fc.constantFrom(...BOOK_CODES),
    picks: fc.array(fc.nat(999), { minLength: 4, maxLength: 4 }),
    hasVerses: fc.boolean(),
    reach: fc.constantFrom('none', 'verses', 'chapters'),
  })
  .map(({ book, picks, hasVerses, reach }) => {
    const pick = (at, from, to) => from + (picks[at] % (to - from + 1));
    const chapter = pick(0, 1, chapterCount(book));
    const chapterEnd = reach === 'chapters' ? pick(1, chapter, chapterCount(book)) : chapter;
    if (!hasVerses && chapterCount(book) > 1)
      return tidyPassage(passage(book, chapter, null, chapterEnd));
    const verse = pick(2, 1, verseCount(book, chapter));
    const lowest = chapterEnd === chapter ? verse : 1;
    const verseEnd = reach === 'none' ? verse : pick(3, lowest, verseCount(book, chapterEnd));
    return tidyPassage(passage(book, chapter, verse, chapterEnd, verseEnd));
  });

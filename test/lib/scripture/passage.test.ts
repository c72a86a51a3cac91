import fc from 'fast-check';
import { BOOKS } from '@/lib/scripture/books';
import { canonProblem, isInCanon } from '@/lib/scripture/canon';
import {
  comparePassages,
  formatPassage,
  passagesOverlap,
  samePassage,
} from '@/lib/scripture/passage';
import { VERSE_COUNTS } from '@/lib/scripture/verseCounts';
import { anyPassage, passage } from './passages';

test('the canon has 39 and 27 books, 1,189 chapters and 31,104 verses', () => {
  const chapters = Object.values(VERSE_COUNTS).flat();
  expect(BOOKS.filter(({ testament }) => testament === 'old')).toHaveLength(39);
  expect(BOOKS.filter(({ testament }) => testament === 'new')).toHaveLength(27);
  expect(chapters).toHaveLength(1189);
  expect(chapters.reduce((sum, verses) => sum + verses)).toBe(31_104);
});

test.each([
  [passage('GEN', 50, 26), null],
  [passage('GEN', 51, 1), { kind: 'noSuchChapter', book: 'GEN', chapters: 50 }],
  [passage('GEN', 0), { kind: 'noSuchChapter', book: 'GEN', chapters: 50 }],
  [passage('GEN', 49, null, 51), { kind: 'noSuchChapter', book: 'GEN', chapters: 50 }],
  [passage('PSA', 23, 0), { kind: 'noSuchVerse', book: 'PSA', chapter: 23, verses: 6 }],
  [passage('PSA', 23, 1, null, 9), { kind: 'noSuchVerse', book: 'PSA', chapter: 23, verses: 6 }],
  [passage('GEN', 1, 26, 2, 26), { kind: 'noSuchVerse', book: 'GEN', chapter: 2, verses: 25 }],
  [passage('ROM', 8, 30, null, 28), { kind: 'endsBeforeStart' }],
  [passage('GEN', 2, 3, 1, 26), { kind: 'endsBeforeStart' }],
  [passage('ROM', 8, null, null, 28), { kind: 'incompleteRange' }],
  [passage('ROM', 8, 28, 9), { kind: 'incompleteRange' }],
])('the canon check of %j', (written, problem) => {
  expect(canonProblem(written)).toEqual(problem);
});

test.each([
  [passage('JHN', 3, 16), 'John 3:16'],
  [passage('JHN', 3, 16, 3, 16), 'John 3:16'],
  [passage('1CO', 13, 4, null, 7), '1 Corinthians 13:4-7'],
  [passage('GEN', 1, 26, 2, 3), 'Genesis 1:26-2:3'],
  [passage('PSA', 23), 'Psalm 23'],
  [passage('PSA', 1, null, 2), 'Psalms 1-2'],
])('%j is shown as %s', (written, text) => {
  expect(formatPassage(written)).toBe(text);
});

test.each([
  [passage('ROM', 8), passage('ROM', 8, 28), true],
  [passage('ROM', 7, 24, 8, 1), passage('ROM', 8, 1), true],
  [passage('ROM', 7, 24, 8, 1), passage('ROM', 8, 2), false],
  [passage('MAT', 5, null, 7), passage('MAT', 7, 29), true],
  [passage('JHN', 3, 16), passage('1JN', 3, 16), false],
])('whether %j overlaps %j', (a, b, overlaps) => {
  expect([passagesOverlap(a, b), passagesOverlap(b, a)]).toEqual([overlaps, overlaps]);
});

test('passages are the same exactly when they read the same and sort together', () => {
  fc.assert(
    fc.property(anyPassage, anyPassage, fc.boolean(), (a, other, isCopy) => {
      const b = isCopy
        ? { ...a, chapterEnd: a.chapterEnd ?? a.chapter }
        : { ...other, book: a.book };
      expect(isInCanon(a)).toBe(true);
      expect(samePassage(a, b)).toBe(formatPassage(a) === formatPassage(b));
      expect(samePassage(a, b)).toBe(comparePassages(a, b) === 0);
    }),
    { seed: 1, numRuns: 300 }
  );
});

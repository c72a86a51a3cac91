import type { Draft, DraftField } from '@/lib/references/draft';
import { needsCheck, type Reference } from '@/lib/references/reference';
import { bookName } from '@/lib/scripture/books';
import { type CanonProblem, chapterCount, verseCount } from '@/lib/scripture/canon';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';

/** "5 references · 1 to check" */
export function tally(references: readonly Reference[]): string {
  const all = t('references.count', { count: references.length });
  const count = references.filter(needsCheck).length;
  return count > 0 ? t('references.toCheck', { all, count }) : all;
}

export function problemMessage(problem: CanonProblem): string {
  switch (problem.kind) {
    case 'noSuchChapter':
      return t('correction.problem.chapters', {
        book: bookName(problem.book),
        count: problem.chapters,
      });
    case 'noSuchVerse':
      return t('correction.problem.verses', {
        chapter: formatPassage({ ...problem, verseStart: null, chapterEnd: null, verseEnd: null }),
        verses: problem.verses,
      });
    default:
      return t(`correction.problem.${problem.kind}`);
  }
}

/** What may go in a field of a draft that has no fault. */
export function rangeHint({ book, chapter, from, to }: Draft, field: DraftField): string {
  if (!book || field === 'book') return t('correction.hint.book');
  const chapters = chapterCount(book);
  if (!chapter || field === 'chapter') return t('correction.hint.chapters', { count: chapters });
  const last = verseCount(book, Number(chapter));
  const hasLater = Number(chapter) < chapters;
  if (field === 'from') return t('correction.hint.from', { last });
  if (!from) {
    return t(hasLater ? 'correction.hint.toChapter' : 'correction.hint.fromFirst', { chapters });
  }
  if (!to.includes(':')) return t(`correction.hint.${hasLater ? 'toOrOnward' : 'to'}`, { last });
  const end = Number.parseInt(to, 10);
  return t('correction.hint.toInChapter', { chapter: end, last: verseCount(book, end) });
}

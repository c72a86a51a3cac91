import type { BookCode, Passage } from '@/contract/passage';
import { type CanonProblem, canonProblem } from '@/lib/scripture/canon';
import { formatNumbers, tidyPassage } from '@/lib/scripture/passage';

export const DRAFT_FIELDS = ['book', 'chapter', 'from', 'to'] as const;

export type DraftField = (typeof DRAFT_FIELDS)[number];

/** A passage as far as it has been keyed in. */
export interface Draft {
  book: BookCode | null;
  chapter: string;
  from: string;
  /** As it would follow the dash: a verse, "4:2", or a chapter when `from` is empty. */
  to: string;
}

export const BACKSPACE = '\b';

/** Psalm 119 has 176 verses, so three digits are enough. */
const KEYED = /^([1-9]\d{0,2}(:([1-9]\d{0,2})?)?)?$/;

export function draftOf(passage: Passage | undefined): Draft {
  if (!passage) return { book: null, chapter: '', from: '', to: '' };
  const [start, to = ''] = formatNumbers(passage).split('-');
  const [chapter, from = ''] = start.split(':');
  return { book: passage.book, chapter, from, to };
}

/** A field's text after a key. The first digit replaces what a newly chosen field held. */
export function pressKey(text: string, key: string, isFirstKey: boolean): string {
  if (key === BACKSPACE) return text.slice(0, -1);
  const next = isFirstKey && key !== ':' ? key : text + key;
  return KEYED.test(next) ? next : text;
}

const numberIn = (text: string | undefined) => (text ? Number(text) : null);

function passageOf(book: BookCode, { chapter, from, to }: Draft): Passage {
  const namesChapter = from === '' || to.includes(':');
  const [chapterEnd, verseEnd] = namesChapter ? to.split(':') : ['', to];
  return {
    book,
    chapter: Number(chapter),
    verseStart: numberIn(from),
    chapterEnd: numberIn(chapterEnd),
    verseEnd: numberIn(verseEnd),
  };
}

export interface DraftOutcome {
  /** Set when the draft names a passage that exists. */
  passage?: Passage;
  /** The first field that is wrong. A draft that is only unfinished has neither. */
  fault?: { field: DraftField; problem: CanonProblem };
}

export function judgeDraft(draft: Draft): DraftOutcome {
  const { book } = draft;
  if (!book || !draft.chapter) return {};
  const awaitsVerse = draft.to.endsWith(':');
  const upTo: [DraftField, Draft][] = [
    ['chapter', { ...draft, from: '', to: '' }],
    ['from', { ...draft, to: '' }],
    ['to', awaitsVerse ? { ...draft, from: '' } : draft],
  ];
  for (const [field, part] of upTo) {
    const problem = canonProblem(passageOf(book, part));
    if (problem) return { fault: { field, problem } };
  }
  return awaitsVerse ? {} : { passage: tidyPassage(passageOf(book, draft)) };
}

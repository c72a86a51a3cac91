import { chapterCount } from '../canon';
import type { Place } from '../place';
import type { BookSpelling } from './bookSpellings';
import type { Label } from './labels';
import type { Joint } from './vocabulary';
import { weighPlace } from './weighPlace';

/** A reference, or a list of them under one book's name, as far as it has been read. */
export interface Citation {
  /** Null when the book is left out, as in "v. 12". */
  spelling: BookSpelling | null;
  /** Set after a word such as "Room", where it only looks like a reference. */
  label: Label | null;
  /** The finished items of the list. */
  earlier: readonly Place[];
  /** The last item's numbers in plain form, such as "3:16-". */
  numbers: string;
  /** Whether a number by itself is a verse, of `chapter`, rather than a chapter. */
  countsVerses: boolean;
  chapter: number | null;
  needsVerse: boolean;
  /** Its form could mean something else, however clearly it is written. */
  isDoubtful: boolean;
  /** The same for citations that say the same, however they are spelled. */
  key: string;
}

const MAX_ITEMS = 30;
const TAKES_DIGIT = /(^|\D)(\d{1,2})?$/;
const TAKES_COLON = /^\d+$|-\d+$/;
const TAKES_DASH = /^[\d:]+$/;
const WHOLE_ITEM = /^(\d+)(?::(\d+))?(?:-(\d+)(?::(\d+))?)?$/;

export const openCitation = (key: string, fields: Partial<Citation> = {}): Citation => ({
  spelling: null,
  label: null,
  earlier: [],
  numbers: '',
  countsVerses: false,
  chapter: null,
  needsVerse: false,
  isDoubtful: false,
  key,
  ...fields,
});

const hasOneChapter = (spelling: BookSpelling | null) =>
  spelling !== null && chapterCount(spelling.book) === 1;

export const citeBook = (spelling: BookSpelling, isDoubtful: boolean) =>
  openCitation(`${spelling.book}${isDoubtful ? '?' : ' '}`, {
    spelling,
    isDoubtful,
    countsVerses: hasOneChapter(spelling),
    chapter: 1,
  });

export function addDigit(citation: Citation, digit: string): Citation | null {
  const { numbers, key } = citation;
  const room = TAKES_DIGIT.exec(numbers);
  if (!room || (digit === '0' && !room[2])) return null;
  return { ...citation, numbers: numbers + digit, key: key + digit };
}

/** The last item, or null while it is unfinished. */
export function lastPlace(citation: Citation): Place | null {
  const match = WHOLE_ITEM.exec(citation.numbers);
  if (!match) return null;
  const [from, fromVerse, to, toVerse] = match.slice(1).map((digits) => Number(digits) || null);
  if (citation.needsVerse && fromVerse === null) return null;
  const book = citation.spelling?.book ?? null;
  const startsAtVerse = fromVerse === null && citation.countsVerses;
  const chapter = startsAtVerse ? citation.chapter : from;
  const verseStart = startsAtVerse ? from : fromVerse;
  if (toVerse !== null) {
    return { book, chapter, verseStart: verseStart ?? 1, chapterEnd: to, verseEnd: toVerse };
  }
  return verseStart === null
    ? { book, chapter, verseStart, chapterEnd: to, verseEnd: null }
    : { book, chapter, verseStart, chapterEnd: null, verseEnd: to };
}

function endsInChapter({ spelling, earlier, numbers, countsVerses }: Citation) {
  const followsName = spelling !== null && earlier.length === 0;
  return (followsName || !countsVerses) && /^\d+$/.test(numbers);
}

/** Carries a citation over a joint, and weighs the item that this ends, if any. */
export function addJoint(
  citation: Citation,
  { mark, needsChapter, needsVerse = false, isDoubtful = false }: Joint
): { citation: Citation; weight: number } | null {
  if (needsChapter && !endsInChapter(citation)) return null;
  if (isDoubtful && citation.earlier.length > 0) return null;
  const joined = {
    ...citation,
    isDoubtful: citation.isDoubtful || isDoubtful,
    key: citation.key + mark + (needsVerse || isDoubtful ? '?' : ''),
  };
  if (mark === ':' || mark === '-') {
    const fits = (mark === ':' ? TAKES_COLON : TAKES_DASH).test(citation.numbers);
    return fits ? { citation: { ...joined, numbers: citation.numbers + mark }, weight: 1 } : null;
  }
  const place = lastPlace(citation);
  if (!place || citation.earlier.length + 1 >= MAX_ITEMS) return null;
  const staysInChapter = mark === ',' || hasOneChapter(citation.spelling) || place.chapter === null;
  return {
    citation: {
      ...joined,
      earlier: [...citation.earlier, place],
      numbers: '',
      countsVerses: staysInChapter && place.verseStart !== null,
      chapter: place.chapterEnd ?? place.chapter,
      needsVerse,
    },
    weight: weighPlace(place, citation),
  };
}

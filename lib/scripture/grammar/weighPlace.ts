import { clamp } from '@/lib/clamp';
import { mayExist, type Place } from '../place';
import type { Label } from './labels';

const AFTER_LABEL = { count: /^\d+$/, time: /^(\d+|(1[0-2]|\d):[1-5][05])$/ };
const NINETY_OR_MORE = /9\d|\d{3}/;

/** How often each kind of item is written, where a single verse weighs 1. */
const WEIGHT = {
  /** High enough that clear ink is never mended into a passage that exists. */
  outsideCanon: 0.05,
  /** A number that only Psalms comes near is a misreading far more often than a slip. */
  farOutside: 0.005,
  chapter: 0.3,
  furtherChapter: 0.15,
  /** "Jan 9:52". */
  oddLabel: 0.005,
};
/** A range twice as long as this is written half as often, and so on up to a point. */
const USUAL_SPAN = { chapters: 2, verses: 8 };
const MOST_STRETCH = 8;

interface Listing {
  earlier: readonly Place[];
  label: Label | null;
  numbers: string;
}

/** How likely people are to write this as a citation's last item. */
export function weighPlace(place: Place, { earlier, label, numbers }: Listing): number {
  if (label && !AFTER_LABEL[label].test(numbers)) return WEIGHT.oddLabel;
  const { chapter, verseStart, chapterEnd, verseEnd } = place;
  const chapters = (chapterEnd ?? 0) - (chapter ?? 0);
  const verses = (verseEnd ?? 0) - (verseStart ?? 0);
  let weight = verseStart === null ? WEIGHT.chapter : 1;
  if (chapterEnd !== null || (verseStart === null && earlier.length > 0)) {
    weight *= WEIGHT.furtherChapter;
  }
  const stretch = chapterEnd === null ? verses / USUAL_SPAN.verses : chapters / USUAL_SPAN.chapters;
  const endsAtStart = stretch === 0 && numbers.includes('-');
  if (place.book !== 'PSA' && NINETY_OR_MORE.test(numbers)) return weight * WEIGHT.farOutside;
  if (endsAtStart || !mayExist(place)) return weight * WEIGHT.outsideCanon;
  return weight / clamp(stretch, 1, MOST_STRETCH);
}

import type { BookCode, Passage } from '@/contract/passage';
import { isInCanon } from './canon';
import { tidyPassage } from './passage';

/** What a reference says by itself: "v. 12" leaves out its book and chapter. */
export interface Place extends Omit<Passage, 'book' | 'chapter'> {
  book: BookCode | null;
  chapter: number | null;
}

/** The passage that a place names, unless it needs another to complete it. */
export function passageAt({ book, chapter, ...rest }: Place): Passage | null {
  return book === null || chapter === null ? null : tidyPassage({ book, chapter, ...rest });
}

/** What a place may mean below a passage: two things when that passage spans chapters. */
export function passagesUnder(place: Place, above: Passage): Passage[] {
  const chapters = new Set([above.chapter, above.chapterEnd ?? above.chapter]);
  return (place.chapter === null ? [...chapters] : [place.chapter]).map((chapter) =>
    tidyPassage({ ...place, book: place.book ?? above.book, chapter })
  );
}

/** False only when the place is known to lie outside the canon. */
export function mayExist(place: Place): boolean {
  const passage = passageAt(place);
  if (passage) return isInCanon(passage);
  return place.chapterEnd !== null || (place.verseEnd ?? Infinity) >= (place.verseStart ?? 0);
}

export interface PlaceReading {
  place: Place;
  confidence: number;
}

/** Adds up the readings of each place, and puts the likeliest first. */
export function poolReadings(readings: readonly PlaceReading[]): PlaceReading[] {
  const pooled = new Map<string, PlaceReading>();
  for (const { place, confidence } of readings) {
    const key = [
      place.book,
      place.chapter,
      place.verseStart,
      place.chapterEnd,
      place.verseEnd,
    ].join();
    pooled.set(key, {
      place,
      confidence: Math.min(1, confidence + (pooled.get(key)?.confidence ?? 0)),
    });
  }
  return [...pooled.values()].sort((a, b) => b.confidence - a.confidence);
}

export const scaleReadings = (readings: readonly PlaceReading[], factor: number): PlaceReading[] =>
  readings.map(({ place, confidence }) => ({ place, confidence: confidence * factor }));

import type { Box } from '@/contract/bodies';
import { joinBoxes } from '@/lib/ink/box';

/** Words further apart than this many of their heights are not one phrase. */
const PHRASE_GAP = 8;

function inOnePhrase(a: Box, b: Box) {
  const both = joinBoxes(a, b);
  return both.h < a.h + b.h && both.w - a.w - b.w < PHRASE_GAP * both.h;
}

/**
 * Where a page comes closest to having all the typed words together. Takes the places of each
 * word, from the top of the page, and there must be at least one of each.
 */
export function bestPhrase(placesOfWords: readonly Box[][]): Box {
  const [rarest, ...others] = [...placesOfWords].sort((a, b) => a.length - b.length);
  const phraseAround = (anchor: Box) => {
    const byDistance = (a: Box, b: Box) => Math.abs(a.x - anchor.x) - Math.abs(b.x - anchor.x);
    const nearest = (places: Box[]) =>
      places.filter((place) => inOnePhrase(anchor, place)).sort(byDistance)[0] ?? [];
    return [anchor, ...others.flatMap(nearest)];
  };
  return rarest
    .map(phraseAround)
    .reduce((best, phrase) => (phrase.length > best.length ? phrase : best))
    .reduce(joinBoxes);
}

/** Points on screen to a page unit, at which ordinary handwriting is easy to read. */
const SCALE = 0.55;
/** Few people write closer than this to a page's edge. */
const MARGIN = 48;
/** The share of a strip's spare width that goes to the words before the mark. */
const LEAD = 0.75;

/** The part of a page to show around `mark` in a strip, from its line's start if that fits. */
export function excerptAround(mark: Box, width: number, height: number): Box {
  const scale = Math.min(SCALE, width / (mark.w + MARGIN), height / (mark.h + MARGIN));
  const w = width / scale;
  const h = height / scale;
  const lineStart = Math.min(MARGIN, mark.x - MARGIN / 2);
  const x =
    mark.x + mark.w + MARGIN / 2 <= lineStart + w ? lineStart : mark.x - LEAD * (w - mark.w);
  return { x, y: mark.y + (mark.h - h) / 2, w, h };
}

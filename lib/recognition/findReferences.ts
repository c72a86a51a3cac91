import type { Candidate, Passage } from '@/contract/passage';
import { hasOwnVerses } from '@/lib/scripture/context/bareVerse';
import { type Anchor, anchorAt, anchoredBy, inDoubt, lastBy, type Spot } from './anchors';
import { detect } from './detection';
import { mentionsByLine, shareInk } from './pageMentions';
import type { DetectedReference, InkMention, LineReading } from './reading';

/** Ink whose meaning the writer has decided. */
export interface SettledInk {
  strokeIds: readonly string[];
  /** Null when it was dismissed as no reference. */
  passage: Passage | null;
}

export interface PageReferences {
  /** In reading order, without any that share a stroke with settled ink. */
  references: DetectedReference[];
  /** What the last passage so far may be: the next page's `above`. */
  last: readonly Candidate[];
}

function spotOf(lines: readonly LineReading[], at: number, strokeIds: readonly string[]): Spot {
  const line = lines[at];
  const along = line.strokeIds.findIndex((id) => strokeIds.includes(id)) / line.strokeIds.length;
  return { order: at + along, lineBox: line.box };
}

function settledAnchors(lines: readonly LineReading[], settled: readonly SettledInk[]): Anchor[] {
  return settled.flatMap((ink) => {
    const at = lines.findLastIndex((line) => shareInk(ink, line));
    if (!ink.passage || at < 0) return [];
    return { ...spotOf(lines, at, ink.strokeIds), candidates: [{ ...ink.passage, confidence: 1 }] };
  });
}

/** How much a mention leaves out: nothing, its book ("ch. 4:2"), or its chapter too ("v. 12"). */
function omissions({ readings: [{ place }] }: InkMention) {
  return [place.book, place.chapter].filter((part) => part === null).length;
}

function followsHymn(lines: readonly LineReading[], at: number) {
  const upper = lines[at - 1];
  return upper?.mentions.length === 0 && hasOwnVerses(upper.text.toLowerCase());
}

/** The references on a page. `above` is the `last` of the page before, or empty on the first. */
export function findReferences(
  lines: readonly LineReading[],
  above: readonly Candidate[] = [],
  settled: readonly SettledInk[] = []
): PageReferences {
  const open = mentionsByLine(lines).flatMap((mentions, at) =>
    mentions
      .filter((mention) => !settled.some((ink) => shareInk(ink, mention)))
      .map((mention) => ({ mention, spot: spotOf(lines, at, mention.strokeIds) }))
  );
  // Whole references come first, as a margin note may precede its passage in reading order.
  open.sort((a, b) => omissions(a.mention) - omissions(b.mention));

  const anchors = settledAnchors(lines, settled);
  const passageOver = (spot: Spot) => {
    const candidates = anchorAt(spot, anchors) ?? above;
    return followsHymn(lines, Math.floor(spot.order)) ? inDoubt(candidates) : candidates;
  };
  const found = open.flatMap(({ mention, spot }) => {
    const reference = detect(mention, omissions(mention) === 0 ? [] : passageOver(spot));
    if (!reference) return [];
    const namesChapter = mention.readings[0].place.chapter !== null;
    if (namesChapter) anchors.push({ ...spot, candidates: anchoredBy(reference) });
    return { reference, order: spot.order };
  });
  return {
    references: found.sort((a, b) => a.order - b.order).map(({ reference }) => reference),
    last: lastBy(anchors, ({ order }) => order)?.candidates ?? above,
  };
}

import type { Box } from '@/contract/bodies';
import type { Candidate } from '@/contract/passage';
import { DOUBTFUL } from '@/lib/scripture/context/verdict';
import type { DetectedReference } from './reading';

/** Where some ink stands on its page. */
export interface Spot {
  /** Grows in reading order. */
  order: number;
  lineBox: Box;
}

/** A passage that a bare verse may belong to. */
export interface Anchor extends Spot {
  candidates: readonly Candidate[];
}

export const inDoubt = (candidates: readonly Candidate[]) =>
  candidates.map((one) => ({ ...one, confidence: Math.min(one.confidence, DOUBTFUL) }));

/** What a reference passes on to the verses under it. */
export const anchoredBy = ({ status, passage, candidates }: DetectedReference): Candidate[] =>
  status === 'confirmed' ? [{ ...passage, confidence: 1 }] : inDoubt(candidates);

const middleOf = ({ lineBox }: Spot) => lineBox.y + lineBox.h / 2;

const shareColumn = ({ lineBox: a }: Spot, { lineBox: b }: Spot) =>
  a.x < b.x + b.w && b.x < a.x + a.w;

/** The anchor with the highest rank, and the later in reading order of two that tie. */
export const lastBy = (anchors: readonly Anchor[], rank: (anchor: Anchor) => number) =>
  [...anchors].sort((a, b) => rank(a) - rank(b) || a.order - b.order).pop();

/**
 * What a bare verse belongs to on its page. A margin note or the top of a second column follows
 * one passage in reading order and lies under another, and then both are offered.
 */
export function anchorAt(spot: Spot, anchors: readonly Anchor[]): readonly Candidate[] | undefined {
  const higher = anchors.filter((anchor) =>
    anchor.lineBox === spot.lineBox
      ? anchor.order < spot.order
      : middleOf(anchor) < spot.lineBox.y + spot.lineBox.h
  );
  const nearest = lastBy(higher, middleOf);
  const previous = lastBy(
    anchors.filter(({ order }) => order < spot.order),
    ({ order }) => order
  );
  if (!previous || !nearest) return (previous ?? nearest)?.candidates;
  const isClear =
    previous === nearest || (higher.includes(previous) && shareColumn(previous, spot));
  return isClear ? previous.candidates : inDoubt([...nearest.candidates, ...previous.candidates]);
}

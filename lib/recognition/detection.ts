import type { Candidate } from '@/contract/passage';
import { isInCanon } from '@/lib/scripture/canon';
import { nearMisses } from '@/lib/scripture/nearMisses';
import { samePassage, tidyPassage } from '@/lib/scripture/passage';
import { type PlaceReading, passageAt, passagesUnder } from '@/lib/scripture/place';
import type { DetectedReference, InkMention } from './reading';

const CONFIRMED_FROM = 0.8;
const SHOWN_FROM = 0.5;
const MAX_CANDIDATES = 3;

/** The passages that some readings name, best first. `above` is what "v. 12" is a verse of. */
export function resolveReadings(readings: readonly PlaceReading[], above: readonly Candidate[]) {
  return readings
    .flatMap(({ place, confidence }): Candidate[] => {
      const whole = passageAt(place);
      if (whole) return [{ ...whole, confidence }];
      return above.flatMap((anchor) =>
        passagesUnder(place, anchor).map((passage, _, all) => ({
          ...passage,
          confidence: (confidence * anchor.confidence) / all.length,
        }))
      );
    })
    .sort((a, b) => b.confidence - a.confidence);
}

/** A slip of the writer's is a better guess than a reading of the ink less likely than this. */
const SLIP_CONFIDENCE = 0.02;

/** The best few passages that exist, with what the writer may have meant by one that does not. */
export function chooseCandidates(readings: readonly Candidate[]): Candidate[] {
  const [best] = readings;
  const slips = best && !isInCanon(best) ? nearMisses(best) : [];
  return [
    ...readings.filter(isInCanon),
    ...slips.map((passage) => ({ ...passage, confidence: SLIP_CONFIDENCE })),
  ]
    .sort((a, b) => b.confidence - a.confidence)
    .filter((one, at, all) => all.findIndex((other) => samePassage(one, other)) === at)
    .slice(0, MAX_CANDIDATES);
}

export const isLikelyReference = ({ readings }: InkMention) =>
  readings.reduce((sum, { confidence }) => sum + confidence, 0) >= SHOWN_FROM;

/** The chip for a mention, or null for a bare verse with no passage above it. */
export function detect(mention: InkMention, above: readonly Candidate[]): DetectedReference | null {
  const { rawText, strokeIds, box } = mention;
  const readings = resolveReadings(mention.readings, above);
  const [best] = readings;
  if (!best) return null;
  return {
    passage: tidyPassage(best),
    status: best.confidence >= CONFIRMED_FROM && isInCanon(best) ? 'confirmed' : 'ambiguous',
    confidence: best.confidence,
    candidates: chooseCandidates(readings),
    rawText,
    strokeIds,
    box,
  };
}

import type { Candidate } from '@/contract/passage';
import type { Stroke } from '@/lib/ink/stroke';
import { chooseCandidates } from '@/lib/recognition/detection';
import { findReferences } from '@/lib/recognition/findReferences';
import { mentionsByLine, shareInk } from '@/lib/recognition/pageMentions';
import type { DetectedReference, LineReading } from '@/lib/recognition/reading';
import { isInCanon } from '@/lib/scripture/canon';
import { samePassage, tidyPassage } from '@/lib/scripture/passage';
import { passageAt } from '@/lib/scripture/place';
import { clusterInk } from './clusters';
import type { PageReference } from './reference';
import { grantClaims, standingVerdicts, type Verdict } from './verdicts';

type StrokeFacts = Pick<Stroke, 'id' | 'box' | 'createdAt'>;
type Ink = ReadonlyMap<string, StrokeFacts>;

export interface PageEvidence {
  strokes: readonly StrokeFacts[];
  lines: readonly LineReading[];
  verdicts: readonly Verdict[];
  /** The last passage on the pages above, which a bare "v. 12" belongs to. */
  above: readonly Candidate[];
}

export interface PageChoice {
  /** In reading order. Dismissed ink has none. */
  references: PageReference[];
  /** Null when the page reads the same under any passage. */
  above: readonly Candidate[] | null;
  /** The next page's `above`, or null when this page leaves it as it was. */
  below: readonly Candidate[] | null;
}

/**
 * Whether ink added since a verdict makes another reference of it: "3:1" plainly became "3:16", or
 * part of it was erased and written anew.
 */
function outgrows(reading: DetectedReference, verdict: Verdict, ink: Ink): boolean {
  if (!shareInk(reading, verdict)) return false;
  const wasAdded = (id: string) =>
    !verdict.strokeIds.includes(id) && (ink.get(id)?.createdAt ?? '') > verdict.createdAt;
  const isPartlyErased = verdict.strokeIds.some((id) => !ink.has(id));
  return (
    (reading.status === 'confirmed' || isPartlyErased) &&
    reading.rawText !== verdict.rawText &&
    !samePassage(reading.passage, verdict) &&
    reading.strokeIds.some(wasAdded)
  );
}

function fromVerdict(verdict: Verdict, ink: Ink): PageReference[] {
  const { status, source, confidence, candidates, rawText, strokeIds } = verdict;
  if (status === 'dismissed') return [];
  const passage = tidyPassage(verdict);
  const [box] = clusterInk(strokeIds.flatMap((id) => ink.get(id) ?? []));
  const facts = { id: strokeIds[0], source, confidence, candidates, rawText, strokeIds };
  return [{ ...facts, passage, box, status: isInCanon(passage) ? status : 'ambiguous' }];
}

/** A reading that has outgrown a verdict is amber, and offers both passages. */
function fromReading(reading: DetectedReference, outgrown: readonly Verdict[]): PageReference {
  const id = reading.strokeIds[0];
  const verdict = outgrown.find((one) => shareInk(one, reading));
  if (!verdict) return { ...reading, id, source: 'device' };
  const earlier = { ...tidyPassage(verdict), confidence: reading.confidence };
  const offered = [...reading.candidates, ...(verdict.status === 'dismissed' ? [] : [earlier])];
  const candidates = chooseCandidates(offered);
  return { ...reading, id, candidates, status: 'ambiguous', source: verdict.source };
}

function inReadingOrder(references: PageReference[], lines: readonly LineReading[]) {
  const strokeOrder = lines.flatMap(({ strokeIds }) => strokeIds);
  function placeOf({ id, box }: PageReference) {
    if (strokeOrder.includes(id)) return strokeOrder.indexOf(id);
    // A linked drawing is in no line.
    const next = lines.find((line) => line.box.y >= box.y);
    return next ? strokeOrder.indexOf(next.strokeIds[0]) - 0.5 : strokeOrder.length;
  }
  return references
    .map((reference) => ({ reference, place: placeOf(reference) }))
    .sort((a, b) => a.place - b.place || a.reference.box.y - b.reference.box.y)
    .map(({ reference }) => reference);
}

const leansOnAbove = (lines: readonly LineReading[]) =>
  mentionsByLine(lines)
    .flat()
    .some(({ readings }) => readings.some(({ place }) => passageAt(place) === null));

/** A page's references: its standing verdicts, then the readings of ink that they leave free. */
export function chooseReferences({ strokes, lines, verdicts, above }: PageEvidence): PageChoice {
  const ink: Ink = new Map(strokes.map((stroke) => [stroke.id, stroke]));
  const standing = standingVerdicts(verdicts, ink);
  const unruled = standing.length > 0 ? findReferences(lines, above).references : [];
  const stale = verdicts.filter((verdict) => unruled.some((one) => outgrows(one, verdict, ink)));
  const outgrown = standing.filter(({ id }) => stale.some((verdict) => verdict.id === id));
  const kept = standing.filter((verdict) => !outgrown.includes(verdict));

  const settled = kept.map((verdict) => ({
    strokeIds: verdict.strokeIds,
    passage: verdict.status === 'dismissed' ? null : tidyPassage(verdict),
  }));
  const { references: readings, last } = findReferences(lines, above, settled);
  const intact = readings.filter(({ strokeIds }) => strokeIds.every((id) => ink.has(id)));
  const references = [
    ...kept.flatMap((verdict) => fromVerdict(verdict, ink)),
    ...grantClaims(intact).map((reading) => fromReading(reading, outgrown)),
  ];
  return {
    references: inReadingOrder(references, lines),
    above: leansOnAbove(lines) ? above : null,
    below: last === above ? null : last,
  };
}

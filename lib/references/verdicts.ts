import type { Body } from '@/contract/bodies';
import type { Passage } from '@/contract/passage';
import { stampAfter } from '@/lib/merge/edit';
import { shareInk } from '@/lib/recognition/pageMentions';
import { tidyPassage } from '@/lib/scripture/passage';
import type { PageReference } from './reference';

/** A correction, a dismissal or an AI result. */
export interface Verdict extends Body<'reference'> {
  id: string;
}

export type NewVerdict = Omit<Verdict, 'id' | 'createdAt'>;

/** Some strokes, and what the recogniser made of them. */
export type ReadInk = Pick<PageReference, 'strokeIds' | 'box' | 'rawText' | 'candidates'>;

/** The AI confirms; the writer corrects or dismisses. */
export function verdictOn(ink: ReadInk, passage: Passage, status: Verdict['status']): NewVerdict {
  const { strokeIds, box: bbox, rawText, candidates } = ink;
  const source = status === 'confirmed' ? 'ai' : 'user';
  const ruling = { ...tidyPassage(passage), status, confidence: 1 };
  return { ...ruling, source, strokeIds, bbox, rawText, candidates };
}

function byRank(a: Verdict, b: Verdict): number {
  if (a.source !== b.source) return a.source === 'user' ? -1 : 1;
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** Gives each stroke to the first claim on it. A claim that loses any of its strokes is dropped. */
export function grantClaims<Claim extends { strokeIds: string[] }>(claims: readonly Claim[]) {
  const taken = new Set<string>();
  return claims.filter(({ strokeIds }) => {
    if (strokeIds.length === 0 || strokeIds.some((id) => taken.has(id))) return false;
    for (const id of strokeIds) taken.add(id);
    return true;
  });
}

/**
 * The verdicts in force, each with only its visible strokes. The writer's outrank the AI's and
 * newer outrank older, so every tablet that holds the same records chooses alike.
 */
export function standingVerdicts(
  verdicts: readonly Verdict[],
  visible: Pick<ReadonlySet<string>, 'has'>
): Verdict[] {
  return grantClaims(
    verdicts
      .map((one) => ({ ...one, strokeIds: one.strokeIds.filter((id) => visible.has(id)) }))
      .sort(byRank)
  );
}

/**
 * Dates a verdict so that it replaces those on the same ink, whatever the clock says. Returns null
 * for an AI result on ink that the writer has ruled on.
 */
export function dateVerdict(
  verdict: NewVerdict,
  others: readonly Verdict[],
  now: number
): Body<'reference'> | null {
  const rivals = others.filter((other) => shareInk(other, verdict));
  if (verdict.source === 'ai' && rivals.some(({ source }) => source === 'user')) return null;
  const stamps = rivals.map(({ createdAt }) => createdAt).sort();
  return { ...verdict, createdAt: stampAfter(stamps.pop(), now) };
}

import { distance } from 'fastest-levenshtein';

/** Best readings of words that the recogniser is sure or unsure of, then its other readings of each. */
export const SURE = 0;
export const UNSURE = 1;
export const LONG_SHOT = 2;
export const RUNNER_UP = 3;
const DOUBTS = [SURE, UNSURE, LONG_SHOT, RUNNER_UP] as const;
export type Doubt = (typeof DOUBTS)[number];

/** This and the next were fitted together, on held-out writers. */
export const SURE_FROM = 0.8;
/** A reading may have one slip for every so many letters typed. */
const LETTERS_PER_SLIP = { [SURE]: 7, [LONG_SHOT]: 7, [UNSURE]: 3.3, [RUNNER_UP]: 3.3 };
const MAX_SLIPS = 4;

/** None in a number, since a slip makes it another number. */
const slipsAllowed = (typed: string, doubt: Doubt) =>
  /\d/.test(typed) ? 0 : Math.min(MAX_SLIPS, Math.floor(typed.length / LETTERS_PER_SLIP[doubt]));

export const mostSlips = (typed: string) => slipsAllowed(typed, UNSURE);

/** Each of the terms that `typed` may have been read as, with each doubt under which it may. */
export function misreadings(typed: string, terms: readonly string[]): [string, Doubt][] {
  const allowed = DOUBTS.map((doubt) => slipsAllowed(typed, doubt));
  const found: [string, Doubt][] = [];
  for (const term of terms) {
    const slips = distance(typed, term);
    for (const doubt of DOUBTS) if (slips <= allowed[doubt]) found.push([term, doubt]);
  }
  return found;
}

/** A bit for each character in a term. One slip sets at most one bit, and clears at most one. */
export function lettersOf(term: string): number {
  let letters = 0;
  for (let at = 0; at < term.length; at++) letters |= 1 << (term.charCodeAt(at) % 31);
  return letters;
}

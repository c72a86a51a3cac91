import { distance } from 'fastest-levenshtein';

/** The recogniser's best reading of a word is sure or unsure, and its others are runners-up. */
export const SURE = 0;
export const UNSURE = 1;
export const RUNNER_UP = 2;
const DOUBTS = [SURE, UNSURE, RUNNER_UP] as const;
export type Doubt = (typeof DOUBTS)[number];

/** The lengths of a typed word from which a reading may be one, two and three letters off. */
const SLIP_FROM: Record<Doubt, number[]> = {
  [SURE]: [5, 8, 11],
  [UNSURE]: [4, 7, 9],
  [RUNNER_UP]: [5, 8, 11],
};

const slipsAllowed = (typed: string, doubt: Doubt) =>
  /\d/.test(typed) ? 0 : SLIP_FROM[doubt].filter((length) => typed.length >= length).length;

export const mostSlips = (typed: string) => slipsAllowed(typed, UNSURE);

/** The doubts under which ink that was read as `term` may say `typed`. */
export function excuses(typed: string, term: string): Doubt[] {
  const slips = distance(typed, term);
  return DOUBTS.filter((doubt) => slips <= slipsAllowed(typed, doubt));
}

/** A bit for each character in a term. One slip sets at most one bit, and clears at most one. */
export function lettersOf(term: string): number {
  let letters = 0;
  for (let at = 0; at < term.length; at++) letters |= 1 << (term.charCodeAt(at) % 31);
  return letters;
}

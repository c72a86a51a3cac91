import type { Move } from './beam';
import { spellOn, WORD_START } from './spelling';
import { WORD_EDGE } from './spellingFormat';

type Kind = 'space' | 'letter' | 'digit' | 'mark';

export interface ProseState {
  last: Kind;
  /** The letters of the word so far, as the spelling table knows them. */
  context: number;
}

export const PROSE_START: ProseState = { last: 'space', context: WORD_START };

/** The network has learned some spelling of its own, so the table only gets part of a say. */
const SPELLING_SAY = 0.4;
/** People misspell, so no letter is rarer than this anywhere. */
const SLIP_CHANCE = 1e-6;
/** Offsets the cost of each letter, which would otherwise favour dropping letters. */
const LETTER_BONUS = 3;
const RARE_MARK_WEIGHT = 0.3;
const COMMON_MARKS = '.,:-\'"()';

/** The weight of each kind of character after each kind. */
const FOLLOWING: Record<Kind, Record<Kind, number>> = {
  space: { space: 1, letter: 1, digit: 0.1, mark: 0.15 },
  letter: { space: 1.5, letter: 1, digit: 0.01, mark: 0.4 },
  digit: { space: 1, letter: 0.05, digit: 0.5, mark: 0.4 },
  mark: { space: 1, letter: 0.4, digit: 0.3, mark: 0.15 },
};

const sayOf = (chance: number) => Math.max(chance, SLIP_CHANCE) ** SPELLING_SAY;

export function kindOf(char: string): Kind {
  if (char >= 'a' && char <= 'z') return 'letter';
  if (char >= '0' && char <= '9') return 'digit';
  return char === ' ' ? 'space' : 'mark';
}

/** Weighs the next character of ordinary writing. */
export function proseMove({ last, context }: ProseState, char: string): Move<ProseState> {
  const kind = kindOf(char);
  let weight = FOLLOWING[last][kind];
  if (kind === 'letter') {
    const spelled = spellOn(context, char);
    weight *= LETTER_BONUS * sayOf(spelled.chance);
    return { state: { last: kind, context: spelled.context }, weight };
  }
  if (last === 'letter') weight *= sayOf(spellOn(context, WORD_EDGE).chance);
  if (kind === 'mark' && !COMMON_MARKS.includes(char)) weight *= RARE_MARK_WEIGHT;
  return { state: { last: kind, context: WORD_START }, weight };
}

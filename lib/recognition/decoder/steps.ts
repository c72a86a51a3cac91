import type { Pace } from '@/lib/pace';
import { ALPHABET, BLANK, CLASS_OF } from '../alphabet';

/** A character that the network may have seen. Capitals count with their small letters. */
export interface Guess {
  /** The class of its lower-case form. */
  symbol: number;
  /** In the likelier case. */
  char: string;
  chance: number;
}

/** What the network saw at one step along a line. */
export interface Step {
  at: number;
  blank: number;
  guesses: Guess[];
}

/** The network is surer than it is right on a new hand, so its probabilities are flattened. */
const SOFTENING = 1;
const FAINTEST = 1e-4;
const MAX_GUESSES = 10;
const STEPS_PER_SLICE = 32;

const SYMBOL_OF = ALPHABET.map((char, index) => CLASS_OF.get(char.toLowerCase()) ?? index);

function readStep(scores: Float32Array, at: number): Step {
  const first = at * ALPHABET.length;
  const blank = scores[first + BLANK];
  const guesses: Guess[] = [];
  if (blank > 1 - FAINTEST) return { at, blank: 1, guesses };
  for (let index = BLANK + 1; index < ALPHABET.length; index++) {
    const chance = scores[first + index];
    if (chance < FAINTEST) continue;
    const symbol = SYMBOL_OF[index];
    const small = symbol === index ? undefined : guesses.find((guess) => guess.symbol === symbol);
    if (!small) {
      guesses.push({ symbol, char: ALPHABET[index], chance });
      continue;
    }
    if (chance > small.chance) small.char = ALPHABET[index];
    small.chance += chance;
  }
  for (const guess of guesses) guess.chance **= SOFTENING;
  guesses.sort((a, b) => b.chance - a.chance);
  return {
    at,
    blank: Math.max(blank, FAINTEST) ** SOFTENING,
    guesses: guesses.slice(0, MAX_GUESSES),
  };
}

/** A step with only its likeliest outcome. A blank stays possible, so that a search never dies out. */
export const settle = ({ at, blank, guesses: [best] }: Step): Step =>
  best?.chance > blank
    ? { at, blank: Number.EPSILON, guesses: [best] }
    : { at, blank: 1, guesses: [] };

/** The steps of a line's scores. A run of blank steps says no more than one does. */
export async function readSteps(scores: Float32Array, pace: Pace): Promise<Step[]> {
  const steps: Step[] = [];
  for (let at = 0; at * ALPHABET.length < scores.length; at++) {
    if (at % STEPS_PER_SLICE === 0) await pace();
    const step = readStep(scores, at);
    if (step.guesses.length > 0 || steps.at(-1)?.guesses.length) steps.push(step);
  }
  return steps;
}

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

/** Any letter at all: the network sometimes rules out the one that was written. */
export const UNSEEN_LETTER: Guess = { symbol: ALPHABET.length, char: '\ufffd', chance: 0.002 };

/** The network is too sure of digits in a new hand, so a digit's rivals are raised to this power. */
const DIGIT_SOFTENING = 0.9;
const FAINTEST = 1e-4;
const MAX_GUESSES = 10;
const STEPS_PER_SLICE = 32;

const SYMBOL_OF = ALPHABET.map((char, index) => CLASS_OF.get(char.toLowerCase()) ?? index);

const likeliestFirst = (a: Guess, b: Guess) => b.chance - a.chance;

export const isDigit = ({ char }: Guess) => char >= '0' && char <= '9';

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
  guesses.sort(likeliestFirst);
  if (guesses[0]?.chance > blank && isDigit(guesses[0])) {
    for (const guess of guesses.filter(isDigit)) guess.chance **= DIGIT_SOFTENING;
    guesses.sort(likeliestFirst);
  }
  return { at, blank: Math.max(blank, FAINTEST), guesses: guesses.slice(0, MAX_GUESSES) };
}

/** A step at which the network may have missed a letter or mistaken it. */
export const loosen = ({ at, blank, guesses }: Step): Step => ({
  at,
  blank,
  guesses: [...guesses, UNSEEN_LETTER].sort(likeliestFirst),
});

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
    if (step.guesses.length > 0 || steps.at(-1)?.guesses.length !== 0) steps.push(step);
  }
  return steps;
}

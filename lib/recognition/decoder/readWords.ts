import { boxOfStrokes } from '@/lib/ink/stroke';
import type { Pace } from '@/lib/pace';
import type { WordReading } from '../reading';
import { type Language, searchBeam } from './beam';
import { cutBetween, type PlacedStroke } from './lineInk';
import { PROSE_START, type ProseState, proseMove } from './prose';
import { isKnownWord } from './spelling';
import type { Step } from './steps';
import type { Transcript } from './transcript';

const BEAM_WIDTH = 16;
const UNKNOWN_WORD_WEIGHT = 0.05;
/** A line is read in pieces, cut where the network is this sure of a space. */
const SURE_SPACE = 0.95;
const MAX_ALTERNATIVES = 5;
const FAINTEST_ALTERNATIVE = 0.002;

/** Prose in which no two spellings merge, so that the runners-up survive. */
const spellings: Language<{ text: string; prose: ProseState }> = {
  start: { text: '', prose: PROSE_START },
  keyOf: ({ text }) => text,
  moves(state, char) {
    if (char === ' ' && state.prose.last === 'space') return [{ state, weight: 1, instead: '' }];
    const { state: prose, weight } = proseMove(state.prose, char);
    const endsWord = state.prose.last === 'letter' && prose.last !== 'letter';
    const isUnknown = endsWord && !isKnownWord(state.text.replace(/^.*[^a-z]/, ''));
    return [
      {
        state: { text: state.text + char, prose },
        weight: isUnknown ? weight * UNKNOWN_WORD_WEIGHT : weight,
      },
    ];
  },
};

function cutAtSpaces(steps: readonly Step[]): Step[][] {
  const pieces: Step[][] = [[]];
  for (const step of steps) {
    const [best] = step.guesses;
    if (best?.char === ' ' && best.chance > SURE_SPACE) pieces.push([]);
    else pieces[pieces.length - 1].push(step);
  }
  return pieces.filter((piece) => piece.length > 0);
}

const wordsOf = ({ text, steps, share }: Transcript) =>
  [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    first: steps[index],
    last: steps[index + word.length - 1],
    share,
  }));

/** The best transcript's words, each with what the other transcripts have in its place. */
function compareWords(transcripts: Transcript[]) {
  const all = transcripts.filter(({ share }) => share >= FAINTEST_ALTERNATIVE).map(wordsOf);
  return (all[0] ?? []).map(({ text, first, last }) => {
    const rivals = all.flat().filter((word) => word.first <= last && word.last >= first);
    const agreeing = rivals.filter((word) => word.text === text);
    return {
      text,
      first,
      last,
      alternatives: [...new Set(rivals.map((word) => word.text))].slice(1, 1 + MAX_ALTERNATIVES),
      confidence: agreeing.reduce((sum, { share }) => sum + share, 0),
    };
  });
}

/** Reads a line as prose. Every stroke goes to one word, in order. */
export async function readWords(
  steps: readonly Step[],
  strokes: readonly PlacedStroke[],
  pace: Pace
): Promise<WordReading[]> {
  const words: ReturnType<typeof compareWords> = [];
  for (const piece of cutAtSpaces(steps)) {
    words.push(...compareWords(await searchBeam(piece, spellings, BEAM_WIDTH, pace)));
  }
  let taken = 0;
  return words.map(({ text, alternatives, confidence, last }, index) => {
    const own = strokes.slice(taken, cutBetween(strokes, last, words[index + 1]?.first));
    taken += own.length;
    // A word joined to its neighbour has no stroke of its own.
    const box = boxOfStrokes(own.length > 0 ? own : [strokes[Math.max(0, taken - 1)]]);
    return { text, alternatives, confidence, strokeCount: own.length, box };
  });
}

import type { Box } from '@/contract/bodies';
import { joinBoxes } from '@/lib/ink/box';
import type { LineReading, WordReading } from '@/lib/recognition/reading';
import { type Doubt, RUNNER_UP, SURE, UNSURE } from './slips';
import { plainText, runsOf } from './text';

const SURE_FROM = 0.7;
/** As a share of the writing's height. */
const NARROW_GAP = 0.5;

/** One way to read a written word. */
export interface InkWord {
  term: string;
  doubt: Doubt;
  box: Box;
}

/** So that a stray mark, as in "gr.ace", does not hide a word. */
const runTogether = (text: string) => runsOf(plainText(text)).join('');

function readingsOf({ text, alternatives, confidence, box }: WordReading): InkWord[] {
  const doubts = new Map<string, Doubt>();
  for (const other of [text, ...alternatives]) doubts.set(runTogether(other), RUNNER_UP);
  for (const term of runsOf(plainText(text))) {
    doubts.set(term, confidence >= SURE_FROM ? SURE : UNSURE);
  }
  return [...doubts].map(([term, doubt]) => ({ term, doubt, box }));
}

/** Two words that nearly touch may be one with a gap in it, as in "for giveness". */
function asOneWord(first: WordReading, second: WordReading): InkWord[] {
  const box = joinBoxes(first.box, second.box);
  if (box.w - first.box.w - second.box.w >= NARROW_GAP * box.h) return [];
  return [{ term: runTogether(first.text + second.text), doubt: RUNNER_UP, box }];
}

/** Everything under which a line can be found. */
export const inkWordsOf = ({ words }: LineReading): InkWord[] =>
  [
    ...words.flatMap(readingsOf),
    ...words.slice(1).flatMap((word, at) => asOneWord(words[at], word)),
  ].filter(({ term }) => term !== '');

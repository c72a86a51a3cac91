import type { Box } from '@/contract/bodies';
import { joinBoxes } from '@/lib/ink/box';
import type { LineReading, WordReading } from '@/lib/recognition/reading';
import { type Doubt, LONG_SHOT, RUNNER_UP, SURE, SURE_FROM, UNSURE } from './slips';
import { plainText, runsOf } from './text';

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

const doubtsAt = (confidence: number): { best: Doubt; others: Doubt } =>
  confidence >= SURE_FROM ? { best: SURE, others: LONG_SHOT } : { best: UNSURE, others: RUNNER_UP };

function readingsOf({ text, alternatives, confidence, box }: WordReading): InkWord[] {
  const { best, others } = doubtsAt(confidence);
  const doubts = new Map<string, Doubt>();
  for (const other of [text, ...alternatives]) doubts.set(runTogether(other), others);
  for (const term of runsOf(plainText(text))) doubts.set(term, best);
  return [...doubts].map(([term, doubt]) => ({ term, doubt, box }));
}

/** Two words that nearly touch may be one with a gap in it, as in "for giveness". */
function asOneWord(first: WordReading, second: WordReading): InkWord[] {
  const box = joinBoxes(first.box, second.box);
  if (box.w - first.box.w - second.box.w >= NARROW_GAP * box.h) return [];
  const doubt = doubtsAt(Math.min(first.confidence, second.confidence)).others;
  return [{ term: runTogether(first.text + second.text), doubt, box }];
}

/** Everything under which a line can be found. */
export const inkWordsOf = ({ words }: LineReading): InkWord[] =>
  [
    ...words.flatMap(readingsOf),
    ...words.slice(1).flatMap((word, at) => asOneWord(words[at], word)),
  ].filter(({ term }) => term !== '');

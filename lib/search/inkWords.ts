import type { Box } from '@/contract/bodies';
import type { LineReading, WordReading } from '@/lib/recognition/reading';
import { type Doubt, RUNNER_UP, SURE, UNSURE } from './slips';
import { plainText, runsOf } from './text';

const SURE_FROM = 0.9;

/** One way to read a written word. */
export interface InkWord {
  term: string;
  doubt: Doubt;
  box: Box;
}

function readingsOf({ text, alternatives, confidence, box }: WordReading): InkWord[] {
  const doubts = new Map<string, Doubt>();
  // Run together, so that a stray mark in "gr.ace" does not hide the word.
  for (const other of [text, ...alternatives]) {
    doubts.set(runsOf(plainText(other)).join(''), RUNNER_UP);
  }
  for (const term of runsOf(plainText(text))) {
    doubts.set(term, confidence >= SURE_FROM ? SURE : UNSURE);
  }
  doubts.delete('');
  return [...doubts].map(([term, doubt]) => ({ term, doubt, box }));
}

/** Everything under which a line can be found. */
export const inkWordsOf = ({ words }: LineReading): InkWord[] => words.flatMap(readingsOf);

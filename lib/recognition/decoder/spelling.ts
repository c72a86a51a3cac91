import bundledTable from '@/assets/model/spelling.json';
import bundledWords from '@/assets/model/words.json';
import {
  COST_SCALE,
  groupOf,
  NUMBER_OFFSET,
  type SpellingTable,
  WORD_EDGE,
} from './spellingFormat';

const table: SpellingTable = bundledTable;
const wordGroups: Partial<Record<string, string>> = bundledWords;
const ROOT = 0;

const numberAt = (column: string, node: number) => column.charCodeAt(node) - NUMBER_OFFSET;

/** How likely a letter, or the word's edge, is to come next, and the context that it leaves. */
export function spellOn(context: number, letter: string): { context: number; chance: number } {
  let cost = 0;
  for (let node = context; ; node = numberAt(table.suffixes, node)) {
    const first = numberAt(table.firstChildren, node);
    const found = table.letters
      .slice(first, numberAt(table.firstChildren, node + 1))
      .indexOf(letter);
    if (found >= 0) {
      cost += numberAt(table.costs, first + found);
      return { context: first + found, chance: Math.exp(-cost / COST_SCALE) };
    }
    if (node === ROOT) return { context: ROOT, chance: 0 };
    cost += numberAt(table.fallbackCosts, node);
  }
}

export const WORD_START = spellOn(ROOT, WORD_EDGE).context;

export const isKnownWord = (word: string) =>
  wordGroups[groupOf(word)]?.includes(WORD_EDGE + word + WORD_EDGE) ?? false;

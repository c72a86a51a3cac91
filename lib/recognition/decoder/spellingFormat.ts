/**
 * A trie of letter sequences in breadth-first order, with one character of each string for each
 * node. Strings load at no cost, where arrays of this size would delay start-up.
 */
export interface SpellingTable {
  /** The sequence's last letter. */
  letters: string;
  /** The cost of that letter after the rest of the sequence. */
  costs: string;
  /** The node's first child. Its children end where the next node's begin. */
  firstChildren: string;
  /** The node of the sequence without its first letter, and the cost of falling back to it. */
  suffixes: string;
  fallbackCosts: string;
}

/** Words are listed in groups by first letter and length, each group as one string. */
export const groupOf = (word: string) => word.slice(0, 1) + word.length;

/** Stands before and after every word. */
export const WORD_EDGE = ' ';

/** A cost is a negative natural logarithm of a probability, times this. */
export const COST_SCALE = 8;

/** Added to every number, so that none is stored as a control character. */
export const NUMBER_OFFSET = 64;

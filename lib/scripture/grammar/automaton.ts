import { addDigit, addJoint, type Citation, citeBook, lastPlace, openCitation } from './citation';
import type { Trie } from './trie';
import { type Token, vocabulary } from './vocabulary';
import { weighPlace } from './weighPlace';

/**
 * A place in the reference grammar, which reads one lower-case character at a time:
 *
 *     (ordinal book bridge | verseWord | chapterWord) number part (joint number part)*
 *
 * A character may lead several ways, each with a weight, so typed text and ink share it.
 */
export interface GrammarState {
  citation: Citation;
  /** Null within a number. */
  node: Trie<Token> | null;
  /** Set within a book's name: the digit before it, if any. */
  ordinal?: string;
}

export interface GrammarMove {
  state: GrammarState;
  weight: number;
}

/** "Timothy" for 1 or 2 Timothy. */
const MISSING_ORDINAL_WEIGHT = 0.02;

export const referenceStart = (): GrammarState => ({
  citation: openCitation(''),
  node: vocabulary().opening,
});

/** Reads "Room 4" or "Mon 7:30", so that such ink has a fair rival to "Rom 4". */
export const labelStart = (): GrammarState => ({
  citation: openCitation(''),
  node: vocabulary().label,
});

export const stateKey = ({ citation, node, ordinal = '' }: GrammarState) =>
  `${ordinal}${citation.key}@${node?.id}`;

/** Moves past a name, to each book that it may stand for. */
function passName(tokens: Token[], ordinal: string): GrammarMove[] {
  const named = tokens.filter((token) => token.kind === 'book');
  const exact = named.filter(({ spelling }) => spelling.book.replace(/\D+/, '') === ordinal);
  const lacksOrdinal = exact.length === 0 && ordinal === '';
  const books = lacksOrdinal ? named.filter(({ spelling }) => spelling.usage === 'usual') : exact;
  return books.map(({ spelling, weight }) => ({
    state: { citation: citeBook(spelling, books.length > 1), node: vocabulary().bridge },
    weight: (weight * (lacksOrdinal ? MISSING_ORDINAL_WEIGHT : 1)) / books.length,
  }));
}

function passToken(citation: Citation, token: Token): GrammarMove | null {
  const to = (state: GrammarState, weight = 1) => ({ state, weight: weight * token.weight });
  switch (token.kind) {
    case 'ordinal':
      return to({ citation, node: vocabulary().book, ordinal: token.ordinal });
    case 'label':
      return to({
        citation: openCitation(token.label, { label: token.label }),
        node: vocabulary().bridge,
      });
    case 'verseWord':
      return to({ citation: openCitation('v', { countsVerses: true }), node: null });
    case 'chapterWord':
      return to({ citation: openCitation('c', { needsVerse: true }), node: null });
    case 'bridge':
      return to({ citation: { ...citation, needsVerse: token.needsVerse ?? false }, node: null });
    case 'verseBridge':
      return citation.countsVerses ? to({ citation, node: null }) : null;
    case 'noPart':
      return to({ citation, node: vocabulary().joint });
    case 'versePart':
      return lastPlace(citation)?.verseStart ? to({ citation, node: vocabulary().joint }) : null;
    case 'joint': {
      const joined = addJoint(citation, token.joint);
      return joined && to({ citation: joined.citation, node: null }, joined.weight);
    }
    case 'book':
      return null;
  }
}

/** Moves that read nothing: from the end of one part to the start of the next. */
function passOn(state: GrammarState): GrammarMove[] {
  const { citation, node, ordinal } = state;
  if (!node) {
    const hasDigit = /\d$/.test(citation.numbers);
    return hasDigit ? [{ state: { citation, node: vocabulary().versePart }, weight: 1 }] : [];
  }
  if (node.tokens.length === 0) return [];
  if (ordinal !== undefined) return passName(node.tokens, ordinal);
  return node.tokens.flatMap((token) => passToken(citation, token) ?? []);
}

/** The state itself, and all that it leads to without reading a character. */
export function reachable(state: GrammarState, weightSoFar = 1): GrammarMove[] {
  const moves = [{ state, weight: weightSoFar }];
  for (const { state: from, weight } of moves) {
    for (const move of passOn(from))
      moves.push({ state: move.state, weight: weight * move.weight });
  }
  return moves;
}

/** Reads a character within the part that a state is in. */
export function readChar(state: GrammarState, char: string): GrammarState | null {
  if (state.node) {
    const node = state.node.children.get(char);
    return node ? { citation: state.citation, node, ordinal: state.ordinal } : null;
  }
  const citation = char >= '0' && char <= '9' ? addDigit(state.citation, char) : null;
  return citation && { citation, node: null };
}

/** What has been cited and the weight of stopping, if a reference can end at this state. */
export function finish({ citation, node }: GrammarState) {
  const place = node === vocabulary().joint ? lastPlace(citation) : null;
  return place && { places: [...citation.earlier, place], weight: weighPlace(place, citation) };
}

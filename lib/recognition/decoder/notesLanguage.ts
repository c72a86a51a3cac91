import {
  finish,
  type GrammarMove,
  type GrammarState,
  labelStart,
  reachable,
  readChar,
  referenceStart,
  stateKey,
} from '@/lib/scripture/grammar/automaton';
import type { Language, Move } from './beam';
import { kindOf, PROSE_START, type ProseState, proseMove } from './prose';

/** `cited` sums up the references so far, so that readings which differ in them stay apart. */
type InProse = { cited: string; prose: ProseState };
type InReference = { cited: string; grammar: GrammarState; onward?: GrammarMove[] };
type NotesState = InProse | InReference;

const WEIGHT = {
  /** A reference in its usual form, against prose. */
  reference: 8,
  /** The same, in ink that the writer calls a reference. */
  vouchedFor: 1000,
  /** "Room 4" and the like. */
  label: 8,
  /** No gap between a reference and the word beside it. */
  addedSpace: 0.02,
  /** A gap within a name or a number. */
  droppedSpace: 0.1,
  /** A book's name with no number after it. */
  bareName: 0.02,
};

function readOn(cited: string, from: GrammarMove[], char: string, weight = 1, space?: 'added') {
  const moves: Move<NotesState>[] = [];
  for (const move of from) {
    const grammar = readChar(move.state, char);
    if (grammar) moves.push({ state: { cited, grammar }, weight: weight * move.weight, space });
  }
  return moves;
}

function movesInProse({ cited, prose }: InProse, char: string, openings: GrammarMove[]) {
  const { state, weight } = proseMove(prose, char);
  const stay = { state: { cited, prose: state }, weight };
  if (prose.last === 'digit') return [stay];
  if (prose.last !== 'letter') return [stay, ...readOn(cited, openings, char)];
  const gap = WEIGHT.addedSpace * proseMove(prose, ' ').weight;
  return [stay, ...readOn(cited, openings, char, gap, 'added')];
}

function movesInReference(state: InReference, char: string) {
  const { cited, grammar } = state;
  state.onward ??= reachable(grammar);
  const moves = readOn(cited, state.onward, char);
  const kind = kindOf(char);
  if (kind === 'digit') return moves;

  if (kind === 'space') {
    // Only the part that the gap interrupts may go on, or one gap would count twice.
    const interrupted = { cited, grammar, onward: state.onward.slice(0, 1) };
    const isInWord = grammar.node === null || grammar.citation.key === '';
    if (isInWord) moves.push({ state: interrupted, weight: WEIGHT.droppedSpace, space: 'dropped' });
    if (grammar.ordinal !== undefined) {
      moves.push({ state: { cited, prose: PROSE_START }, weight: WEIGHT.bareName });
    }
  }
  for (const move of state.onward) {
    const ending = finish(move.state);
    if (!ending) continue;
    const prose = proseMove({ ...PROSE_START, last: kind === 'letter' ? 'space' : 'digit' }, char);
    const { isLabel, key } = move.state.citation;
    moves.push({
      state: { cited: isLabel ? cited : `${cited}${key}|`, prose: prose.state },
      weight:
        move.weight * ending.weight * prose.weight * (kind === 'letter' ? WEIGHT.addedSpace : 1),
      space: kind === 'letter' ? 'added' : undefined,
    });
  }
  return moves;
}

/** Study notes: prose with references in it. */
export function notesLanguage(isVouchedFor: boolean): Language<NotesState> {
  const openings = [
    ...reachable(referenceStart(), isVouchedFor ? WEIGHT.vouchedFor : WEIGHT.reference),
    ...reachable(labelStart(), WEIGHT.label),
  ];
  return {
    start: { cited: '', prose: PROSE_START },
    keyOf: (state) =>
      state.cited + ('prose' in state ? state.prose.context : stateKey(state.grammar)),
    moves: (state, char) =>
      'prose' in state ? movesInProse(state, char, openings) : movesInReference(state, char),
    outlook: (state) => ('prose' in state ? undefined : (state.grammar.node?.heaviest ?? 1)),
  };
}

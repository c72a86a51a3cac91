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
import { UNSEEN_LETTER } from './steps';

/** `cited` sums up the references so far, so that readings which differ in them stay apart. */
type InProse = { cited: string; prose: ProseState };
type InReference = {
  cited: string;
  grammar: GrammarState;
  /** A letter of the name so far was supplied or overlooked. */
  isMended?: boolean;
  onward?: GrammarMove[];
};
type NotesState = InProse | InReference;
type NotesMove = Move<NotesState>;

const WEIGHT = {
  /** A reference or a label in its usual form, against prose. */
  opening: 0.5,
  /** A reference in ink that the writer calls one. */
  vouchedFor: 1000,
  /** Each letter that fits a name: a long name is less often matched by chance. */
  nameLetter: 4,
  /** No gap between a reference and the word beside it. */
  addedSpace: 0.01,
  /** A gap within a name or a number. */
  droppedSpace: 0.1,
  /** Mending a short name, which might turn "Bob" into Job or "Dean" into Dan. */
  shortMended: 0.2,
  /** A name with no number after it. */
  bareName: 0.02,
};

const LONGEST_SHORT_NAME = 5;

const isInName = ({ citation }: GrammarState) => citation.key === '';

function readOn(cited: string, from: GrammarMove[], char: string, isMended = false): NotesMove[] {
  const moves: NotesMove[] = [];
  for (const { state, weight } of from) {
    const grammar = readChar(state, char);
    if (!grammar) continue;
    const bonus = isInName(grammar) && kindOf(char) === 'letter' ? WEIGHT.nameLetter : 1;
    moves.push({
      state: { cited, grammar, isMended: isMended && isInName(grammar) },
      weight: weight * bonus,
    });
  }
  return moves;
}

/** Supplies a letter of a name that the network missed or took for another. */
function supplyLetter(cited: string, from: GrammarMove[]): NotesMove[] {
  return from.flatMap(({ state, weight }) =>
    state.ordinal === undefined || !state.node
      ? []
      : [...state.node.children].map(([letter, node]) => ({
          state: { cited, grammar: { ...state, node }, isMended: true },
          weight: weight * WEIGHT.nameLetter,
          instead: state.node?.depth === 0 ? letter.toUpperCase() : letter,
        }))
  );
}

const afterAddedSpace = (moves: NotesMove[], weight = 1): NotesMove[] =>
  moves.map((move) => ({
    state: move.state,
    weight: move.weight * weight * WEIGHT.addedSpace,
    spaceBefore: true,
  }));

function movesInProse({ cited, prose }: InProse, char: string, openings: GrammarMove[]) {
  if (char === UNSEEN_LETTER.char) {
    return prose.last === 'space' ? supplyLetter(cited, openings) : [];
  }
  const { state, weight } = proseMove(prose, char);
  const stay = { state: { cited, prose: state }, weight };
  if (prose.last === 'digit') return [stay];
  const opened = readOn(cited, openings, char);
  if (prose.last !== 'letter') return [stay, ...opened];
  return [stay, ...afterAddedSpace(opened, proseMove(prose, ' ').weight)];
}

/** The ways in which a character may end a reference and carry on as prose. */
function leaveReference(cited: string, from: GrammarMove[], char: string): NotesMove[] {
  const isLetter = kindOf(char) === 'letter';
  const moves: NotesMove[] = [];
  for (const { state, weight } of from) {
    const ending = finish(state);
    if (!ending) continue;
    const prose = proseMove({ ...PROSE_START, last: isLetter ? 'space' : 'digit' }, char);
    const { label, key } = state.citation;
    moves.push({
      state: { cited: label ? cited : `${cited}${key}|`, prose: prose.state },
      weight: weight * ending.weight * prose.weight,
    });
  }
  return isLetter ? afterAddedSpace(moves) : moves;
}

function onwardFrom({ grammar, isMended }: InReference): GrammarMove[] {
  const isRisky = isMended && (grammar.node?.depth ?? 0) <= LONGEST_SHORT_NAME;
  const [, ...beyond] = reachable(grammar, isRisky ? WEIGHT.shortMended : 1);
  return [{ state: grammar, weight: 1 }, ...beyond];
}

function movesInReference(state: InReference, char: string) {
  const { cited, grammar, isMended } = state;
  state.onward ??= onwardFrom(state);
  if (char === UNSEEN_LETTER.char) return supplyLetter(cited, state.onward);
  const moves = readOn(cited, state.onward, char, isMended);
  const kind = kindOf(char);
  if (kind === 'digit') return moves;

  if (kind === 'space' && (isInName(grammar) || grammar.node === null)) {
    // Only the part that the gap interrupts may go on, or one gap would count twice.
    const interrupted = { cited, grammar, isMended, onward: state.onward.slice(0, 1) };
    moves.push({ state: interrupted, weight: WEIGHT.droppedSpace, instead: '' });
  }
  if (kind === 'letter' && grammar.ordinal !== undefined) {
    const overlooked = { cited, grammar, isMended: true };
    moves.push({ state: overlooked, weight: UNSEEN_LETTER.chance, instead: '' });
  }
  const name = kind !== 'letter' && !isMended && isInName(grammar) && grammar.node?.tokens[0];
  if (name)
    moves.push({ state: { cited, prose: PROSE_START }, weight: name.weight * WEIGHT.bareName });
  return moves.concat(leaveReference(cited, state.onward, char));
}

/** Study notes: prose with references in it. */
export function notesLanguage(isVouchedFor: boolean): Language<NotesState> {
  const openings = [
    ...reachable(referenceStart(), isVouchedFor ? WEIGHT.vouchedFor : WEIGHT.opening),
    ...reachable(labelStart(), WEIGHT.opening),
  ];
  return {
    start: { cited: '', prose: PROSE_START },
    keyOf: (state) =>
      'prose' in state
        ? state.cited + state.prose.context
        : state.cited + stateKey(state.grammar) + (state.isMended ? '~' : ''),
    moves: (state, char) =>
      'prose' in state ? movesInProse(state, char, openings) : movesInReference(state, char),
    outlook: (state) => ('prose' in state ? undefined : (state.grammar.node?.heaviest ?? 1)),
  };
}

import type { Pace } from '@/lib/pace';
import { ALPHABET, BLANK } from '../alphabet';
import { type Step, UNSEEN_LETTER } from './steps';

export interface Move<State> {
  state: State;
  weight: number;
  /** What to write in place of the character, or before it, where the network went wrong. */
  instead?: string;
  spaceBefore?: boolean;
}

/** Weighs text, one lower-case character at a time. */
export interface Language<State> {
  start: State;
  /** Readings whose states share a key are merged, and the likeliest speaks for them. */
  keyOf(state: State): string;
  moves(state: State, char: string): Move<State>[];
  /**
   * Set for a state in the middle of something, where text may not end: the most that the rest of
   * it can weigh. Such states have a beam of their own, so that they never crowd out the others.
   */
  outlook?(state: State): number | undefined;
}

export interface Transcript {
  text: string;
  /** The step at which each character was seen. */
  steps: number[];
  /** Its part of all the readings' weight. */
  share: number;
}

/** The text so far, from its end backwards. */
interface Trail {
  text: string;
  at: number;
  before: Trail | null;
}

interface Path {
  /** The weight of the alignments that end in a blank, and in the last character. */
  resting: number;
  writing: number;
  trail: Trail | null;
  /** The weight of the alignments that `trail` describes. */
  trailWeight: number;
}

interface Node<State> {
  state: State;
  lastSymbol: number;
  outlook?: number;
  edges: (Edge<State>[] | undefined)[];
}

interface Edge<State> {
  move: Move<State>;
  to: Node<State>;
}

type Beam<State> = [Node<State>, Path][];

/** A reading is given up when it falls this far behind the best, or the best of its own beam. */
const NEGLIGIBLE = 1e-5;
const FAR_BEHIND = 2e-4;
const SPACE = ALPHABET.indexOf(' ');

const weightOf = (path: Path) => path.resting + path.writing;

const promiseOf = ([node, path]: Beam<unknown>[number]) => weightOf(path) * (node.outlook ?? 1);

function extend(before: Trail | null, char: string, at: number, move: Move<unknown>) {
  const text = move.instead ?? char;
  return { text: move.spaceBefore ? ` ${text}` : text, at, before };
}

/** Asks the language about each state and character just once. */
function edgeFinder<State>(language: Language<State>) {
  const nodes = new Map<string, Node<State>>();
  return (from: Node<State>, symbol: number) => {
    const char = ALPHABET[symbol] ?? UNSEEN_LETTER.char;
    from.edges[symbol] ??= language.moves(from.state, char).map((move) => {
      const key = char + language.keyOf(move.state);
      const to = nodes.get(key) ?? {
        state: move.state,
        lastSymbol: symbol,
        outlook: language.outlook?.(move.state),
        edges: [],
      };
      nodes.set(key, to);
      return { to, move };
    });
    return from.edges[symbol];
  };
}

/** Carries a beam, best first, over one step. Weights are kept relative to the best. */
function advance<State>(
  beam: Beam<State>,
  { at, blank, guesses }: Step,
  edgesOf: (from: Node<State>, symbol: number) => Edge<State>[]
): Beam<State> {
  const next = new Map<Node<State>, Path>();
  const add = (node: Node<State>, resting: number, writing: number, trail: Trail | null) => {
    const trailWeight = resting + writing;
    const path = next.get(node);
    if (!path) {
      next.set(node, { resting, writing, trail, trailWeight });
      return;
    }
    path.resting += resting;
    path.writing += writing;
    if (trailWeight <= path.trailWeight) return;
    path.trail = trail;
    path.trailWeight = trailWeight;
  };

  const scale = 1 / weightOf(beam[0][1]);
  for (const [node, path] of beam) {
    const weight = weightOf(path) * scale;
    let held = 0;
    for (const { symbol, char, chance } of guesses) {
      if (weight * chance < NEGLIGIBLE) break;
      const isRepeat = symbol === node.lastSymbol;
      if (isRepeat) held = path.writing * scale * chance;
      const fresh = (isRepeat ? path.resting * scale : weight) * chance;
      if (fresh < NEGLIGIBLE) continue;
      for (const { to, move } of edgesOf(node, symbol)) {
        const reached = fresh * move.weight;
        if (reached * (to.outlook ?? 1) < NEGLIGIBLE) continue;
        add(to, 0, reached, extend(path.trail, char, at, move));
      }
    }
    add(node, weight * blank, held, path.trail);
  }
  return [...next]
    .filter(([, path]) => weightOf(path) > 0)
    .sort((a, b) => promiseOf(b) - promiseOf(a));
}

function prune<State>(beam: Beam<State>, width: number): Beam<State> {
  const least = weightOf(beam[0][1]) * NEGLIGIBLE;
  const whole = { room: width, floor: 0 };
  const partial = { room: width, floor: 0 };
  return beam.filter((entry) => {
    const group = entry[0].outlook ? partial : whole;
    const promise = promiseOf(entry);
    group.floor ||= Math.max(least, promise * FAR_BEHIND);
    return (promise > group.floor || entry === beam[0]) && group.room-- > 0;
  });
}

function transcribe(path: Path): Transcript {
  let text = '';
  const steps: number[] = [];
  for (let trail = path.trail; trail; trail = trail.before) {
    text = trail.text + text;
    while (steps.length < text.length) steps.push(trail.at);
  }
  return { text, steps: steps.reverse(), share: weightOf(path) };
}

/** Scales shares to add up to 1, and puts the largest first. */
export function rank(transcripts: Transcript[]): Transcript[] {
  const total = transcripts.reduce((sum, { share }) => sum + share, 0);
  return transcripts
    .map((transcript) => ({ ...transcript, share: transcript.share / total }))
    .sort((a, b) => b.share - a.share);
}

/** A CTC prefix beam search: the likeliest texts of some steps under a language, best first. */
export async function searchBeam<State>(
  steps: readonly Step[],
  language: Language<State>,
  width: number,
  pace: Pace
): Promise<Transcript[]> {
  const edgesOf = edgeFinder(language);
  const start = { state: language.start, lastSymbol: BLANK, edges: [] };
  let beam: Beam<State> = [[start, { resting: 1, writing: 0, trail: null, trailWeight: 1 }]];
  for (const step of steps) {
    await pace();
    beam = prune(advance(beam, step, edgesOf), width);
  }
  const guesses = [{ symbol: SPACE, char: ' ', chance: 1 }];
  const ended = advance(beam, { at: Infinity, blank: 0, guesses }, edgesOf);
  return rank(ended.filter(([node]) => !node.outlook).map(([, path]) => transcribe(path)));
}

import type { Pace } from '@/lib/pace';
import { ALPHABET, BLANK } from '../alphabet';
import { type Step, UNSEEN_LETTER } from './steps';
import { rank, type Trail, type Transcript, transcribe } from './transcript';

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

interface Path<State> {
  node: Node<State>;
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

/** A reading is given up when it falls this far behind the best. */
const NEGLIGIBLE = 1e-4;
/** The best may be a name that comes to nothing, so whole readings this near their own best stay. */
const CLOSE_BEHIND = 0.02;
const FINAL_SPACE: Step = {
  at: Infinity,
  blank: 0,
  guesses: [{ symbol: ALPHABET.indexOf(' '), char: ' ', chance: 1 }],
};

const weightOf = (path: Path<unknown>) => path.resting + path.writing;

const promiseOf = (path: Path<unknown>) => weightOf(path) * (path.node.outlook ?? 1);

const bestWhole = (paths: Path<unknown>[]) =>
  paths.reduce((best, path) => (path.node.outlook ? best : Math.max(best, weightOf(path))), 0);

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
  beam: Path<State>[],
  { at, blank, guesses }: Step,
  edgesOf: (from: Node<State>, symbol: number) => Edge<State>[],
  negligible: number
): Path<State>[] {
  const next = new Map<Node<State>, Path<State>>();
  const add = (node: Node<State>, resting: number, writing: number, trail: Trail | null) => {
    const trailWeight = resting + writing;
    const path = next.get(node);
    if (!path) {
      if (trailWeight > 0) next.set(node, { node, resting, writing, trail, trailWeight });
      return;
    }
    path.resting += resting;
    path.writing += writing;
    if (trailWeight <= path.trailWeight) return;
    path.trail = trail;
    path.trailWeight = trailWeight;
  };

  const scale = 1 / promiseOf(beam[0]);
  const sheltered = bestWhole(beam) * scale * CLOSE_BEHIND;
  for (const { node, resting, writing, trail } of beam) {
    const weight = (resting + writing) * scale;
    const least = !node.outlook && weight >= sheltered ? negligible * weight : negligible;
    let held = 0;
    for (const { symbol, char, chance } of guesses) {
      if (weight * chance < least) break;
      const isRepeat = symbol === node.lastSymbol;
      if (isRepeat) held = writing * scale * chance;
      const fresh = (isRepeat ? resting * scale : weight) * chance;
      if (fresh < least) continue;
      for (const { to, move } of edgesOf(node, symbol)) {
        const reached = fresh * move.weight;
        if (reached * (to.outlook ?? 1) < least) continue;
        add(to, 0, reached, extend(trail, char, at, move));
      }
    }
    add(node, weight * blank, held, trail);
  }
  return [...next.values()];
}

function keepBest<State>(paths: Path<State>[], width: number): Path<State>[] {
  const least = Math.max(...paths.map(promiseOf)) * NEGLIGIBLE;
  const leastWhole = Math.min(least, bestWhole(paths) * CLOSE_BEHIND);
  let whole = 0;
  let partial = 0;
  return paths
    .filter((path) => promiseOf(path) >= (path.node.outlook ? least : leastWhole))
    .sort((a, b) => promiseOf(b) - promiseOf(a))
    .filter(({ node }) => (node.outlook ? ++partial : ++whole) <= width);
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
  let beam: Path<State>[] = [{ node: start, resting: 1, writing: 0, trail: null, trailWeight: 1 }];
  for (const step of steps) {
    await pace();
    beam = keepBest(advance(beam, step, edgesOf, NEGLIGIBLE), width);
  }
  const ended = advance(beam, FINAL_SPACE, edgesOf, 0).filter(({ node }) => !node.outlook);
  return rank(ended.map((path) => transcribe(path.trail, weightOf(path))));
}

import {
  COST_SCALE,
  NUMBER_OFFSET,
  type SpellingTable,
  WORD_EDGE,
} from '@/lib/recognition/decoder/spellingFormat';

const LONGEST_SEQUENCE = 6;
/** A node's number must fit in one character below the surrogates. */
const MAX_NODES = 55_000;
/** How much each distinct follower of a sequence suggests that others exist too. */
const NOVELTY = 8;

function countSequences(words: ReadonlyMap<string, number>) {
  const counts = new Map<string, number>();
  for (const [word, weight] of words) {
    const text = WORD_EDGE + word + WORD_EDGE;
    for (let end = 2; end <= text.length; end++) {
      for (let start = Math.max(0, end - LONGEST_SEQUENCE); start <= end; start++) {
        const sequence = text.slice(start, end);
        counts.set(sequence, (counts.get(sequence) ?? 0) + weight);
      }
    }
  }
  return counts;
}

/** The commonest sequences, breadth first. No part of a sequence is rarer than the whole. */
function keepCommonest(counts: Map<string, number>) {
  return [...counts]
    .sort(([a, timesA], [b, timesB]) => timesB - timesA || a.length - b.length)
    .slice(0, MAX_NODES)
    .sort(([a], [b]) => a.length - b.length || (a < b ? -1 : 1));
}

const encode = (numbers: number[]) =>
  numbers.map((number) => String.fromCharCode(number + NUMBER_OFFSET)).join('');

const costOf = (chance: number) => Math.round(-Math.log(chance) * COST_SCALE);

/** A letter n-gram model of weighted words, with Witten-Bell smoothing. */
export function buildSpellingTable(words: ReadonlyMap<string, number>): SpellingTable {
  const kept = keepCommonest(countSequences(words));
  const indexOf = new Map(kept.map(([sequence], index) => [sequence, index]));
  const nodes = kept.map(([sequence, count]) => ({
    sequence,
    count,
    suffix: indexOf.get(sequence.slice(1)) ?? 0,
    chance: 1,
    fallback: 1,
  }));

  const firstChildren = [1];
  for (const [index, node] of nodes.entries()) {
    let end = firstChildren[index];
    while (nodes[end]?.sequence.slice(0, -1) === node.sequence) end++;
    firstChildren.push(end);
    const children = nodes.slice(firstChildren[index], end);
    const total = node.count + NOVELTY * children.length;
    node.fallback = 1 - children.reduce((sum, { count }) => sum + count, 0) / total;
    for (const child of children) {
      const shorter = index === 0 ? 1 / children.length : nodes[child.suffix].chance;
      child.chance = child.count / total + node.fallback * shorter;
    }
  }

  return {
    letters: nodes.map(({ sequence }) => sequence.at(-1) ?? WORD_EDGE).join(''),
    costs: encode(nodes.map(({ chance }) => costOf(chance))),
    firstChildren: encode(firstChildren),
    suffixes: encode(nodes.map(({ suffix }) => suffix)),
    fallbackCosts: encode(nodes.map(({ fallback }) => costOf(fallback))),
  };
}

import type { Place } from '../place';
import { finish, type GrammarMove, reachable, readChar, referenceStart } from './automaton';
import type { Citation } from './citation';

/** One way to read a stretch of text as a citation. */
export interface Parse {
  start: number;
  end: number;
  citation: Citation;
  places: Place[];
  weight: number;
}

/** Every citation that starts at `start` of lower-case text, shortest first. */
export function parsesAt(text: string, start: number): Parse[] {
  const parses: Parse[] = [];
  let paths = reachable(referenceStart());
  for (let at = start; at < text.length && paths.length > 0; at++) {
    if (text[at] === ' ' && text[at - 1] === ' ') continue;
    const next: GrammarMove[] = [];
    for (const path of paths) {
      const state = readChar(path.state, text[at]);
      if (state) next.push(...reachable(state, path.weight));
    }
    for (const { state, weight } of next) {
      const ending = finish(state);
      if (!ending) continue;
      const { citation } = state;
      parses.push({ start, end: at + 1, citation, ...ending, weight: weight * ending.weight });
    }
    paths = next;
  }
  return parses;
}

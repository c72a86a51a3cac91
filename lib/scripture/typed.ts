import type { BookCode, Passage } from '@/contract/passage';
import { isInCanon } from './canon';
import { DOUBTFUL } from './context/verdict';
import { findMentions, type Mention } from './mentions';
import { passageAt } from './place';

function passagesOf({ readings }: Mention): Passage[] {
  const [best] = readings;
  const meant = best.confidence > DOUBTFUL ? [best] : readings;
  return meant.flatMap(({ place }) => passageAt(place) ?? []).filter(isInCanon);
}

/** Every passage of the canon that typed text may mean: "jud 1:5" gives Judges and Jude. */
export const parsePassages = (text: string): Passage[] =>
  findMentions(text, true).flatMap(passagesOf);

/** The passage that text names, provided that it plainly names just one, and that one exists. */
export function parsePassage(text: string): Passage | null {
  const [mention, ...others] = findMentions(text, true);
  const isPlain = mention && others.length === 0 && mention.readings[0].confidence > DOUBTFUL;
  return isPlain ? (passagesOf(mention)[0] ?? null) : null;
}

/** The books that a name by itself may mean: "rom", or "timothy" for both. */
export function parseBooks(name: string): BookCode[] {
  const reference = `${name.trim()} 1:1`;
  const [mention] = findMentions(reference, true);
  const isWhole = mention?.start === 0 && mention.end === reference.length;
  return isWhole ? passagesOf(mention).map(({ book }) => book) : [];
}

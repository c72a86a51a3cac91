import { foldCase, tidyText } from '@/lib/library/text';

/** Accents, Hebrew and Arabic vowel points, and apostrophes. Other scripts' marks are letters. */
const IGNORED = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|['‘’]/g;
const RUN = /[\p{L}\p{M}]+|\p{N}+/gu;

/** Equal for texts that differ only in case, accents or apostrophes. */
export const plainText = (text: string) =>
  foldCase(tidyText(text).normalize('NFKD').replace(IGNORED, ''));

/** The runs of letters, and of digits, in plain text. */
export const runsOf = (plain: string): string[] => plain.match(RUN) ?? [];

const LATIN = /[a-z0-9]/;

/**
 * Whether a word of plain text starts with `typed`. Other scripts than Latin match anywhere, since
 * many put no spaces between words, or join small words to the front of others.
 */
export function holdsWord(plain: string, typed: string): boolean {
  for (let at = plain.indexOf(typed); at >= 0; at = plain.indexOf(typed, at + 1)) {
    if (at === 0 || !LATIN.test(plain[at - 1]) || !LATIN.test(typed[0])) return true;
  }
  return false;
}

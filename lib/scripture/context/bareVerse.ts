import { DOUBTFUL, REFUTED, SURE } from './verdict';

const HAS_OWN_VERSES =
  /\b(hymn(al|s)?|carol|anthem|chorus|stanza|poem|surah?|s[ai]ng(?! (to|unto|for|of|a|praises?)\b))\b|\bsong ?[:#"\d]/;
const MAY_HAVE_OWN_VERSES = /\b(song|choir|solo)\b/;
const SCORE_SO_FAR = /[a-z] #?\d+,? ?$|\d$/;

/** Whether lower-case text names something other than Scripture that has verses. */
export const hasOwnVerses = (text: string) => HAS_OWN_VERSES.test(text);

/** "v. 12" may belong to a hymn before it on its line, or end a score such as "won 3 v 1". */
export function judgeBareVerse(before: string): number {
  if (hasOwnVerses(before) || SCORE_SO_FAR.test(before)) return REFUTED;
  return MAY_HAVE_OWN_VERSES.test(before) ? DOUBTFUL : SURE;
}

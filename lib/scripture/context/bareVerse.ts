import { DOUBTFUL, REFUTED, SURE } from './verdict';

const HAS_OWN_VERSES =
  /\b(hymn(al|s)?|carol|anthem|chorus|stanza|poem|surah?|s[ai]ng(?! (to|unto|for|of|a|praises?)\b))\b|\bsong ?[:#"\d]/;
const MAY_HAVE_OWN_VERSES = /\b(song|choir|solo)\b/;
const NAMES_OWNER = /^ (of|from) .*/;
const VERSION = /^v\d+\.\d/i;
const SCORE_SO_FAR = /[a-z] #?\d+,? ?$|\d$/;

/** Whether lower-case text names something other than Scripture that has verses. */
export const hasOwnVerses = (text: string) => HAS_OWN_VERSES.test(text);

/** "v. 12" may belong to a hymn on its line, or be part of "won 3 v 1" or "app v2.1". */
export function judgeBareVerse(before: string, written: string, after: string): number {
  const [owner = ''] = NAMES_OWNER.exec(after) ?? [];
  if (hasOwnVerses(before + owner) || SCORE_SO_FAR.test(before) || VERSION.test(written)) {
    return REFUTED;
  }
  const mayMeanVersus = /[a-z] $/.test(before) && /^vs/i.test(written) && /^ [a-z]+s\b/.test(after);
  return MAY_HAVE_OWN_VERSES.test(before + owner) || mayMeanVersus ? DOUBTFUL : SURE;
}

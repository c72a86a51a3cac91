import { COUNT_LABELS } from '../grammar/labels';
import type { Parse } from '../grammar/parse';
import { mayExist } from '../place';
import { judgeBareVerse } from './bareVerse';
import { DOUBTFUL, REFUTED, SURE } from './verdict';

const wordSet = (words: string) => new Set(words.split(/\s+/));

/** Far more often ordinary words than books, so they need a verse. */
const EVERYDAY_WORDS = wordSet(`is am act song songs mar number judge prove lament philip phillip
  philippi galatia numb cant duet jam joe sam tim pet sos ss ma ha ho jo la le re mi na ne je da
  ac ga ru ph ml nm rm pr ob ti`);
/** Ordinary words too, unless they have a capital. */
const COMMON_NOUNS = wordSet(`job mark acts numbers judges kings ex col mat mic pro est gal gen rev
  num lam hag roman hebrew proverb`);

const POINTS_TO_SCRIPTURE =
  /([(;=]|\b(read|reading|see|also|cf|cp|compare|study|memori[sz]e|text|in|from|of|per|e\.g)\W*) ?$/;
const DESCRIBES_NOUN =
  /\b(an?|the|my|your|his|her|our|their|good|great|new|old|first|last|next|these|those|\d+) $/;
const ARRANGES_MEETING =
  /\b((lunch|dinner|breakfast|brunch|coffee|tea|meet|meeting|mtg|call|chat|talk|appt|zoom) (with|w\/?)|(?<!\b(the|a|his|our|s|to) )call|phone|ring|meet|email|visit|pay|owe|pick up|drop off) ?$/;
const ADDRESSES_PERSON = /\b(ask|tell|told|give|gave|send|sent|thank|uncle|pastor|mr|dr)\.? $/;
/** What the 1 or 2 of an epistle of John may be misread as. */
const NEARLY_ORDINAL = /(^|[^\d:] )[7lz] ?$/;
const ROUND_TIME = /^(1[0-2]|\d):[1-5][05]($|-\d+:)/;

export const pointsToScripture = (before: string) => POINTS_TO_SCRIPTURE.test(before);

/** Whether lower-case text ends in a word such as "day", which claims the number after it. */
export function endsInLabel(before: string): boolean {
  const [, qualifier, word, hash] = /\b(?:(this|next|last) )?([a-z]+)\.? ?(#)?$/.exec(before) ?? [];
  return hash !== undefined || (!qualifier && COUNT_LABELS.includes(word));
}

interface Evidence {
  before: string;
  written: string;
  exists: boolean;
  hasVerse: boolean;
  mayBeTime: boolean;
}

const isCapitalised = (written: string) => /^[A-Z]/.test(written);

/** "lunch with John 12:30", "give Mark 5 copies". */
function judgeAsPerson({ before, exists, hasVerse, mayBeTime }: Evidence) {
  if (hasVerse && !mayBeTime) return SURE;
  if (ARRANGES_MEETING.test(before)) return REFUTED;
  if (!hasVerse) return ADDRESSES_PERSON.test(before) ? REFUTED : SURE;
  if (!/(?<!compare )\bw(ith|\/) ?$/.test(before)) return SURE;
  return exists ? DOUBTFUL : REFUTED;
}

/** "service is 10:30", "Act 2". */
function judgeEverydayWord({ before, written, exists, hasVerse, mayBeTime }: Evidence) {
  if (hasVerse && !mayBeTime) return exists || isCapitalised(written) ? SURE : REFUTED;
  if (!isCapitalised(written)) return REFUTED;
  if (mayBeTime && /^song/i.test(written)) return SURE;
  if (!exists || (!hasVerse && /^(mar|rm)/i.test(written))) return REFUTED;
  if (/^[a-z]+\./i.test(written)) return SURE;
  return mayBeTime || pointsToScripture(before) ? DOUBTFUL : REFUTED;
}

/** "a good job 2 all". */
function judgeCommonNoun({ before, written, exists, hasVerse }: Evidence) {
  if (hasVerse || isCapitalised(written)) return SURE;
  if (!exists || DESCRIBES_NOUN.test(before)) return REFUTED;
  return !/\w/.test(before) || pointsToScripture(before) ? SURE : DOUBTFUL;
}

/** The line around a citation, in lower case, and the citation itself as it was written. */
interface Setting {
  /** Back to the citation before, if any. */
  before: string;
  written: string;
  after: string;
}

/** Judges a citation by its name, or its lack of one, and the words around it. */
export function judgeOpening(
  { before, written, after }: Setting,
  { citation, places }: Parse
): number {
  if (!citation.spelling) return judgeBareVerse(before, written, after);
  const { text: name, book } = citation.spelling;
  const exists = mayExist(places[0]);
  const hasOrdinal = !written.toLowerCase().startsWith(name.split(' ')[0]);
  if (hasOrdinal) {
    if (!book.endsWith('JN') || !endsInLabel(before)) return SURE;
    return exists ? DOUBTFUL : REFUTED;
  }
  const hasVerse = /\d ?[:.] ?\d|\d,? ?v/i.test(written);
  const mayBeTime = places.length === 1 && ROUND_TIME.test(citation.numbers);
  const evidence = { before, written, exists, hasVerse, mayBeTime };
  return Math.min(
    book === 'JHN' && NEARLY_ORDINAL.test(before) ? DOUBTFUL : SURE,
    judgeAsPerson(evidence),
    EVERYDAY_WORDS.has(name) ? judgeEverydayWord(evidence) : SURE,
    COMMON_NOUNS.has(name) ? judgeCommonNoun(evidence) : SURE
  );
}

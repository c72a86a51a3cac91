import { type Parse, parsesAt } from '../grammar/parse';
import { mayExist } from '../place';
import { DOUBTFUL, REFUTED, SURE } from './verdict';

const LOOKS_AHEAD = 24;

const CLOCK = /(^|[^\d:.])(1[0-2]|\d)([:.][0-5]\d)?$/;
const TIME_OF_DAY = /^( ?- ?[\d:]+)? ?(a\.m|p\.m|am\b(?! i\b)|pm\b|o'?clock)/;
const LONGER_NUMBER = /^([:.]0\d|,\d{3}\b|,? ?-\d{4}|\/\d+\/\d| ?%)/;
const MEASURE =
  /^[ -]?(x|times|things|(hour|minute|min|hr|day|night|week|month|year|yr|mile|dollar)s|(year|yr)[ -]old|min|percent|a\.?d|b\.?c|chapters|pages)\b/;
const MONTH =
  /^ (jan(uary)?|feb(ruary)?|march|apr(il)?|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|(nov|dec)(ember)?|may(?! [a-z]))\b/;
const COUNTED =
  /^ ([a-z]+ )?(way|reason|lesson|point|question|step|part|truth|other|kind|type|example|verse|word)s\b|^ (people|men|women|more|of)\b/;
const PLURAL =
  /^ (?!says|does|tells|shows|means|speaks|teaches|reminds|always)[a-z]{2,}[^\Wisu]s\b(?!\.? ?\d)/;

/** A citation that starts with a book's number, as "1 John 5" does. The name alone counts too. */
function numberedBookAt(text: string, at: number): Parse | undefined {
  const [name] = /^\d\w* ?[a-z]+/.exec(text.slice(at, at + LOOKS_AHEAD)) ?? [''];
  return (
    parsesAt(text, at).findLast(({ end }) => !/\d/.test(text.charAt(end))) ??
    parsesAt(`${name} 1`, 0)[0]
  );
}

/** Whether the digits at `at` are plainly about something other than the citation before them. */
function isAccountedFor(text: string, at: number) {
  const [number] = /^[\d:.]*/.exec(text.slice(at, at + LOOKS_AHEAD)) ?? [''];
  const after = text.slice(at + number.length, at + number.length + LOOKS_AHEAD);
  const patterns = [
    /^(st|nd|rd|th|\)|\/\d)/,
    TIME_OF_DAY,
    LONGER_NUMBER,
    MEASURE,
    MONTH,
    COUNTED,
    PLURAL,
  ];
  return (
    /\d{4}|:\d\d/.test(number) ||
    patterns.some((pattern) => pattern.test(after)) ||
    numberedBookAt(text, at) !== undefined
  );
}

/** In "Rom 8, 1 John 5" the 1 is John's; in "Rom 8:1 John 5" it is not. */
function judgeSharedDigit(text: string, at: number, joint: string, isOnlyNumber: boolean) {
  const next = numberedBookAt(text, at);
  if (!next || joint.includes(':')) return SURE;
  if (!next.citation.spelling?.book.endsWith('JN')) return REFUTED;
  const standsApart = !isOnlyNumber && /[ ;]/.test(joint) && !/[v.]/.test(joint);
  if (!mayExist(next.places[0])) return standsApart ? DOUBTFUL : SURE;
  if (standsApart) return REFUTED;
  return joint === ',' ? DOUBTFUL : SURE;
}

/** Judges a citation in lower-case text by its last number and what follows. */
export function judgeEnding(text: string, { start, end, places }: Parse): number {
  const written = text.slice(start, end);
  const after = text.slice(end, end + LOOKS_AHEAD);
  const place = places[places.length - 1];
  const [, joint = '', number = ''] = /(?:.\d(\D+))?(\d+\D*)$/.exec(written) ?? [];
  const isOnlyNumber = joint === '';
  const isBound = !isOnlyNumber && place.verseStart !== null && /^[.-]$|[:v]/.test(joint);

  if (/^[a-z\d]/.test(after) || LONGER_NUMBER.test(after)) return REFUTED;
  if (TIME_OF_DAY.test(after) && CLOCK.test(written)) return REFUTED;
  if (/^:\d/.test(after)) return written.includes(':') && isBound ? DOUBTFUL : REFUTED;
  if (!isBound && place.chapter !== null) {
    if (/^([./]\d|, \d{4})/.test(after) || MEASURE.test(after)) return REFUTED;
  }
  if (!isBound && !isOnlyNumber) {
    if (COUNTED.test(after) || MONTH.test(after) || MEASURE.test(after)) return REFUTED;
    const mayCount = PLURAL.test(after) && joint.endsWith(' ');
    if (mayCount) return mayExist(place) && joint !== ' ' ? DOUBTFUL : REFUTED;
  }
  const gap = /^[ .:/-]{1,3}(?=\d)/.exec(after);
  if (gap && !isAccountedFor(text, end + gap[0].length)) return DOUBTFUL;
  return judgeSharedDigit(text, end - number.length, joint, isOnlyNumber);
}

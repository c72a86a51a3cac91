import { judgeEnding } from './context/ending';
import { judgeOpening } from './context/opening';
import { DOUBTFUL, REFUTED, SURE } from './context/verdict';
import { type Parse, parsesAt } from './grammar/parse';
import { type PlaceReading, poolReadings } from './place';

/** One reference in a line of text. Each item of a list is its own. */
export interface Mention {
  start: number;
  end: number;
  /** Best first. Their confidences add up to less than 1 when it may be no reference at all. */
  readings: PlaceReading[];
}

/** How many characters on each side of a citation bear on it. */
const NEARBY = 60;
const WORD_START = /[a-z\u00c0-\u024f][a-z'\u00c0-\u024f]*|\d+/g;

/** Lower case with plain dashes, spaces and apostrophes, and every character in its place. */
const normalise = (line: string) =>
  line
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase())
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2019/g, "'")
    .replace(/\s/g, ' ');

/** The longest parses that what follows them does not refute, likeliest first. */
function longestSound(text: string, parses: Parse[]) {
  const sound: { parse: Parse; verdict: number }[] = [];
  for (const parse of [...parses].reverse()) {
    if (sound.length > 0 && parse.end < sound[0].parse.end) break;
    const verdict = judgeEnding(text, parse);
    if (verdict !== REFUTED) sound.unshift({ parse, verdict });
  }
  return sound.sort((a, b) => b.parse.weight - a.parse.weight);
}

/** Where each item of a list lies. An item ends where a shorter parse of the same list does. */
function itemSpans(text: string, whole: Parse, parses: Parse[]) {
  let from = whole.start;
  return whole.places.map((_, item) => {
    const { end } =
      parses.findLast(
        ({ places, citation, end }) =>
          places.length === item + 1 &&
          end <= whole.end &&
          whole.citation.key.startsWith(citation.key)
      ) ?? whole;
    const start = item === 0 ? from : from + text.slice(from, end).search(/\d/);
    from = end;
    return { start, end };
  });
}

/** Adds a mention to those before it. "verse 16 of John 3" becomes one. */
function addMention(mentions: Mention[], mention: Mention, text: string) {
  const last = mentions.at(-1);
  const verses = last?.readings[0].place;
  if (
    !last ||
    verses?.chapter !== null ||
    !/^ (of|in) $/.test(text.slice(last.end, mention.start))
  ) {
    mentions.push(mention);
    return;
  }
  last.end = mention.end;
  last.readings = mention.readings.map(({ place: { book, chapter }, confidence }) => ({
    place: { ...verses, book, chapter },
    confidence,
  }));
}

/**
 * The references in one line. `isVouchedFor` says that the writer meant a reference, so a name
 * such as "is" or "song" needs no further evidence.
 */
export function findMentions(line: string, isVouchedFor = false): Mention[] {
  if (!/\d/.test(line)) return [];
  const text = normalise(line);
  const mentions: Mention[] = [];
  let taken = 0;
  for (const { index: start } of text.matchAll(WORD_START)) {
    if (start < taken) continue;
    const parses = parsesAt(text, start);
    const sound = longestSound(text, parses);
    if (sound.length === 0) continue;
    const best = sound[0].parse;
    const setting = {
      before: text.slice(Math.max(taken, start - NEARBY), start),
      written: line.slice(start, best.end),
      after: text.slice(best.end, best.end + NEARBY),
    };
    const opening = isVouchedFor ? SURE : judgeOpening(setting, best);
    if (opening === REFUTED) continue;

    const total = sound.reduce((sum, { parse }) => sum + parse.weight, 0);
    itemSpans(text, best, parses).forEach((span, item) => {
      const readings = sound.flatMap(({ parse: { places, citation, weight }, verdict }) => {
        const ending = item === places.length - 1 ? verdict : SURE;
        const belief = Math.min(opening, ending, citation.isDoubtful ? DOUBTFUL : SURE);
        return places[item] ? { place: places[item], confidence: (belief * weight) / total } : [];
      });
      addMention(mentions, { ...span, readings: poolReadings(readings) }, text);
    });
    taken = best.end;
  }
  return mentions;
}

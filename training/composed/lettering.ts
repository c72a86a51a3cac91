import { reshape } from '../distortion';
import { arrange, boundsOf, distance, type Ink, mapInk, type Stroke, type Writing } from '../ink';
import { between, chance, factor, noise } from '../random';
import type { Hand } from './hand';
import { setMark } from './marks';

/** A character is never made wider than this many times its proper height. */
const WIDEST_CHARACTER = 2.4;

const isDot = (stroke: Stroke, letter: Ink) =>
  boundsOf([stroke]).size < 0.3 * boundsOf(letter).size;

/** The y of a character's top and bottom, with the baseline at zero. */
function zoneOf(character: string, hand: Hand): [top: number, bottom: number] {
  if (/\d/.test(character)) return [-hand.digit, chance(0.04) ? hand.descender / 2 : 0];
  const descends = /[gjpqy]/.test(character) || (/[fJ]/.test(character) && chance(0.25));
  const top = /[A-Zbdfhkl]/.test(character) ? 1 : hand.smallLetter;
  return [character === 't' ? -between(0.75, 1) : -top, descends ? hand.descender : 0];
}

function setCharacter(character: string, hand: Hand): Ink {
  if (/\W/.test(character)) return setMark(character, hand);
  const ink = reshape(hand.glyph(character), hand.untidiness);
  const [top, bottom] = zoneOf(character, hand);
  const dotRoom = /[ij]/.test(character) && ink.length > 1 ? between(0.2, 0.45) : 0;
  const bounds = boundsOf(ink);
  const height = (bottom - top + dotRoom) * factor(0.11 * hand.untidiness);
  const scale = height / Math.max(bounds.height, bounds.width / WIDEST_CHARACTER);
  const foot = bottom + noise(0.06 * hand.untidiness);
  return mapInk(ink, ({ x, y }) => ({ x: x * scale, y: (y - bounds.bottom) * scale + foot }));
}

/** The pen's path from the end of one stroke to the start of the next, sagging as it goes. */
function ligature(before: Stroke, after: Stroke): Stroke {
  const from = before[before.length - 1];
  const [to] = after;
  const sag = chance(0.3) ? 0 : between(0, 0.7) * distance(from, to);
  return [0.25, 0.5, 0.75].map((t) => ({
    x: from.x + (to.x - from.x) * t + sag * t * (1 - t) * 0.6,
    y: from.y + (to.y - from.y) * t + sag * t * (1 - t),
  }));
}

function joinUp(letters: Ink[], runsOn: (index: number) => boolean): Ink {
  const ink: Ink = [];
  let tail: Stroke | undefined;
  letters.forEach((letter, i) => {
    const joined = tail && runsOn(i) ? tail : undefined;
    const body = letter.length > 1 ? letter.filter((stroke) => !isDot(stroke, letter)) : letter;
    tail = body.at(-1);
    for (const stroke of letter) {
      if (joined && stroke === body[0]) {
        joined.push(...ligature(joined, stroke), ...stroke);
        if (stroke === tail) tail = joined;
      } else ink.push(stroke);
    }
  });
  return ink;
}

/** Writes a word or a number, with no spaces in it, from single characters. */
function spell(text: string, hand: Hand): Ink {
  const isRaised = /^\d(st|nd|rd|th)$/.test(text) && chance(0.5);
  const raise = (ink: Ink) => mapInk(ink, ({ x, y }) => ({ x: x * 0.65, y: y * 0.65 - 0.5 }));
  const characters = [...text].map((character, i) => {
    const ink = setCharacter(character, hand);
    return isRaised && i > 0 ? raise(ink) : ink;
  });
  const pair = (i: number) => text.slice(i - 1, i + 1);
  const gap = (i: number) => {
    const usual = /\d/.test(pair(i)) ? hand.digitGap : hand.letterGap;
    const room = /[1:-]/.test(pair(i)) && chance(0.5) ? between(0, 0.2) : 0;
    return usual + room + noise(0.06 * hand.untidiness);
  };
  const joining = (i: number) => {
    if (/[a-z]{2}/.test(pair(i))) return hand.joining;
    if (/[A-Z][a-z]/.test(pair(i))) return hand.joining / 2;
    return /[0258]\d/.test(pair(i)) ? hand.joining / 12 : 0;
  };
  return joinUp(arrange(characters, gap), (i) => chance(joining(i)));
}

/** Puts a standardised word on the baseline, at the size that its letters would have. */
export function fitRecorded({ text, ink }: Writing, hand: Hand): Writing {
  const zones = [...text.replace(/\W/g, '')].map((character) => zoneOf(character, hand));
  const moment = (power: number) =>
    zones.reduce((sum, [top, bottom]) => sum + (bottom ** power - top ** power) / power, 0);
  const middle = moment(2) / moment(1);
  const height = 4 * Math.sqrt(moment(3) / moment(1) - middle ** 2);
  return { text, ink: mapInk(ink, ({ x, y }) => ({ x: x * height, y: y * height + middle })) };
}

/** Sets two recorded numbers around a colon. */
export function setPlace(chapter: Writing, verse: Writing, hand: Hand): Writing {
  const parts = [fitRecorded(chapter, hand).ink, setMark(':', hand), fitRecorded(verse, hand).ink];
  const ink = arrange(parts, () => between(0.02, 0.4)).flat();
  return { text: `${chapter.text}:${verse.text}`, ink };
}

/** Sets words side by side. */
export function setLine(words: Writing[], hand: Hand): Writing {
  const gap = (i: number) => {
    const partsDigits = /\d$/.test(words[i - 1].text) && /^\d/.test(words[i].text);
    return hand.wordGap * factor(0.18) + (partsDigits ? 0.2 + hand.digitGap : 0);
  };
  const inks = words.map(({ ink }) => ink);
  return { text: words.map(({ text }) => text).join(' '), ink: arrange(inks, gap).flat() };
}

export const spellWords = (text: string, hand: Hand): Writing[] =>
  text.split(' ').map((word) => ({ text: word, ink: spell(word, hand) }));

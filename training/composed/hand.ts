import type { Ink } from '../ink';
import { between, chance, oneOf, pick } from '../random';
import type { Writer } from '../recorded/writers';

/** How one composed line is written. Lengths are in capitals, from the baseline. */
export interface Hand {
  writer: Writer;
  glyph(character: string): Ink;
  /** Whether simple punctuation is drawn afresh, not taken from a recording. */
  drawsMarks: boolean;
  smallLetter: number;
  descender: number;
  digit: number;
  letterGap: number;
  digitGap: number;
  wordGap: number;
  /** How often a letter runs on into the next. */
  joining: number;
  /** From 0 to 1: how much characters differ in size, place and shape. */
  untidiness: number;
}

/** The chance of borrowing a character from anyone, so that no writer's set is learnt by heart. */
const BORROWING = 0.1;

export function inventHand(writers: Writer[], writer: Writer): Hand {
  function someoneWith(character: string): Writer {
    const other = pick(writers);
    return other.glyphs.has(character) ? other : someoneWith(character);
  }
  const counter = chance(0.5) ? writer : someoneWith('7');
  function glyph(character: string, from = /\d/.test(character) ? counter : writer): Ink {
    const own = from.glyphs.get(character);
    return own && !chance(BORROWING) ? pick(own) : glyph(character, someoneWith(character));
  }

  const letterGap = oneOf([6, () => between(0, 0.18)], [1, () => between(0.18, 0.4)]);
  return {
    writer,
    glyph,
    drawsMarks: chance(0.4),
    smallLetter: between(0.42, 0.76),
    descender: between(0.25, 0.6),
    digit: oneOf([5, () => between(0.82, 1.08)], [1, () => between(0.62, 1.25)]),
    letterGap,
    digitGap: letterGap + oneOf([3, () => between(0, 0.1)], [1, () => between(0.1, 0.32)]),
    wordGap: 1.3 * letterGap + oneOf([5, () => between(0.22, 0.7)], [1, () => between(0.7, 1.5)]),
    joining: oneOf([6, () => 0], [2, () => between(0.2, 0.9)], [2, () => 1]),
    untidiness: between(0.15, 1),
  };
}

import { drawDigit } from './composed/digitForms';
import { typeset } from './composed/fonts';
import { inventHand } from './composed/hand';
import { fitRecorded, setLine, setPlace, spellWords } from './composed/lettering';
import { bookName, numbers, phrase } from './composed/phrases';
import { addHooks, distort } from './distortion';
import { join, type Writing } from './ink';
import { chance, integer, oneOf, pick, several } from './random';
import { findHardDigits } from './recorded/hardDigits';
import { letterCount, type Writer, writerPicker } from './recorded/writers';

/** Returns an endless source of labelled lines, about half recorded and half composed. */
export function createSampler(writers: Writer[]): () => Writing {
  const withLetters = writerPicker(writers, letterCount);
  const withWords = writerPicker(writers, ({ words }) => words.length);
  const withNumbers = writerPicker(writers, (writer) => writer.numbers.length);
  const withDigitPairs = writerPicker(writers, ({ digitPairs }) => digitPairs.length);
  const words = writers.flatMap((writer) => writer.words);
  const capitalised = words.filter(({ text }) => /^[A-Z][a-z]/.test(text));
  const lines = writers.flatMap((writer) => writer.lines);
  const hardDigits = findHardDigits(writers);

  function recordedLine(): Writing {
    const line = pick(lines);
    const length = integer(2, 6);
    const first = integer(0, Math.max(0, line.length - length));
    return join(line.slice(first, first + length), ' ');
  }

  function composedLine() {
    const hand = inventHand(writers, withLetters());
    return setLine(spellWords(phrase(), hand), hand);
  }

  function hardNumbers() {
    const usual = inventHand(writers, withLetters());
    const glyph = (character: string) => {
      const hard = hardDigits.get(character);
      if (!hard) return usual.glyph(character);
      return oneOf(
        [5, () => pick(hard)],
        [2, () => drawDigit(character) ?? pick(hard)],
        [3, () => addHooks(usual.glyph(character))]
      );
    };
    const hand = { ...usual, glyph };
    const text = chance(0.5) ? `${bookName()} ${numbers()}` : several(1, 2, numbers).join('; ');
    return setLine(spellWords(text, hand), hand);
  }

  /** Real cursive, which composing cannot imitate, beside a reference's numbers. */
  function recordedWords() {
    const hand = inventHand(writers, withWords());
    const own = () => fitRecorded(pick(hand.writer.words), hand);
    const name = chance(0.5) ? [fitRecorded(pick(capitalised), hand)] : several(1, 2, own);
    const rest = chance(0.6) ? spellWords(numbers(), hand) : [];
    return setLine([...name, ...rest, ...several(0, 1, own)], hand);
  }

  function recordedNumber() {
    const hand = inventHand(writers, withNumbers());
    const pieces = [...several(0, 1, () => pick(capitalised)), pick(hand.writer.numbers)];
    return setLine(
      pieces.map((piece) => fitRecorded(piece, hand)),
      hand
    );
  }

  function recordedDigits() {
    const hand = inventHand(writers, withDigitPairs());
    const [chapter, verse] = several(2, 2, () => pick(hand.writer.digitPairs));
    return setLine([...spellWords(bookName(), hand), setPlace(chapter, verse, hand)], hand);
  }

  return () => {
    const { text, ink } = oneOf(
      [33, composedLine],
      [18, hardNumbers],
      [22, () => pick(words)],
      [8, recordedLine],
      [12, recordedWords],
      [2, recordedNumber],
      [2, recordedDigits],
      [3, () => typeset(phrase())]
    );
    return { text, ink: distort(ink) };
  };
}

import { boxOfStrokes } from '@/lib/ink/stroke';
import { scaleReadings } from '@/lib/scripture/place';
import { findWrappedMentions } from '@/lib/scripture/wrapping';
import { isLikelyReference } from './detection';
import type { InkMention, LineReading } from './reading';

/** The words of a line that have a character between two positions of its text. */
function wordsWithin(line: LineReading, start: number, end: number) {
  let at = 0;
  let stroke = 0;
  return line.words.flatMap((word) => {
    const isWithin = at < end && at + word.text.length > start;
    const strokeIds = line.strokeIds.slice(stroke, stroke + word.strokeCount);
    at += word.text.length + 1;
    stroke += word.strokeCount;
    return isWithin ? { ...word, strokeIds } : [];
  });
}

/** A wrapped reference owns its strokes on both lines, and has the box of its lower part. */
function wrappedMentions(upper: LineReading, lower: LineReading): InkMention[] {
  const seam = upper.text.length + 1;
  return findWrappedMentions(upper.text, lower.text).map(({ start, end, readings }) => {
    const below = wordsWithin(lower, start - seam, end - seam);
    const words = [...wordsWithin(upper, start, end), ...below];
    const legibility = words.reduce((product, { confidence }) => product * confidence, 1);
    return {
      readings: scaleReadings(readings, legibility),
      rawText: `${upper.text} ${lower.text}`.slice(start, end),
      strokeIds: words.flatMap(({ strokeIds }) => strokeIds),
      box: boxOfStrokes(below),
    };
  });
}

export const shareInk = (a: { strokeIds: readonly string[] }, b: typeof a) =>
  a.strokeIds.some((id) => b.strokeIds.includes(id));

/** The likely references of each line. One that wraps goes with the line on which it ends. */
export function mentionsByLine(lines: readonly LineReading[]): InkMention[][] {
  const byLine = lines.map(({ mentions }) => mentions.filter(isLikelyReference));
  lines.forEach((line, at) => {
    if (at === 0 || !line.continues) return;
    const wrapped = wrappedMentions(lines[at - 1], line).filter(isLikelyReference);
    const isUntouched = (mention: InkMention) => !wrapped.some((one) => shareInk(one, mention));
    byLine[at - 1] = byLine[at - 1].filter(isUntouched);
    byLine[at] = [...wrapped, ...byLine[at].filter(isUntouched)];
  });
  return byLine;
}

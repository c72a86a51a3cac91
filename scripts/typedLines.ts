import type { LineReading } from '@/lib/recognition/reading';
import { findMentions } from '@/lib/scripture/mentions';

const CHAR_WIDTH = 16;
const LINE_HEIGHT = 44;

/** Text as if it had been read without doubt from a page that has one stroke for each character. */
export function typedLines(page: string): LineReading[] {
  return page.split(/\r\n?|\n/).map((typed, row) => {
    const text = typed.trim().replace(/\s+/g, ' ');
    const inkOf = (start: number, end: number) => ({
      strokeIds: [...text.slice(start, end).matchAll(/\S/g)].map(
        ({ index }) => `${row}:${start + index}`
      ),
      box: {
        x: start * CHAR_WIDTH,
        y: row * LINE_HEIGHT,
        w: (end - start) * CHAR_WIDTH,
        h: LINE_HEIGHT / 2,
      },
    });
    return {
      ...inkOf(0, text.length),
      key: `${row}:${text}`,
      text,
      words: [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        text: word,
        alternatives: [],
        confidence: 1,
        strokeCount: word.length,
        box: inkOf(index, index + word.length).box,
      })),
      mentions: findMentions(text).map(({ start, end, readings }) => ({
        ...inkOf(start, end),
        readings,
        rawText: text.slice(start, end),
      })),
      continues: row > 0,
    };
  });
}

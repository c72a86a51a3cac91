import { randomUUID } from 'node:crypto';
import { chooseCandidates, resolveReadings } from '@/lib/recognition/detection';
import { lineKey } from '@/lib/recognition/lineKey';
import { typedLines } from '@/scripts/typedLines';
import { strokeThrough } from './notes';

/** The grid on which `typedLines` sets its text. */
export const COLUMN = 16;
export const ROW = 44;

/** One stroke for each character, which its id names, so that the text survives being stored. */
export function fixedText(text: string, { row = 0, column = 0, ...overrides } = {}) {
  return text.split('\n').flatMap((line, down) =>
    [...line.matchAll(/\S/g)].map(({ 0: char, index }) => {
      const [x, y] = [(column + index) * COLUMN, (row + down) * ROW];
      const corners = [
        [x, y],
        [x + COLUMN, y + ROW / 2],
      ];
      return strokeThrough(corners, { id: `${randomUUID()}.${char.charCodeAt(0)}`, ...overrides });
    })
  );
}

function readLines(strokes) {
  const rows = [];
  for (const stroke of strokes) {
    const row = Math.round(stroke.points[1] / ROW);
    rows[row] ??= [];
    rows[row][Math.round(stroke.points[0] / COLUMN)] = stroke;
  }
  return rows.flatMap((cells, row) => {
    const chars = Array.from(cells, (cell) => String.fromCharCode(cell?.id.split('.')[1] ?? 32));
    const [line] = typedLines(chars.join(''));
    const written = cells.filter(Boolean);
    const place = (part) => ({
      ...part,
      strokeIds: part.strokeIds?.map((id) => written[line.strokeIds.indexOf(id)].id),
      box: { ...part.box, x: part.box.x + written[0].points[0], y: row * ROW },
    });
    return {
      ...place(line),
      key: lineKey(written),
      words: line.words.map(place),
      mentions: line.mentions.map(place),
      continues: row - 1 in rows,
    };
  });
}

/**
 * Reads the ink of `fixedText` without a doubt. `linesRead` logs the lines that were not known
 * already, and `onRead` can be replaced to hold a reading up or to make it fail.
 */
export function fixedTextRecognizer(version = 'fixed') {
  const recognizer = {
    version,
    linesRead: [],
    onRead: async () => {},
    warmUp: async () => {},

    async readPage(strokes, known, pace) {
      await recognizer.onRead();
      await pace();
      const lines = readLines(strokes);
      const fresh = lines.filter(({ key }) => !known.some((line) => line.key === key));
      recognizer.linesRead.push(...fresh.map(({ text }) => text));
      return lines;
    },

    async guessPassage(strokes) {
      await recognizer.onRead();
      const lines = readLines(strokes);
      const readings = lines.flatMap(({ mentions }) => mentions.flatMap((one) => one.readings));
      const text = lines.map((line) => line.text).join(' ');
      return { text, candidates: chooseCandidates(resolveReadings(readings, [])) };
    },
  };
  return recognizer;
}

import type { ShapeKind } from '@/contract/bodies';
import { ruleHeights } from '@/lib/ink/page';
import { pointsFromSamples } from '@/lib/ink/points';
import { shapePoints } from '@/lib/ink/shapes';
import { HIGHLIGHTER_OPACITY, type Stroke } from '@/lib/ink/stroke';
import { handwrite, type Ink, type InkPoint, penStroke } from '@/test/support/handwriting';
import { highlighterColors, inkColors } from '@/theme/paper';
import type { SampleNote } from './notes';

type Drawn = Omit<Stroke, 'id' | 'createdAt' | 'box'>;

const LEFT = 84;
const SIZE = 25;
const HEADING_SIZE = 40;
const SLANT = 0.16;
const NARROWING = 0.9;

/** From -1 to 1, and never quite the same twice, so that no two letters come out alike. */
const wander = (at: number) => (Math.sin(at) + Math.sin(2.3 * at + 1.7)) / 2;

function line(path: InkPoint[], color: string, width = 2.4): Drawn {
  const samples = path.map(([x, y], at) => {
    return { x, y, pressure: 0.5 + 0.18 * wander(x / 9 + y / 6), t: at * 8 };
  });
  const points = pointsFromSamples(samples);
  return { tool: 'pen', shapeKind: null, color, width, opacity: 1, points };
}

function shape(kind: ShapeKind, from: InkPoint, to: InkPoint, color: string): Drawn {
  const points = Float32Array.from(shapePoints(kind, ...from, ...to));
  return { tool: 'shape', shapeKind: kind, color, width: 2, opacity: 1, points };
}

const sweep = (left: number, right: number, level: number) =>
  penStroke(
    [
      [left, level],
      [right, level],
    ],
    8
  ).map(([x, y]): InkPoint => [x, y + 1.5 * wander(x / 70 + y)]);

/** The font's letters, leaning and a little unsteady. */
function writeWord(word: string, left: number, baseline: number, size: number): Ink {
  const own = size * (1 + 0.06 * wander(left + baseline));
  return handwrite(word, { x: 0, y: 0, size: own }).map((stroke) =>
    stroke.map(([along, down]): InkPoint => {
      const x = left + along * NARROWING - down * SLANT;
      const drift = 1.4 * wander(x / 90 + baseline) + 0.8 * wander(x / 11 + baseline);
      return [
        x + 0.7 * wander(down / 7 + x / 13),
        baseline + down * (1 + 0.08 * wander(x / 17)) + drift,
      ];
    })
  );
}

function writeLine(text: string, baseline: number, { ink, accent, highlighter }: SampleNote) {
  const isHeading = text.startsWith('#');
  const size = isHeading ? HEADING_SIZE : SIZE;
  const space = 0.7 * size;
  const color = inkColors[isHeading || text.startsWith('>') ? accent : ink];
  const marks: Partial<Record<string, (left: number, right: number) => Drawn>> = {
    '*': (left, right) => ({
      ...line(sweep(left, right, baseline - size / 3), highlighterColors[highlighter], 20),
      tool: 'highlighter',
      opacity: HIGHLIGHTER_OPACITY,
    }),
    _: (left, right) => line(sweep(left, right, baseline + size / 2), inkColors[accent]),
    '{': (left, right) =>
      shape(
        'rect',
        [left - 12, baseline - size - 12],
        [right + 14, baseline + 14],
        inkColors[accent]
      ),
  };

  const strokes: Drawn[] = [];
  let x = LEFT;
  for (const part of text.replace(/^[#>] /, '').split(/([*_{].*?[*_}])/)) {
    const mark = marks[part[0]];
    const left = x;
    for (const word of (mark ? part.slice(1, -1) : part).match(/ |\S+/g) ?? []) {
      const written = writeWord(word, x, baseline, size);
      strokes.push(...written.map((path) => line(path, color, isHeading ? 3.2 : undefined)));
      x = word === ' ' ? x + space : Math.max(...written.flat().map(([right]) => right));
    }
    if (mark) strokes.push(mark(left, x));
  }
  return strokes;
}

/** Writes marked-up text, a line on each rule. */
export function writePage(text: string, note: SampleNote): Drawn[] {
  const rules = ruleHeights(note.ruling === 'none' ? 'wide' : note.ruling);
  return text.split('\n').flatMap((row, at) => writeLine(row, rules[at] - 4, note));
}

import { createCanvas, Path2D } from '@napi-rs/canvas';
import fc from 'fast-check';
import { OUTLINE_SCALE, outlineOf } from '@/lib/ink/outline';
import { shapePoints } from '@/lib/ink/shapes';
import { strokeThrough } from '../../support/notes';

const context = createCanvas(1, 1).getContext('2d');

function inkOf(stroke) {
  const outline = new Path2D(outlineOf(stroke.points, stroke));
  return (x, y) => context.isPointInPath(outline, x * OUTLINE_SCALE, y * OUTLINE_SCALE);
}

test('a stroke has no hole at any sample, however it loops or doubles back', () => {
  const step = fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.array(fc.tuple(step, step), { maxLength: 60, size: 'max' }), (steps) => {
      const path = [[100, 100]];
      for (const [dx, dy] of steps) path.push([path.at(-1)[0] + dx, path.at(-1)[1] + dy]);
      const isInked = inkOf(strokeThrough(path, { width: 6 }));
      expect(path.filter(([x, y]) => !isInked(x + 0.01, y + 0.01))).toEqual([]);
    }),
    { seed: 7, numRuns: 300 }
  );
});

test('the lightest tap leaves a dot wider than the line', () => {
  const isInked = inkOf(strokeThrough([[50, 50, 0.01]], { width: 2 }));
  expect([isInked(51.2, 50), isInked(50, 48.8), isInked(51.5, 50)]).toEqual([true, true, false]);
});

test('pressure widens the pen, but not the highlighter', () => {
  const path = Array.from({ length: 101 }, (_, x) => [x, 50, x / 100]);
  const pen = inkOf(strokeThrough(path, { width: 10 }));
  const highlighter = inkOf(strokeThrough(path, { width: 10, tool: 'highlighter' }));
  expect([pen(10, 54), pen(90, 56)]).toEqual([false, true]);
  expect([highlighter(10, 54), highlighter(90, 56)]).toEqual([true, false]);
});

test('straight sides keep their width to the end, and a flat triangle keeps its apex', () => {
  const points = shapePoints('triangle', 0, 0, 800, 60);
  const isInked = inkOf({ points, tool: 'shape', shapeKind: 'triangle', width: 10 });
  expect([isInked(10, 64.9), isInked(790, 64.9), isInked(400, -4)]).toEqual([true, true, true]);
});

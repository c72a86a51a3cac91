import fc from 'fast-check';
import { strokesSwept } from '@/lib/ink/erasing';
import { strokesLassoed } from '@/lib/ink/lasso';
import { strokeThrough } from '../../support/notes';
import { path } from '../../support/stage';

const along = ([x0, y0], [x1, y1], steps = 100) =>
  Array.from({ length: steps + 1 }, (_, i) => [
    x0 + ((x1 - x0) * i) / steps,
    y0 + ((y1 - y0) * i) / steps,
  ]);

test('the eraser takes exactly the strokes that come within its reach', () => {
  const point = fc.tuple(fc.nat(100), fc.nat(100));
  fc.assert(
    fc.property(
      fc.array(point, { minLength: 1, maxLength: 3 }),
      point,
      point,
      (corners, from, to) => {
        const swept = along(from, to);
        let gap = Infinity;
        for (const [x, y] of corners.flatMap((corner, i) =>
          along(corner, corners[i + 1] ?? corner)
        )) {
          for (const [u, v] of swept) {
            const squared = (x - u) ** 2 + (y - v) ** 2;
            if (squared < gap * gap) gap = squared ** 0.5;
          }
        }
        fc.pre(Math.abs(gap - 6) > 0.5);
        const sweep = { x0: from[0], y0: from[1], x1: to[0], y1: to[1], radius: 5 };
        expect(strokesSwept([strokeThrough(corners, { width: 2 })], sweep)).toHaveLength(
          gap < 6 ? 1 : 0
        );
      }
    ),
    { seed: 4, numRuns: 400 }
  );
});

describe('the lasso', () => {
  const lasso = (strokes, loop) => strokesLassoed(strokes, strokeThrough(loop).points);

  test('takes strokes that are mostly inside, and dots, even when it is not closed', () => {
    const mostly = strokeThrough(along([120, 150], [220, 150]));
    const half = strokeThrough(along([150, 160], [250, 160]));
    const dot = strokeThrough(path(150, 180));
    expect(lasso([mostly, half, dot], path(100, 100, 200, 100, 200, 200, 100, 200))).toEqual([
      mostly,
      dot,
    ]);
  });

  test('leaves what lies in a bay of the loop', () => {
    const horseshoe = path(0, 0, 100, 0, 100, 200, 200, 200, 200, 0, 300, 0, 300, 300, 0, 300);
    expect(lasso([strokeThrough(path(150, 100))], horseshoe)).toEqual([]);
  });

  test('takes the top stroke with a tap', () => {
    const [under, over] = [0, 1].map(() => strokeThrough(path(0, 50, 100, 50)));
    expect(lasso([under, over], path(50, 53))).toEqual([over]);
  });
});

import fc from 'fast-check';
import { drawWindow } from '@/lib/recognition/features';
import { placeLine } from '@/lib/recognition/featuresPlacement';
import { PLANES, VALUES_PER_STEP } from '@/lib/recognition/featuresShape';
import { handwrite, type Ink, penStroke, tracesOf } from '@/test/support/handwriting';

const DOT_PLANE = 8;

const place = (ink: Ink) => placeLine(tracesOf(ink));
const draw = (ink: Ink) => drawWindow(place(ink), 0);
const total = (values: Float32Array) => values.reduce((sum, value) => sum + value, 0);
const planeTotal = (picture: Float32Array, plane: number) =>
  total(picture.filter((_, i) => i % PLANES === plane));
const difference = (a: Float32Array, b: Float32Array) =>
  total(a.map((value, i) => Math.abs(value - b[i]))) / total(a);

describe('the picture of a line', () => {
  const picture = draw(handwrite('John 3:16'));

  it('is the one that the bundled network was trained on', () => {
    const totals = Array.from({ length: PLANES }, (_, i) => Math.round(planeTotal(picture, i)));
    expect(totals).toEqual([22, 10, 57, 19, 16, 11, 7, 13, 6, 22]);
  });

  it('is the same for tiny and huge writing anywhere on the page', () => {
    for (const size of [6, 150]) {
      const other = draw(handwrite('John 3:16', { size, x: 700, y: 1300 }));
      expect(difference(picture, other)).toBeLessThan(0.01);
    }
  });

  it('does not depend on the order of the strokes', () => {
    expect(difference(picture, draw(handwrite('John 3:16').reverse()))).toBeLessThan(1e-4);
  });

  it('changes little with the sampling rate', () => {
    expect(difference(picture, draw(handwrite('John 3:16', { step: 30 })))).toBeLessThan(0.1);
  });

  it('shows tapped dots', () => {
    expect(planeTotal(draw(handwrite('316')), DOT_PLANE)).toBe(0);
    expect(planeTotal(draw(handwrite('3:16')), DOT_PLANE)).toBeGreaterThan(2);
  });

  it('is the same where two windows overlap', () => {
    const line = place(handwrite('For God so loved the world, John 3:16'));
    const steps = (first: number, from: number, to: number) =>
      drawWindow(line, first).slice(
        (from - first) * VALUES_PER_STEP,
        (to - first) * VALUES_PER_STEP
      );
    expect(difference(steps(0, 41, 63), steps(40, 41, 63))).toBeLessThan(1e-4);
  });

  it('is finite and of bounded width for any ink', () => {
    const coordinate = fc.oneof(fc.constant(500), fc.integer({ min: 0, max: 1024 }));
    const stroke = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
    fc.assert(
      fc.property(fc.array(stroke, { minLength: 1, maxLength: 4 }), (ink) => {
        expect(place(ink).steps).toBeLessThan(1100);
        expect(Number.isFinite(total(draw(ink)))).toBe(true);
      }),
      {
        seed: 1,
        examples: [
          [[[[5, 5]]]],
          [
            [
              penStroke([
                [0, 9],
                [900, 9],
              ]),
            ],
          ],
        ],
      }
    );
  });
});

describe('placing a line', () => {
  const degreesOf = (ink: Ink) => {
    const { perX, perY } = place(ink).column;
    return (Math.atan2(perY, perX) * 180) / Math.PI;
  };

  it.each([-20, 12])('levels writing that slopes by %d degrees', (slope) => {
    expect(Math.abs(degreesOf(handwrite('see Romans 8:28 again', { slope })) - slope)).toBeLessThan(
      2
    );
  });

  it('does not take the shapes of a few characters for a slope', () => {
    expect(Math.abs(degreesOf(handwrite('v. 3')))).toBeLessThan(4);
  });

  it('gives each stroke its own stretch of the steps', () => {
    const { spans, steps } = place(handwrite('0 6 9'));
    const edges = [0, ...spans.flatMap(({ from, to }) => [from, to]), steps];
    expect(edges).toHaveLength(8);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  });

  it('leaves cramped writing two steps for each character', () => {
    const text = 'Hebrews 4:12';
    const cramped = handwrite(text).map((stroke) => stroke.map(([x, y]) => [x / 2.5, y]));
    expect(place(cramped).steps).toBeGreaterThanOrEqual(2 * text.length);
  });
});

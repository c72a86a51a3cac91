import fc from 'fast-check';
import { packPoints, unpackPoints } from '@/lib/ink/packing';
import { pointsFromSamples } from '@/lib/ink/points';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const sample = fc.record({
  x: between(-50, 1100),
  y: between(-50, 1400),
  pressure: between(0, 1),
  t: fc.integer({ min: 0, max: 600_000 }),
});

test('points come back to a tenth of a unit, and packing them again changes nothing', () => {
  fc.assert(
    fc.property(fc.array(sample, { minLength: 1 }), (samples) => {
      const points = pointsFromSamples(samples);
      const packed = packPoints(points);
      const unpacked = unpackPoints(packed);
      expect(unpacked).toHaveLength(points.length);
      const tolerance = [0.051, 0.051, 0.0051, 0];
      expect(points.every((value, i) => Math.abs(value - unpacked[i]) <= tolerance[i % 4])).toBe(
        true
      );
      expect(packPoints(unpacked)).toBe(packed);
    }),
    { seed: 1 }
  );
});

test('handwriting takes about four bytes a point', () => {
  const loop = Array.from({ length: 300 }, (_, i) => ({
    x: 500 + i + 20 * Math.cos(i / 8),
    y: 700 + 20 * Math.sin(i / 8),
    t: i * 8,
  }));
  expect(Buffer.from(packPoints(pointsFromSamples(loop)), 'base64')).toHaveLength(1202);
});

test('any text gives whole points or null', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.base64String()), (text) => {
      const points = unpackPoints(text);
      expect(points === null || (points.length > 0 && points.length % 4 === 0)).toBe(true);
    }),
    { seed: 2, numRuns: 1000 }
  );
});

import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { chaptersToMap, readPlace, shadeOf } from '@/lib/search/citations';
import { excerptAround } from '@/lib/search/excerpt';
import { inkWordsOf } from '@/lib/search/inkWords';
import { lettersOf } from '@/lib/search/slips';

test.each([
  [
    { book: 'ROM', chapter: 8 },
    { book: 'ROM', chapter: 8 },
  ],
  [{ book: 'rom' }, { book: 'ROM' }],
  ...[0, 17, -1, 1.5, Number.NaN].map((chapter) => [{ book: 'ROM', chapter }, { book: 'ROM' }]),
  [{ book: 'constructor', chapter: 1 }, {}],
  [undefined, {}],
])('the address %j is the place %j', (address, place) => {
  expect(readPlace(address)).toEqual(place);
});

test('shades deepen with mentions, and a lone mention is always the palest', () => {
  expect([0, 1, 2, 4, 6].map((count) => shadeOf(count, 6))).toEqual([0, 1, 2, 3, 3]);
  expect([1, 5, 20, 300].map((count) => shadeOf(count, 300))).toEqual([1, 1, 2, 3]);
  expect(shadeOf(1, 1)).toBe(1);
});

test('a long chapter map keeps only the rows that matter', () => {
  const psalms = Array.from({ length: 150 }, (_, at) => Number(at === 22 || at === 149));
  expect(chaptersToMap([0, 1, 0, 0], 2)).toEqual([1, 2, 3, 4]);
  expect(chaptersToMap(psalms, 4)).toEqual([21, 22, 23, 24, 149, 150]);
  expect(chaptersToMap(psalms, 4, 150)).toEqual([149, 150]);
});

test('an excerpt shows all of its mark, in the shape of its strip', () => {
  const marks = fc
    .record({ x: fc.nat(1024), y: fc.nat(1300), w: fc.nat(1024), h: fc.nat(400) })
    .filter(({ x, w }) => x + w <= 1024);
  const holds = fc.property(marks, fc.integer({ min: 200, max: 700 }), (mark, width) => {
    const { x, y, w, h } = excerptAround(mark, width, 84);
    const room = [mark.x - x, mark.y - y, x + w - mark.x - mark.w, y + h - mark.y - mark.h];
    expect(Math.min(...room)).toBeGreaterThan(-0.001);
    expect(w / h).toBeCloseTo(width / 84);
  });
  fc.assert(holds, { seed: 1 });
});

test('comparing letters never rules out a term that is close enough', () => {
  const word = fc.stringMatching(/^[a-z0-9]{1,8}$/);
  const holds = fc.property(word, word, word, (stem, one, other) => {
    const missing = lettersOf(stem + one) & ~lettersOf(stem + other);
    expect(missing.toString(2).replaceAll('0', '').length).toBeLessThanOrEqual(
      distance(one, other)
    );
  });
  fc.assert(holds, { seed: 1 });
});

test('words that nearly touch are also filed as one', () => {
  const word = (text, x) => ({
    text,
    alternatives: [],
    confidence: 1,
    box: { x, y: 0, w: 90, h: 30 },
  });
  const words = [word('For', 0), word('giveness,', 100), word('-', 220), word('free', 340)];
  expect(inkWordsOf({ words }).map(({ term }) => term)).toEqual([
    'for',
    'giveness',
    'free',
    'forgiveness',
  ]);
});

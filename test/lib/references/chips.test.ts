import fc from 'fast-check';
import { boxesOverlap } from '@/lib/ink/box';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import { layOutChips } from '@/lib/references/chips';
import { handwrite } from '../../support/handwriting';
import { strokeThrough } from '../../support/notes';

const SIZE = { height: 28, widthOf: () => 90 };
const PROSE = 'the quick brown fox jumps over the lazy dog again';

const write = (text, x, y) => handwrite(text, { x, y }).map((path) => strokeThrough(path));

const referenceTo = (ink, fields = {}) => ({
  strokeIds: ink.map(({ id }) => id),
  status: 'confirmed',
  source: 'device',
  ...fields,
});

const chipFor = (ink, ...around) =>
  layOutChips([referenceTo(ink)], [ink, ...around].flat(), SIZE)[0];

describe('a chip goes', () => {
  test('above its ink', () => {
    const { box, parts } = chipFor(write('John 3:16', 300, 200));
    expect(box.x).toBe(parts[0].x);
    expect(box.y + box.h).toBeLessThan(parts[0].y);
  });

  test('to the left when there is writing above', () => {
    const { box, parts } = chipFor(write('John 3:16', 300, 200), write(PROSE, 10, 156));
    expect(box.x + box.w).toBeLessThan(parts[0].x);
    expect(box.y + box.h).toBeGreaterThan(parts[0].y);
  });

  test("to the page's right edge when the left is taken too", () => {
    const { box, isIcon } = chipFor(write('John 3:16', 40, 200), write(PROSE, 10, 156));
    expect(PAGE_WIDTH - box.x - box.w).toBeLessThan(10);
    expect(isIcon).toBe(false);
  });

  test('down to an icon when its line is full', () => {
    const around = [write(PROSE, 10, 156), write(PROSE, 280, 200)];
    const { box, isIcon } = chipFor(write('John 3:16', 50, 200), ...around);
    expect(isIcon).toBe(true);
    expect(box.x + box.w).toBeLessThan(55);
  });

  test('over highlights, and inside a frame around its paragraph', () => {
    const ink = write('John 3:16', 300, 200);
    const through = (...xy) => xy.flatMap((x, at) => (at % 2 ? [] : [[x, xy[at + 1]]]));
    const frame = strokeThrough(through(20, 20, 990, 20, 990, 600, 20, 600, 20, 20));
    const highlight = strokeThrough(through(200, 150, 600, 150), { tool: 'highlighter' });
    expect(chipFor(ink, frame, highlight)).toEqual(chipFor(ink));
  });
});

test('chips stay on the page, apart, and out of the way of the pen, at any zoom', () => {
  const anyRows = fc.uniqueArray(fc.tuple(fc.nat(29), fc.nat(800)), { selector: ([row]) => row });
  fc.assert(
    fc.property(anyRows, fc.constantFrom(0.35, 0.6, 1, 4), (rows, scale) => {
      const inks = rows.map(([row, x]) => write('Ps 23:1', x, 36 + row * 44));
      const size = { height: 28 / scale, widthOf: () => 90 / scale };
      const references = inks.map((ink) => referenceTo(ink));
      const chips = layOutChips(references, inks.flat(), size);
      expect(chips).toHaveLength(rows.length);
      for (const { box, parts, isIcon } of chips) {
        expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
        expect(box.x + box.w <= PAGE_WIDTH && box.y + box.h <= PAGE_HEIGHT).toBe(true);
        // An icon that is taller than a line may have nowhere clear to go.
        if (isIcon && size.height > 44) continue;
        expect(boxesOverlap(box, { ...parts[0], w: parts[0].w + 60 })).toBe(false);
        const touching = chips.filter((other) => other.box !== box && boxesOverlap(other.box, box));
        expect(touching.filter((other) => !other.isIcon || size.height < 44)).toEqual([]);
      }
    }),
    { seed: 2, numRuns: 100 }
  );
});

test('an icon never sits nearer to another reference than to its own', () => {
  const inks = [write('Rom 5:8', 50, 200), write('1 John 4:19', 400, 200)];
  const around = [write(PROSE, 10, 156), write('and then', 230, 200), write(PROSE, 680, 200)];
  const references = inks.map((ink) => referenceTo(ink));
  const [first, second] = layOutChips(references, [...inks, ...around].flat(), SIZE);
  expect([first.isIcon, second.isIcon]).toEqual([true, true]);
  expect(first.box.x).toBeLessThan(50);
  expect(boxesOverlap(second.box, second.parts[0])).toBe(true);
});

describe('before the page is read again', () => {
  const ink = write('John 3:16', 300, 200);
  const corrected = referenceTo(ink, { status: 'corrected', source: 'user' });

  test('a chip moves with its ink', () => {
    const moved = write('John 3:16', 400, 700).map((one, at) => ({ ...one, id: ink[at].id }));
    const [{ box }] = layOutChips([referenceTo(ink)], moved, SIZE);
    expect(box.x - chipFor(ink).box.x).toBeCloseTo(100);
    expect(box.y - chipFor(ink).box.y).toBeCloseTo(500);
  });

  test('a reading goes with any erased stroke, and a correction with the last', () => {
    expect(layOutChips([referenceTo(ink)], ink.slice(1), SIZE)).toEqual([]);
    expect(layOutChips([corrected], ink.slice(-1), SIZE)).toHaveLength(1);
    expect(layOutChips([corrected], [], SIZE)).toEqual([]);
  });
});

test('a reference that wraps is underlined on both lines', () => {
  const { parts } = chipFor([...write('Romans', 800, 200), ...write('8:28', 60, 244)]);
  expect(parts.map(({ x }) => x > 500)).toEqual([true, false]);
});

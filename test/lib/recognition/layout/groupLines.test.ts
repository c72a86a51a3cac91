import fc from 'fast-check';
import { unpaced } from '@/lib/pace';
import { groupLines } from '@/lib/recognition/layout/groupLines';
import {
  handwrite,
  type Ink,
  type InkPoint,
  penStroke,
  tracesOf,
} from '@/test/support/handwriting';

const SEEDED = { seed: 316, numRuns: 100 };

const group = (ink: Ink) => groupLines(tracesOf(ink), unpaced);

/** Expects `written` to be grouped into exactly `lines`, in that order. */
async function expectLines(written: Ink, lines: Ink[]) {
  const traces = tracesOf(written);
  const found = await groupLines(traces, unpaced);
  expect(found.map(({ strokes }) => strokes.map((stroke) => traces.indexOf(stroke)))).toEqual(
    lines.map((line) => line.map((stroke) => written.indexOf(stroke)).sort((a, b) => a - b))
  );
}

/** Strokes from corners written as "x,y x,y". */
const draw = (...paths: string[]): Ink =>
  paths.map((path) => penStroke(path.split(' ').map((xy) => xy.split(',').map(Number))));

const curve = (at: (turn: number) => InkPoint): Ink => [
  Array.from({ length: 120 }, (_, i) => at((2 * Math.PI * i) / 119)),
];

describe('a line of writing', () => {
  const text = fc.constantFrom(
    'John 3:16',
    '1 John 4:7-11',
    'Philippians 4:6-7, 13',
    'see Rom. 3:23; 6:23 (again)',
    'HEBREWS 11:1',
    'giving joy in Ps 40'
  );

  it('stays whole at any size, slope and sampling rate', async () => {
    const hand = fc.record({
      size: fc.integer({ min: 8, max: 90 }),
      slope: fc.integer({ min: -20, max: 20 }),
      step: fc.integer({ min: 1, max: 30 }),
      style: fc.constantFrom('print', 'script'),
    });
    await fc.assert(
      fc.asyncProperty(text, hand, (words, options) => {
        const line = handwrite(words, { y: 600, ...options });
        return expectLines(line, [line]);
      }),
      SEEDED
    );
  });

  it('stays whole in whatever order its strokes were written', async () => {
    const lines = [handwrite('Philippians 4:6-7'), handwrite('1 John 4:11', { y: 256 })];
    const written = fc.shuffledSubarray(lines.flat(), { minLength: lines.flat().length });
    await fc.assert(
      fc.asyncProperty(written, (ink) => expectLines(ink, lines)),
      SEEDED
    );
  });

  it('stays whole across wide gaps', async () => {
    const line = handwrite('Psalm      1 1 9  :  1 0 5');
    await expectLines(line, [line]);
  });

  it('keeps a capital as wide and flat as a bar', async () => {
    const line = [...draw('10,166 92,166 10,200 95,200'), ...handwrite('ech 4:6')];
    await expectLines(line, [line]);
  });

  it('takes numbers that fill a blank later', async () => {
    const [book, next] = [handwrite('Romans'), handwrite('all things for good', { y: 256 })];
    const numbers = handwrite('8:28', { x: 320 });
    await expectLines([...book, ...next, ...numbers], [[...book, ...numbers], next]);
  });

  it('is unchanged by each stroke of the next line', async () => {
    await fc.assert(
      fc.asyncProperty(text, text, fc.nat(40), async (first, second, count) => {
        const line = handwrite(first);
        const next = handwrite(second, { y: 256 }).slice(0, count);
        expect((await group([...line, ...next]))[0]).toEqual((await group(line))[0]);
      }),
      SEEDED
    );
  });
});

describe('a page', () => {
  it.each([
    ['touching lines', [handwrite('giving joy, Phil 4:4'), handwrite('1 John 1:9', { y: 235 })]],
    [
      'sloping lines',
      [200, 250, 300].map((y) => handwrite('as it is in Isaiah 40:31', { y, slope: 12 })),
    ],
    [
      'tiny writing under a huge heading',
      [handwrite('Psalm 23', { size: 120 }), handwrite('with Micah 6:8', { y: 230, size: 9 })],
    ],
    [
      'a short line between long ones',
      [handwrite('read John 3:'), handwrite('16', { y: 244 }), handwrite('and pray', { y: 288 })],
    ],
    [
      'two columns',
      [100, 370].flatMap((x) => [200, 256, 312].map((y) => handwrite('John 3:16', { x, y }))),
    ],
  ])('keeps apart %s', (_, lines) => expectLines(lines.flat(), lines));

  it('reads from the top, whichever line was written first', async () => {
    const lines = ['Acts 2:38', 'Titus 3:5', 'Jude 24'].map((words, i) =>
      handwrite(words, { y: 200 + 56 * i })
    );
    await expectLines([...lines[2], ...lines[0], ...lines[1]], lines);
  });

  it('keeps a margin note out of the line beside it', async () => {
    const body = [200, 256, 312].map((y) => handwrite('12 were chosen', { x: 200, y }));
    const note = handwrite('Mark 3', { x: 30, y: 256, size: 20 });
    await expectLines([...body.flat(), ...note], [...body, note]);
  });

  it('has no lines without letters', async () => {
    expect(await group([])).toEqual([]);
    expect(await group(draw('5,5', '5,5', '100,100 600,100', '512,0 512,1300'))).toEqual([]);
  });

  it('puts no stroke of any scribble in two lines', async () => {
    const point = fc.tuple(fc.integer({ min: -50, max: 150 }), fc.integer({ min: -50, max: 150 }));
    const scribble = fc.array(fc.array(point, { minLength: 1, maxLength: 4 }), { size: 'medium' });
    await fc.assert(
      fc.asyncProperty(scribble, async (ink) => {
        const strokes = (await group(ink)).flatMap((line) => line.strokes);
        expect(new Set(strokes).size).toBe(strokes.length);
      }),
      SEEDED
    );
  });

  it('is abandoned when its pace throws', async () => {
    const pace = () => Promise.reject(new Error('The ink changed'));
    await expect(groupLines(tracesOf(handwrite('Jude')), pace)).rejects.toThrow('The ink changed');
  });
});

describe('drawings by a reference', () => {
  const reference = handwrite('John 3:16');

  it.each([
    ['an underline', draw('98,206 320,208')],
    ['a double underline', draw('98,205 320,207 105,213')],
    ['a wavy underline', curve((t) => [100 + 35 * t, 210 + 4 * Math.sin(12 * t)])],
    ['a circle', curve((t) => [208 + 135 * Math.cos(1.1 * t), 186 + 34 * Math.sin(1.1 * t)])],
    ['a circle round the verse', curve((t) => [290 + 30 * Math.cos(t), 186 + 24 * Math.sin(t)])],
    ['a box', draw('88,162 328,162 328,210 88,210 88,164')],
    ['a box of two strokes', draw('88,162 88,210 328,210', '90,162 328,162 328,208')],
    [
      'a box of four strokes',
      draw('88,162 328,162', '88,210 328,210', '88,162 88,210', '328,162 328,210'),
    ],
    ['an arrow', draw('330,186 380,186', '368,174 381,186 368,198')],
    ['an arrow of one stroke', draw('330,186 390,186 378,176 390,186 378,196')],
    ['an arrow of three strokes', draw('30,186 85,186', '73,175 85,186', '85,186 73,197')],
    ['a dot for a bullet', draw('75,187')],
    ['a dash for a bullet', draw('60,187 78,187')],
    ['a star', draw('450,90 505,270 360,160 540,160 395,270 450,90')],
    ['a cross', draw('380,140 380,290', '340,185 420,185')],
    ['a divider', draw('335,60 335,700')],
  ])('leave out %s', async (_, drawing) => {
    await expectLines([...reference, ...drawing], [reference]);
    await expectLines([...drawing, ...reference], [reference]);
  });
});

describe('wrapping', () => {
  it.each([
    ['the next line', true, handwrite('8:28', { y: 256 })],
    ['a line far below', false, handwrite('8:28', { y: 420 })],
    ['another column', false, handwrite('8:28', { x: 700, y: 256 })],
    ['a much smaller line', false, handwrite('8:28', { y: 240, size: 9 })],
    ['a bulleted line', false, [...draw('75,243'), ...handwrite('8:28', { y: 256 })]],
  ])('onto %s is %s', async (_, continues, next) => {
    const lines = await group([...handwrite('as in Romans'), ...next]);
    expect(lines.map((line) => line.continues)).toEqual([false, continues]);
  });
});

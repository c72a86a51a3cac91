import { unpaced } from '@/lib/pace';
import { findReferences } from '@/lib/recognition/findReferences';
import { formatPassage } from '@/lib/scripture/passage';
import { createInkRecognizer } from '@/services/recognition/createInkRecognizer';
import { createNodeNetwork } from '@/services/recognition/nodeNetwork';
import { describeChips } from '../../lib/recognition/chips';
import { handwrite, tracesOf } from '../../support/handwriting';

const network = createNodeNetwork();
const run = jest.spyOn(network, 'run');
const recognizer = createInkRecognizer(network);

const read = (ink, known = []) => recognizer.readPage(tracesOf(ink), known, unpaced);

test.each([
  ['John 3:16', 'John 3:16'],
  ['Jude 3:5', '?Jude 3:5'],
  ['Rom 8:1 John 5:24', 'Romans 8:1 | John 5:24'],
  ['Col 3:1-4, 12; 4:2', 'Colossians 3:1-4 | Colossians 3:12 | Colossians 4:2'],
  ['Isa 6:8\nI Sam 6:8', 'Isaiah 6:8 | 1 Samuel 6:8'],
  ['Luke 15\nthe father runs\nv. 20', 'Luke 15 | Luke 15:20'],
  ['all things work, see Romans\n8:28 for good', 'Romans 8:28'],
  ['Room 4\nMeet at 7:30', ''],
])('ink that says %j gets the chips "%s"', async (text, chips) => {
  expect(describeChips(findReferences(await read(handwrite(text))).references)).toBe(chips);
});

test.each([0, -8, 8])(
  'at a slope of %d°, a chip and each word own just their ink',
  async (slope) => {
    const words = ['we', 'read', 'Matthew', '5:14', 'with', 'joy'];
    const counts = words.map((word) => handwrite(word).length);
    const ink = handwrite(words.join(' '), { slope });
    const [line] = await read(ink);
    const first = counts[0] + counts[1];
    const own = tracesOf(ink).slice(first, first + counts[2] + counts[3]);
    expect(line.words.map(({ strokeCount }) => strokeCount)).toEqual(counts);
    expect(new Set(findReferences([line]).references[0].strokeIds)).toEqual(
      new Set(own.map(({ id }) => id))
    );
  }
);

test('only a line that has changed or moved is read again', async () => {
  const kept = handwrite('John 3:16', { y: 200 });
  const known = await read([...kept, ...handwrite('Ps 23', { y: 400 })]);
  run.mockClear();
  const lines = await read([...kept, ...handwrite('Ps 23', { y: 600 })], known);
  expect(run).toHaveBeenCalledTimes(1);
  expect(lines[0]).toEqual(known[0]);
  expect(lines[1].mentions[0].box.y).toBeCloseTo(known[1].mentions[0].box.y + 200);
});

test('ink too vague for a chip gets a guess once the writer calls it a reference', async () => {
  const ink = handwrite('Song 2');
  expect(findReferences(await read(ink)).references).toEqual([]);
  const { text, candidates } = await recognizer.guessPassage(tracesOf(ink));
  expect([text, formatPassage(candidates[0])]).toEqual(['Song 2', 'Song of Songs 2']);
});

test('no ink and a lone dot give nothing to guess from', async () => {
  for (const ink of [[], [[[50, 50]]]]) {
    expect(await recognizer.guessPassage(tracesOf(ink))).toEqual({ text: '', candidates: [] });
  }
});

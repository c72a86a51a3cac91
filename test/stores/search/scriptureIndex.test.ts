import fc from 'fast-check';
import { comparePassages, formatPassage, passagesOverlap } from '@/lib/scripture/passage';
import { partOfBook } from '@/lib/search/citations';
import { anyPassage, passage } from '../../lib/scripture/passages';
import { fixedText } from '../../support/fixedText';
import { saveStrokes } from '../../support/references';
import { answerOf, hitName } from '../../support/search';
import { openDated } from './openDated';

test('books come in canon order, and a range counts in every chapter that it touches', async () => {
  const { write, index } = await openDated();
  expect(await index()).toMatchObject({ books: [], book: undefined });
  await write('Old', 'Phil 2:5\nActs 2:1\nRuth 1:16');
  await write('New', 'Phil 1:27-3:1', 'Phil 2:5');

  expect((await index()).book).toBe('RUT');
  const { books, chapters, mentions } = await index({ book: 'PHP', chapter: 2 });
  expect(books).toEqual([
    { book: 'RUT', count: 1 },
    { book: 'ACT', count: 1 },
    { book: 'PHP', count: 3 },
  ]);
  expect(chapters).toEqual([1, 3, 1, 0]);
  expect(mentions.items.map(hitName)).toEqual([
    'New: Philippians 1:27-3:1',
    'New: Philippians 2:5',
    'Old: Philippians 2:5',
  ]);
});

test('the stored index agrees with the rule for overlaps', async () => {
  const { write, services } = await openDated();
  const sampled = fc.sample(anyPassage, { seed: 3, numRuns: 4000 });
  const passages = sampled.filter(({ book }) => book === 'ROM' || book === 'PSA');
  const cited = passages.slice(0, 40).sort(comparePassages);
  await write('All', ...cited.map(formatPassage));
  const overlapping = (wanted) => cited.filter((one) => passagesOverlap(one, wanted));

  for (const wanted of passages) {
    const { items } = await services.search.mentions.find([wanted], cited.length);
    expect(items.map((mention) => mention.passage)).toEqual(overlapping(wanted));
  }
  const counts = await services.search.mentions.chapters('PSA');
  expect(counts).toEqual(counts.map((_, at) => overlapping(partOfBook('PSA', at + 1)).length));
});

test('an unclear reference is filed as a guess, and moves when it is corrected', async () => {
  const { write, index, caughtUp, services, stores } = await openDated();
  const { pageIds } = await write('Slip', 'Jude 3:5');
  const [amber] = await services.references.readings.references(pageIds);
  const guess = formatPassage(amber.candidates[0]);
  expect((await index()).mentions.items.map(hitName)).toEqual([`Slip: ${guess}?`]);

  await stores.correction.getState().confirm(amber, passage('LUK', 3, 5));
  await caughtUp();
  const { books, mentions } = await index();
  expect(books).toEqual([{ book: 'LUK', count: 1 }]);
  expect(mentions.items.map(hitName)).toEqual(['Slip: Luke 3:5']);
});

test('"also in" counts each other note once', async () => {
  const { write, stores } = await openDated();
  await write('Twice', 'Rom 8:28', 'Rom 8:28');
  await write('Chapter', 'Romans 8');
  await write('Nearby', 'Rom 8:29');
  const { noteId } = await write('Open', 'Rom 8:28');

  const query = stores.openAlsoIn(passage('ROM', 8, 28), noteId);
  expect(await answerOf(query)).toMatchObject({ notes: 2, items: [] });
  const { items } = await answerOf(query, 5);
  expect(items.map(hitName)).toEqual(['Chapter: Romans 8', 'Twice: Romans 8:28']);
});

test('"also in" asks the database nothing while the pen writes', async () => {
  const { write, stores, services } = await openDated();
  const { noteId, pageIds } = await write('Open', 'Rom 8:28');
  const query = stores.openAlsoIn(passage('ROM', 8, 28), noteId);
  const stop = query.getState().follow();
  await answerOf(query);

  const asked = jest.spyOn(services.search.mentions, 'elsewhere');
  await saveStrokes(services, pageIds[0], fixedText('amen', { row: 1 }));
  await services.device.nextTurn();
  stop();
  expect(asked).not.toHaveBeenCalled();
});

import { untilState } from '../../support/editor';
import { fixedTextRecognizer } from '../../support/fixedText';
import { openReferences, saveTextNote, testReferenceAdapters } from '../../support/references';
import { openSearch } from '../../support/search';
import { until } from '../../support/until';
import { openDated } from './openDated';

test('notes that arrive are read unasked, latest first, with the pages counted down', async () => {
  const { services, stores, recognizer, find } = await openDated();
  const left = new Set();
  stores.backgroundReading.subscribe(({ pagesLeft }) => pagesLeft > 0 && left.add(pagesLeft));
  await saveTextNote(services, ['older'], { title: 'Older' });
  await saveTextNote(services, ['first', 'second']);

  await untilState(stores.backgroundReading, ({ pagesRead }) => pagesRead === 3);
  expect(recognizer.linesRead).toEqual(['first', 'second', 'older']);
  expect([...left]).toEqual([3, 2, 1]);
  expect((await find('older')).handwriting).toEqual(['Older']);
});

test('nothing is read while the pen is down, and then the open page goes first', async () => {
  const { services, stores, recognizer, caughtUp } = await openDated();
  const { noteId, pageIds } = await saveTextNote(services, ['open']);
  await saveTextNote(services, ['imported']);
  stores.pen.getState().down();
  const finished = caughtUp();
  stores.noteReferences.getState().show({ noteId, pageIds });

  await untilState(stores.backgroundReading, ({ revision }) => revision > 0);
  await services.device.nextTurn();
  expect(recognizer.linesRead).toEqual([]);
  stores.pen.getState().lift();
  await finished;
  expect(recognizer.linesRead).toEqual(['open', 'imported']);
});

test('a restart carries on with what was unread, and indexes what was only read', async () => {
  const before = await openReferences();
  const { noteId, pageIds } = await saveTextNote(before.services, ['alpha', 'omega']);
  await before.stores.reader.read(noteId, pageIds[0]);

  const { stores, recognizer, find } = await openSearch(undefined, before.services);
  await stores.startup.getState().open();
  await until(async () => (await find('omega')).handwriting);
  expect(recognizer.linesRead).toEqual(['omega']);
  expect(await find('alpha')).toEqual({ handwriting: ['Untitled'] });
});

test("an older model's readings serve until the newer one has replaced them", async () => {
  const fixed = fixedTextRecognizer('older');
  const misreading = async (...page) =>
    JSON.parse(JSON.stringify(await fixed.readPage(...page)).replaceAll('mercy', 'rnerci'));
  const older = await openReferences(testReferenceAdapters({ ...fixed, readPage: misreading }));
  await older.stores.reader.read((await saveTextNote(older.services, ['great mercy'])).noteId);
  const { services, find, caughtUp } = await openSearch(undefined, older.services);
  await services.search.wordIndex.indexNext(() => {});

  expect(await find('great')).toEqual({ handwriting: ['Untitled'] });
  expect(await find('mercy')).toEqual({});
  await caughtUp();
  expect(await find('mercy')).toEqual({ handwriting: ['Untitled'] });
  expect(await find('rnerci')).toEqual({});
});

test('a model that cannot run is reported, is not tried on every note, and can be retried', async () => {
  const { services, stores, recognizer, caughtUp } = await openDated();
  for (let note = 0; note < 8; note++) await saveTextNote(services, ['waiting']);
  recognizer.onRead = jest.fn(() => Promise.reject(new Error('No model')));
  await caughtUp();
  expect(stores.backgroundReading.getState()).toMatchObject({ status: 'failed', pagesLeft: 8 });
  expect(recognizer.onRead).toHaveBeenCalledTimes(3);

  recognizer.onRead = async () => {};
  await caughtUp();
  expect(stores.backgroundReading.getState()).toMatchObject({ status: 'idle', pagesLeft: 0 });
});

test('one unreadable note does not hold up the others', async () => {
  const { services, stores, recognizer, caughtUp, find } = await openDated();
  await saveTextNote(services, ['legible']);
  await saveTextNote(services, ['damaged']);
  recognizer.onRead = jest.fn().mockRejectedValueOnce(new Error('Bad page'));
  await caughtUp();
  expect(stores.backgroundReading.getState()).toMatchObject({ status: 'failed', pagesLeft: 1 });
  expect(await find('legible')).toEqual({ handwriting: ['Untitled'] });
});

import { unpaced } from '@/lib/pace';
import { purgeWithoutAccount } from '@/services/sync/purge';
import { saveStrokes } from '../../support/references';
import { openDated } from './openDated';

async function openWithNote() {
  const app = await openDated();
  const note = await app.write('Secret', 'Rom 8:28 providence', 'John 3:16 everlasting');
  /** What the first page can still be found by. */
  const traces = async () => [
    ...Object.keys(await app.find('providence')),
    ...Object.keys(await app.find('rom 8')),
    ...(await app.index()).books.map(({ book }) => book).filter((book) => book === 'ROM'),
  ];
  return { ...app, ...note, traces };
}

const ALL = ['handwriting', 'references', 'ROM'];

test('erased ink leaves before it is read again, and an undo brings it back', async () => {
  const { services, pageIds, ink, traces, caughtUp, find } = await openWithNote();
  expect(await traces()).toEqual(ALL);

  await saveStrokes(services, pageIds[0], ink[0], { deleted: true });
  expect(await traces()).toEqual([]);
  await caughtUp();
  expect(await traces()).toEqual([]);
  expect(await find('everlasting')).toEqual({ handwriting: ['Secret'] });

  await saveStrokes(services, pageIds[0], ink[0]);
  await caughtUp();
  expect(await traces()).toEqual(ALL);
});

test('an erased word no longer narrows a passage', async () => {
  const { services, pageIds, ink, find } = await openWithNote();
  await saveStrokes(services, pageIds[0], ink[0].slice(-'providence'.length), { deleted: true });
  expect(await find('rom 8')).toEqual({ references: ['Secret: Romans 8:28'] });
  expect(await find('rom 8 providence')).toEqual({});
});

test('a dismissed reference leaves at once, and returns if that is undone', async () => {
  const { services, stores, pageIds, traces, caughtUp } = await openWithNote();
  const [reference] = await services.references.readings.references(pageIds);
  await stores.correction.getState().dismiss(reference);
  expect(await traces()).toEqual(['handwriting']);

  await stores.toasts.getState().current.action.onPress();
  stores.toasts.getState().dismiss();
  await caughtUp();
  expect(await traces()).toEqual(ALL);
});

test.each(['note', 'page'])('a deleted %s leaves, and returns from the trash', async (kind) => {
  const { services, noteId, pageIds, traces, find } = await openWithNote();
  const record =
    kind === 'note' ? { id: noteId, parentId: null } : { id: pageIds[0], parentId: noteId };
  await services.records.edit([{ ...record, kind, deleted: true }]);
  expect(await traces()).toEqual([]);
  expect(await find('secret')).toEqual(kind === 'note' ? {} : { titles: ['Secret'] });

  await services.library.trash.restore(record.id);
  expect(await traces()).toEqual(ALL);
});

test('a purge leaves nothing of a note in the indexes', async () => {
  const { services, noteId } = await openWithNote();
  const tables = ['mentions', 'mention_counts', 'word_pages', 'ink_words', 'terms'];
  const filled = () =>
    tables.filter((name) => services.sqlite.prepare(`SELECT 1 FROM ${name}`).get());
  expect(filled()).toEqual(tables);

  await services.library.notes.delete(noteId);
  const device = { ...services.device, now: () => Date.UTC(2030, 0, 1) };
  await purgeWithoutAccount({ ...services, device }, unpaced);
  expect(filled()).toEqual([]);
});

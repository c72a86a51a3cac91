import { tagNamed } from '@/lib/library/tags';
import { standingVerdicts } from '@/lib/references/verdicts';
import { exportText, importText } from '../support/backup';
import { sharedNote, syncInTurn } from './household';
import { correctionOf } from './samples';

const HOUR = 3_600_000;

test('ink that reaches the server late is still fetched', async () => {
  const { a, b, noteId, pageId, pass } = await sharedNote();
  await a.write(pageId, 'late');
  pass(HOUR);
  await b.write(pageId, 'prompt');
  await b.syncNow();
  pass(HOUR);
  await syncInTurn(a, b);
  expect(await b.inkOf(noteId)).toEqual(['first', 'late', 'prompt']);
});

test('a rename beats the one it saw from a tablet whose clock is fast', async () => {
  const { a, b, noteId } = await sharedNote({ clockErrorOfA: HOUR });
  await a.library.notes.rename(noteId, 'Lent');
  await syncInTurn(a, b);
  await b.library.notes.rename(noteId, 'Easter');
  await syncInTurn(b, a);
  for (const { notebook } of [a, b]) expect((await notebook.note(noteId)).title).toBe('Easter');
});

test('a page added offline and a later rename both survive', async () => {
  const { a, b, noteId, pass } = await sharedNote();
  await a.records.edit([{ kind: 'page', id: 'added', parentId: noteId, body: { position: 1 } }]);
  await a.write('added', 'second');
  pass(HOUR);
  await b.library.notes.rename(noteId, 'Easter');
  await syncInTurn(b, a, b);
  for (const tablet of [a, b]) {
    expect((await tablet.notebook.note(noteId)).title).toBe('Easter');
    expect(await tablet.inkOf(noteId)).toEqual(['first', 'second']);
  }
});

test('a deleted note stays gone when a tablet returns after the purge', async () => {
  const { a, b, noteId, passPurge } = await sharedNote();
  await a.library.notes.delete(noteId);
  await a.syncNow();
  passPurge();
  await syncInTurn(b, a);
  for (const tablet of [a, b]) {
    expect(await tablet.inkOf(noteId)).toBeNull();
    expect(tablet.rows().map(({ body }) => body)).toEqual([null, null, null]);
  }
});

test('tags made apart in different case become one that lists both notes', async () => {
  const { a, b, noteId } = await sharedNote();
  await a.library.notes.addNewTag(noteId, tagNamed('Psalms'));
  await b.library.notes.addNewTag(await b.library.notes.create('Lent', 'none'), tagNamed('psalms'));
  await syncInTurn(a, b, a);
  for (const { library } of [a, b]) {
    const { tags, counts } = await library.listing.filters();
    expect(tags.map(({ id }) => counts.get(id))).toEqual([2]);
  }
});

test('undoing a synced erase brings the ink and its correction back on both tablets', async () => {
  const { a, b, noteId, pageId } = await sharedNote();
  const chipsOn = async (tablet) =>
    standingVerdicts(await tablet.verdicts.on(pageId), new Set(await tablet.inkOf(noteId)));
  await a.verdicts.add(pageId, correctionOf(['first']));
  await a.editStroke('first', { deleted: true });
  await syncInTurn(a, b);
  expect(await chipsOn(b)).toEqual([]);

  await a.editStroke('first', { deleted: false });
  await syncInTurn(a, b);
  for (const tablet of [a, b])
    expect(await chipsOn(tablet)).toMatchObject([{ strokeIds: ['first'], status: 'corrected' }]);
});

test.each([
  ['at once', false],
  ['after the purge', true],
])('sync keeps a deleted note that a backup restores %s', async (_when, isPurged) => {
  const { a, b, noteId, passPurge } = await sharedNote();
  const backup = await exportText(a);
  await a.library.notes.delete(noteId);
  await a.syncNow();
  if (isPurged) passPurge();
  await syncInTurn(a, b);
  await importText(a, backup);
  await syncInTurn(a, b, a);
  for (const tablet of [a, b]) expect(await tablet.inkOf(noteId)).toEqual(['first']);
});

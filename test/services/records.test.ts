import { strokeToBody } from '@/lib/ink/stroke';
import { createCoreServices } from '@/services/core';
import { getRecords, putRecords } from '@/services/records/rows';
import { openCore, testDevice } from '../support/device';
import { saveNote, scribbles } from '../support/notes';
import { nodeSqlite } from '../support/sqlite';

async function inkedNote(deviceOverrides = {}) {
  const core = await openCore(deviceOverrides);
  const { noteId, pageIds } = await saveNote(core, { pages: [scribbles(3), scribbles(2)] });
  const record = async (id) => (await getRecords(core.database, [id])).get(id);
  const strokes = await core.notebook.strokes(pageIds[0]);
  const erase = (deleted) =>
    core.records.edit([{ kind: 'stroke', id: strokes[0].id, parentId: pageIds[0], deleted }]);
  return { ...core, noteId, pageId: pageIds[0], strokes, record, erase };
}

test('an edit beats the version it saw, even when the clock has gone back', async () => {
  let now = Date.UTC(2027, 0, 1);
  const { records, noteId, record, notebook } = await inkedNote({ now: () => now });
  now -= 3_600_000;
  await records.edit([{ kind: 'note', id: noteId, parentId: null, body: { title: 'Advent' } }]);
  expect((await record(noteId)).updatedAt).toBe('2027-01-01T00:00:00.001Z');
  expect(await notebook.note(noteId)).toMatchObject({ title: 'Advent', ruling: 'medium' });
});

test('erasing and restoring each raise the generation, and leave other strokes as they were', async () => {
  const { notebook, pageId, strokes, record, erase } = await inkedNote();
  await erase(true);
  const left = await notebook.strokes(pageId);
  expect(left).toHaveLength(2);
  expect(left[0]).toBe(strokes[1]);
  await erase(false);
  expect(await record(strokes[0].id)).toMatchObject({ generation: 2, deletedAt: null });
  expect(await notebook.strokes(pageId)).toEqual(strokes);
});

test('a deleted note counts all the ink under it, erased strokes too', async () => {
  const { records, notebook, noteId, record, erase } = await inkedNote();
  await erase(true);
  await records.edit([{ kind: 'note', id: noteId, parentId: null, deleted: true }]);
  expect((await record(noteId)).inkSeen).toBe(5);
  expect(await notebook.note(noteId)).toBeNull();
});

test('a deletion counts ink that is saved in the same transaction', async () => {
  const { records, noteId, pageId, strokes, record } = await inkedNote();
  await records.edit([
    { kind: 'stroke', id: 'late', parentId: pageId, body: strokeToBody(strokes[0]) },
    { kind: 'page', id: pageId, parentId: noteId, deleted: true },
  ]);
  expect((await record(pageId)).inkSeen).toBe(4);
});

test("a note's date follows its ink in whatever order the records arrive", async () => {
  let now = Date.UTC(2027, 0, 1);
  const { database, erase } = await inkedNote({ now: () => now });
  now = Date.UTC(2027, 0, 5);
  await erase(true);
  for (const order of ['ASC', 'DESC']) {
    const other = await openCore();
    await putRecords(
      other.database,
      await database.all(`SELECT * FROM records ORDER BY kind ${order}`),
      'synced'
    );
    expect(await other.database.all('SELECT changedAt FROM live_notes')).toEqual([
      { changedAt: '2027-01-05T00:00:00.000Z' },
    ]);
  }
});

test('a failed save changes nothing and announces nothing', async () => {
  const { disk, changes, notebook, pageId, erase } = await inkedNote();
  const listener = jest.fn();
  changes.subscribe(listener);
  disk.full = true;
  await expect(erase(true)).rejects.toThrow('full');
  expect(await notebook.strokes(pageId)).toHaveLength(3);
  expect(listener).not.toHaveBeenCalled();
});

test('a database from a newer release is refused and left as it is', async () => {
  const { connect, sqlite } = nodeSqlite();
  sqlite.pragma('user_version = 999');
  expect(await createCoreServices(connect, testDevice()).database.open()).toBe('tooNew');
  expect(sqlite.prepare('SELECT name FROM sqlite_schema').all()).toEqual([]);
});

test('a database that fails to open can be opened on a later try', async () => {
  const { connect, disk } = nodeSqlite();
  const { database } = createCoreServices(connect, testDevice());
  disk.full = true;
  await expect(database.open()).rejects.toThrow('full');
  disk.full = false;
  expect(await database.open()).toBe('ready');
});

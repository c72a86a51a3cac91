import { tagNamed } from '@/lib/library/tags';
import { putRecords } from '@/services/records/rows';
import { saveNote } from '@/test/support/notes';
import { until } from '@/test/support/until';
import { openLibrary } from './openLibrary';
import { pulled, writeOn } from './records';

const noteBody = (title, tagIds = []) =>
  JSON.stringify({ title, tagIds, ruling: 'wide', createdAt: '2026-01-01T00:00:00.000Z' });

test('a new note is untitled, with one stored page and the default ruling', async () => {
  const app = await openLibrary();
  app.writing.setState({ defaultRuling: 'narrow' });
  const id = await app.noteActions.create();
  expect(await app.notebook.note(id)).toMatchObject({ title: 'Untitled', ruling: 'narrow' });
  expect(await app.notebook.pages(id)).toHaveLength(1);
});

test('a note that cannot be created or deleted says so and changes nothing', async () => {
  const app = await openLibrary();
  const { noteId } = await saveNote(app, { title: 'Kept' });
  app.disk.full = true;
  expect(await app.noteActions.create()).toBeNull();
  expect(app.toast().message).toMatch(/could not be created/);
  await app.noteActions.delete(noteId);
  expect(app.toast().message).toMatch(/could not be saved/);
  expect(await app.titles()).toEqual(['Kept']);
});

test('the note last written in or renamed comes first', async () => {
  const app = await openLibrary();
  const ruth = await saveNote(app, { title: 'Ruth', pages: [[], []] });
  const job = await saveNote(app, { title: 'Job' });
  expect(await app.titles()).toEqual(['Job', 'Ruth']);
  await writeOn(app, ruth.pageIds[1]);
  expect(await app.titles()).toEqual(['Ruth', 'Job']);
  await app.noteActions.rename(job.noteId, 'Job 1');
  expect(await app.titles()).toEqual(['Job 1', 'Ruth']);
});

test('a card pictures the first page that is not deleted', async () => {
  const app = await openLibrary();
  const { noteId, pageIds } = await saveNote(app, { pages: [[], []] });
  for (const [i, id] of pageIds.entries()) {
    await app.records.edit([{ kind: 'page', id, parentId: noteId, deleted: true }]);
    expect((await app.list()).notes[0].firstPageId).toBe(pageIds[i + 1] ?? null);
  }
});

test('the list follows a sync while it is shown, and reads nothing while it is hidden', async () => {
  const app = await openLibrary();
  const hide = app.noteList.getState().follow();
  await until(() => app.noteList.getState().status === 'ready');
  const arrival = [pulled('note', 'a', noteBody('From afar'))];
  await putRecords(app.database, arrival, 'synced');
  app.changes.announce('sync', arrival);
  await until(() => app.noteList.getState().notes[0]?.title === 'From afar');

  hide();
  const reads = jest.spyOn(app.library.listing, 'notes');
  await saveNote(app, { title: 'Meanwhile' });
  expect(reads).not.toHaveBeenCalled();

  app.noteList.getState().follow();
  await until(() => app.noteList.getState().total === 2);
});

test('scrolling meets each of 500 notes of one date once, holding only those nearby', async () => {
  const app = await openLibrary();
  const notes = Array.from({ length: 500 }, (_, i) => pulled('note', `n${i}`, noteBody(`${i}`)));
  await putRecords(app.database, notes, 'synced');
  expect((await app.list()).count).toBe(500);

  const met = [];
  for (let top = 0; top < 500; top += 20) {
    app.noteList.getState().reach({ first: top, end: top + 20 });
    const onScreen = () => {
      const { notes, first } = app.noteList.getState();
      return notes.slice(top - first, top - first + 20);
    };
    await until(() => onScreen().length === 20);
    met.push(...onScreen().map(({ id }) => id));
    expect(app.noteList.getState().notes.length).toBeLessThan(150);
  }
  expect(met.sort()).toEqual(notes.map(({ id }) => id).sort());
});

test('a filter lists only its notes, and stays chosen until the last note of all goes', async () => {
  const app = await openLibrary();
  const psalms = tagNamed('Psalms');
  const tagged = await saveNote(app, { title: 'Shepherd' });
  const other = await saveNote(app, { title: 'Romans' });
  await app.library.notes.addNewTag(tagged.noteId, psalms);

  app.noteList.getState().filterBy(psalms);
  expect(await app.titles()).toEqual(['Shepherd']);
  await app.noteActions.delete(tagged.noteId);
  expect(await app.list()).toMatchObject({ filter: psalms, count: 0, total: 1, tags: [] });
  await app.noteActions.delete(other.noteId);
  expect(await app.list()).toMatchObject({ filter: null, total: 0 });
});

test.each(['not JSON', '7', '[]', '{"title":{}}', '{"tagIds":5}', '{"tagIds":["",null,"t","t"]}'])(
  'records whose body is %s stop neither a sync, the list nor the trash',
  async (body) => {
    const app = await openLibrary();
    const { noteId } = await saveNote(app, { title: 'Sound' });
    const deletedAt = '2026-05-01T00:00:00.000Z';
    const arrivals = [
      pulled('note', 'n', body),
      pulled('tag', 't', body),
      pulled('page', 'p', body, { parentId: noteId }),
      pulled('note', 'deleted-n', body, { deletedAt }),
      pulled('page', 'deleted-p', body, { parentId: noteId, deletedAt }),
    ];
    await putRecords(app.database, arrivals, 'synced');
    await putRecords(app.database, arrivals, 'synced');

    const { notes, count, tags } = await app.list();
    expect(notes[0].title).toBe('Sound');
    expect(notes).toHaveLength(count);
    expect(tags).toEqual([]);
    await app.trashList.getState().reload();
    expect(app.trashList.getState().status).toBe('ready');
  }
);

test('a failed load is not shown as an empty list, and can be retried', async () => {
  const app = await openLibrary();
  await saveNote(app);
  jest.spyOn(app.database, 'all').mockRejectedValueOnce(new Error('disk I/O error'));
  expect((await app.list()).status).toBe('failed');
  expect(await app.list()).toMatchObject({ status: 'ready', total: 1 });
});

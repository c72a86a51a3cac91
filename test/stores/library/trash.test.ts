import { saveNote, scribbles } from '@/test/support/notes';
import { openLibrary } from './openLibrary';

const DAY_MS = 86_400_000;

async function trashed({ trashList }) {
  await trashList.getState().reload();
  return trashList.getState().items;
}

const deletePage = ({ records }, parentId, id) =>
  records.edit([{ kind: 'page', id, parentId, deleted: true }]);

test('a deleted note counts down its days and comes back with its ink', async () => {
  const app = await openLibrary();
  const { noteId, pageIds } = await saveNote(app, { title: 'Ruth', pages: [scribbles(3)] });
  await app.noteActions.delete(noteId);
  expect(await app.titles()).toEqual([]);
  expect(await trashed(app)).toMatchObject([
    { title: 'Ruth', pageNumber: null, pageId: pageIds[0], daysLeft: 30 },
  ]);

  app.clock.now += 18 * DAY_MS;
  expect(await trashed(app)).toMatchObject([{ daysLeft: 12 }]);
  await app.noteActions.restore(noteId);
  expect(await trashed(app)).toEqual([]);
  expect(await app.titles()).toEqual(['Ruth']);
  expect(await app.notebook.strokes(pageIds[0])).toHaveLength(3);
});

test('the message after a deletion offers to take it back', async () => {
  const app = await openLibrary();
  await app.noteActions.delete((await saveNote(app, { title: 'Ruth' })).noteId);
  await app.toast().action.onPress();
  expect(await app.titles()).toEqual(['Ruth']);
});

test.each([
  [400, 1],
  [-400, 30],
])('with the clock %d days out, a note still in the trash has %d left', async (days, daysLeft) => {
  const app = await openLibrary();
  await app.noteActions.delete((await saveNote(app)).noteId);
  app.clock.now += days * DAY_MS;
  expect(await trashed(app)).toMatchObject([{ daysLeft }]);
});

test('a deleted page returns to its place', async () => {
  const app = await openLibrary();
  const { noteId, pageIds } = await saveNote(app, { title: 'Ruth', pages: [[], [], []] });
  await deletePage(app, noteId, pageIds[1]);
  expect(await trashed(app)).toMatchObject([{ title: 'Ruth', pageNumber: 2, pageId: pageIds[1] }]);
  await app.noteActions.restore(pageIds[1]);
  expect((await app.notebook.pages(noteId)).map(({ id }) => id)).toEqual(pageIds);
});

test('a page is not offered while its note is deleted too', async () => {
  const app = await openLibrary();
  const { noteId, pageIds } = await saveNote(app, { pages: [[], []] });
  await deletePage(app, noteId, pageIds[0]);
  await app.noteActions.delete(noteId);
  expect(await trashed(app)).toMatchObject([{ id: noteId }]);
  await app.noteActions.restore(noteId);
  expect(await trashed(app)).toMatchObject([{ id: pageIds[0] }]);
});

test('a note purged while its row was on screen is not restored empty', async () => {
  const app = await openLibrary();
  const { noteId } = await saveNote(app);
  await app.noteActions.delete(noteId);
  await app.database.run('UPDATE records SET body = NULL');
  await app.noteActions.restore(noteId);
  expect(app.toast().message).toMatch(/already been erased/);
  expect(await trashed(app)).toEqual([]);
  expect(await app.database.all('SELECT id FROM records WHERE deletedAt NOT NULL')).toEqual([
    { id: noteId },
  ]);
});

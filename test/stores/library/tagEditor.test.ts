import { TAG_COLORS, tagNamed } from '@/lib/library/tags';
import { saveNote } from '@/test/support/notes';
import { openLibrary } from './openLibrary';

async function editTagsOfNewNote(app) {
  await saveNote(app);
  const [note] = (await app.list()).notes;
  const editor = app.openTagEditor(note);
  return { ...editor.getState(), state: editor.getState, noteId: note.id };
}

test('a name typed in another case joins the tag that exists, as it was spelled and coloured', async () => {
  const app = await openLibrary();
  const first = await editTagsOfNewNote(app);
  await first.add(tagNamed('Psalms'));
  await first.recolor(tagNamed('Psalms'), '#123456');
  const second = await editTagsOfNewNote(app);
  await second.add(tagNamed(' PSALMS'));
  await second.add(tagNamed('psalms'));

  const { tags, notes } = await app.list();
  expect(tags).toMatchObject([{ name: 'Psalms', color: '#123456' }]);
  expect(notes.map(({ tagIds }) => tagIds)).toEqual([[tags[0].id], [tags[0].id]]);
});

test('a tag taken off its last note leaves the filter bar but can be put back', async () => {
  const app = await openLibrary();
  const { add, remove, state } = await editTagsOfNewNote(app);
  await add(tagNamed('Advent'));
  await remove(tagNamed('Advent'));
  expect((await app.list()).tags).toEqual([]);
  await add(state().known[0]);
  expect((await app.list()).tags).toMatchObject([{ name: 'Advent' }]);
});

test('no colour is given twice until all have been', async () => {
  const { add, state } = await editTagsOfNewNote(await openLibrary());
  for (const i of TAG_COLORS.keys()) await add(tagNamed(`Week ${i}`));
  expect(new Set(state().known.map(({ color }) => color)).size).toBe(TAG_COLORS.length);
});

test('quick taps, and a tag that arrived while the sheet was open, are all kept', async () => {
  const app = await openLibrary();
  const { add, noteId } = await editTagsOfNewNote(app);
  const [arrived, one, two] = ['Lent', 'תהילים', '诗篇'].map(tagNamed);
  await app.library.notes.addNewTag(noteId, arrived);
  await Promise.all([add(one), add(two)]);
  expect((await app.notebook.note(noteId)).tagIds).toEqual([arrived.id, one.id, two.id]);
});

test('a tag that cannot be saved is not shown on the note', async () => {
  const app = await openLibrary();
  const { add, state } = await editTagsOfNewNote(app);
  app.disk.full = true;
  expect(await add(tagNamed('Psalms'))).toBe(false);
  expect(state()).toMatchObject({ known: [], tagIds: [] });
  expect(app.toast().message).toMatch(/could not be saved/);
});

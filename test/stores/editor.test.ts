import fc from 'fast-check';
import { strokeToBody } from '@/lib/ink/stroke';
import { openCore } from '../support/device';
import { openEditor, untilState } from '../support/editor';
import { saveNote, strokeThrough } from '../support/notes';
import { path } from '../support/stage';

const LINE = path(100, 100, 200, 100);
const ACROSS_LINE = path(150, 50, 150, 150);
const WHOLE_PAGE = path(0, 0, 1024, 0, 1024, 1366, 0, 1366);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'performance'] }));

async function editing(pages = [[]]) {
  const services = await openCore();
  const { noteId } = await saveNote(services, { pages });
  const open = await openEditor(services, noteId);
  const { notebook, records } = services;
  const summary = ({ title, ruling }, pageList, ink) => ({
    title,
    ruling,
    pages: pageList.map(({ id }, i) => ({
      id,
      strokes: ink[i].map((stroke) => [stroke.id, strokeToBody(stroke)]),
    })),
  });
  return {
    ...open,
    services,
    noteId,
    toast: () => open.core.toasts.getState().current?.message,
    async stored() {
      await open.saved();
      const list = await notebook.pages(noteId);
      return summary(
        await notebook.note(noteId),
        list,
        await Promise.all(list.map(({ id }) => notebook.strokes(id)))
      );
    },
    async shown() {
      await open.editor.keepInk(open.pageIds());
      const { note, pages: list, ink } = open.editor.state.getState();
      return summary(
        note,
        list,
        list.map(({ id }) => ink[id])
      );
    },
    inkFromElsewhere(pageId) {
      const stroke = strokeThrough(path(500, 500, 600, 500));
      return records.edit(
        [{ kind: 'stroke', id: stroke.id, parentId: pageId, body: strokeToBody(stroke) }],
        'sync'
      );
    },
  };
}

const strokeCounts = ({ pages }) => pages.map(({ strokes }) => strokes.length);

test('any run of edits is stored as shown, undoes to the start and redoes to the end', async () => {
  const actions = {
    write: (note, page, n) => note.write(path(100, n, 200, n), page),
    erase: (note, page, n) => note.erase(path(150, 0, 150, n), page),
    move: ({ editor }, _, n) => editor.moveSelection(n % 30, 5),
    duplicate: ({ editor }) => editor.duplicateSelection(),
    recolor: ({ editor }) => editor.recolorSelection('#B3261E', false),
    remove: ({ editor }) => editor.deleteSelection(),
    addPage: ({ editor }, page) => editor.addPage(page),
    movePage: ({ editor, pageIds }, page) => editor.movePage(pageIds()[page], 0),
    deletePage: ({ editor, pageIds }, page) => editor.deletePage(pageIds()[page]),
    rename: ({ editor }, _, n) => editor.rename(`Title ${n}`),
    rule: ({ editor }, _, n) => editor.setRuling(n % 2 ? 'wide' : 'none'),
    undo: ({ editor }) => editor.undo(),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(9), fc.nat(1300));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
      const note = await editing([[LINE], [LINE]]);
      const start = await note.stored();
      for (const [action, pick, n] of steps) {
        await note.shown();
        const page = pick % note.pageIds().length;
        note.lasso(WHOLE_PAGE, page);
        actions[action](note, page, n);
      }
      const end = await note.shown();
      expect(await note.stored()).toEqual(end);
      const { past } = note.editor.state.getState();
      for (let i = 0; i < past.length; i++) note.editor.undo();
      expect([await note.shown(), await note.stored()]).toEqual([start, start]);
      for (let i = 0; i < past.length; i++) note.editor.redo();
      expect([await note.shown(), await note.stored()]).toEqual([end, end]);
    }),
    { seed: 6, numRuns: 40 }
  );
});

test('undo keeps 100 steps', async () => {
  const { write, editor, ink } = await editing();
  for (let i = 0; i < 105; i++) write(LINE);
  for (let i = 0; i < 105; i++) editor.undo();
  expect(ink()).toHaveLength(5);
});

test('on a full disk new ink stays shown, even after reopening, and is saved once there is room', async () => {
  const { services, noteId, core, stores, write, saved, close, stored } = await editing([[LINE]]);
  services.disk.full = true;
  write(LINE);
  await saved();
  expect(stores.saves.getState().failing).toBe(true);
  expect(strokeCounts(await stored())).toEqual([1]);

  close();
  expect((await openEditor(services, noteId, core, stores)).ink()).toHaveLength(2);

  services.disk.full = false;
  jest.advanceTimersByTime(2000);
  await untilState(stores.saves, ({ failing }) => !failing);
  expect(strokeCounts(await stored())).toEqual([2]);
});

test('a stroke written while its page is still loading joins the old ink', async () => {
  const { editor, write, ink, pageIds } = await editing([[LINE]]);
  await editor.keepInk([]);
  const loading = editor.keepInk(pageIds());
  write(LINE);
  await loading;
  expect(ink()).toHaveLength(2);
});

test('opening a note and saving a stroke take the same queries in 200 pages as in one', async () => {
  async function queries(pageCount) {
    const services = await openCore();
    const { noteId, pageIds } = await saveNote(services, { pages: Array(pageCount).fill([LINE]) });
    const { stores } = await openEditor(services, noteId);
    const prepare = jest.spyOn(services.sqlite, 'prepare');
    const editor = stores.createEditor(noteId);
    await Promise.all([editor.reload(), editor.keepInk(pageIds.slice(-1))]);
    editor.addStroke(
      pageIds.at(-1),
      { tool: 'pen', shapeKind: null, width: 2 },
      '#000000',
      strokeThrough(LINE).points
    );
    await stores.saves.getState().flush();
    return prepare.mock.calls;
  }
  expect(await queries(200)).toEqual(await queries(1));
});

test('two eraser points take all ten lines between them, as one step', async () => {
  const uprights = Array.from({ length: 10 }, (_, i) => path(100 + 50 * i, 100, 100 + 50 * i, 300));
  const { erase, editor, ink } = await editing([uprights]);
  erase(path(50, 200, 600, 200));
  expect(ink()).toEqual([]);
  editor.undo();
  expect(ink()).toHaveLength(10);
});

test('the eraser can take highlights and leave the words', async () => {
  const { write, erase, ink, core } = await editing([[LINE]]);
  for (let i = 0; i < 3; i++) write(LINE, 0, 'highlighter');
  core.writing.setState({ eraseHighlightsOnly: true });
  erase(ACROSS_LINE);
  expect(ink().map(({ tool }) => tool)).toEqual(['pen']);
});

test('a page appears as the writer nears the end, and is stored only once it has ink', async () => {
  const { write, pageIds, stored } = await editing();
  write(LINE);
  expect(pageIds()).toHaveLength(1);
  write(path(100, 1200));
  expect(pageIds()).toHaveLength(2);
  expect(strokeCounts(await stored())).toEqual([2]);
  write(LINE, 1);
  expect(strokeCounts(await stored())).toEqual([2, 1]);
});

test('a note with no page shows a blank one', async () => {
  const { write, stored } = await editing([]);
  write(LINE);
  expect(strokeCounts(await stored())).toEqual([1]);
});

test('the last page cannot be deleted', async () => {
  const { editor, pageIds, toast } = await editing();
  editor.deletePage(pageIds()[0]);
  expect(editor.state.getState().pages).toHaveLength(1);
  expect(toast()).toMatch('at least one page');
});

test('a note stops at 200 pages, and says so', async () => {
  const { editor, write, pageIds, toast } = await editing(Array(200).fill([]));
  write(path(100, 1200), 199);
  editor.addPage();
  expect(pageIds()).toHaveLength(200);
  expect(toast()).toMatch('up to 200 pages');
});

test("another tablet's ink appears, and undo takes neither it nor its page", async () => {
  const { editor, write, pageIds, shown, stored, inkFromElsewhere } = await editing();
  editor.addPage();
  write(LINE, 1);
  await shown();
  await stored();
  await inkFromElsewhere(pageIds()[1]);
  await untilState(editor.state, ({ ink }) => ink[pageIds()[1]].length === 2);
  editor.undo();
  editor.undo();
  expect(strokeCounts(await stored())).toEqual([0, 1]);
  expect(await shown()).toEqual(await stored());
});

test('undoing a move does not bring back ink that another tablet has erased', async () => {
  const { editor, services, lasso, ink, pageIds, stored } = await editing([[LINE]]);
  lasso(WHOLE_PAGE);
  editor.moveSelection(10, 10);
  await stored();
  await services.records.edit(
    [{ kind: 'stroke', id: ink()[0].id, parentId: pageIds()[0], deleted: true }],
    'sync'
  );
  await untilState(editor.state, () => ink().length === 0);
  expect(editor.state.getState().selection).toBeNull();
  editor.undo();
  expect(ink()).toEqual([]);
  expect(strokeCounts(await stored())).toEqual([0]);
});

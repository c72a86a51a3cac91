import { setImmediate } from 'node:timers/promises';
import { strokeToBody } from '@/lib/ink/stroke';
import { SyncFailure } from '@/lib/sync/failure';
import { createServices } from '@/services';
import { createStores } from '@/stores';
import { exportText, importText } from './support/backup';
import { openCore, testDevice } from './support/device';
import { openEditor } from './support/editor';
import { createFakeServer } from './support/fakeSyncServer';
import { testReferenceAdapters } from './support/references';
import { nodeSqlite } from './support/sqlite';
import { path } from './support/stage';
import { createDice } from './sync/simulation/dice';

const ACTIONS = 3000;

/** All the app's stores and services. `stored` is a database file's contents. */
async function launch(server, device, stored?) {
  const { connect, sqlite, disk } = nodeSqlite(stored);
  const providers = [{ name: 'Test', signIn: async () => ({ idToken: 'main' }) }];
  const recognizer = { version: 'blind', warmUp: async () => {}, readPage: async () => [] };
  const services = createServices({
    connect,
    device,
    references: testReferenceAdapters(recognizer),
    exports: {},
    cleanup: {},
    sync: { backend: { reach: server.reach, providers } },
  });
  const stores = createStores(services);
  await stores.startup.getState().open();
  await stores.sync.getState().signIn('Test');
  return { services, stores, sqlite, disk };
}

const inkOf = (strokes) => strokes.map((stroke) => [stroke.id, strokeToBody(stroke)]);

async function notesIn({ database, notebook }) {
  const notes = {};
  for (const { id } of await database.all('SELECT id FROM live_notes')) {
    const pages = await notebook.pages(id);
    const ink = await Promise.all(pages.map((page) => notebook.strokes(page.id).then(inkOf)));
    notes[id] = { note: await notebook.note(id), pages, ink };
  }
  return notes;
}

test('after thousands of actions, restarts, failed saves and outages, all copies agree', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const { below, pick, weighted, chance } = createDice(Number(process.env.STRESS_SEED ?? 1));
  const server = createFakeServer();
  // Ids and the sync backoff's jitter would otherwise make each run of a seed different.
  let ids = 0;
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const newDevice = () => testDevice({ nextTurn: async () => {}, newId: () => `id-${ids++}` });
  const device = newDevice();
  let app = await launch(server, device);
  let open;

  const liveIds = async () =>
    (await app.services.database.all('SELECT id FROM live_notes')).map(({ id }) => id);
  const somewhere = () => [below(1024), below(1366)];
  const somePage = () => below(open.pageIds().length);

  async function openNote(noteId) {
    open?.close();
    open = await openEditor(app.services, noteId, app.stores, app.stores);
  }

  /** What the editor showed while saves were failing is what the database ends up with. */
  async function expectScreenSaved() {
    // A page just restored from Trash has yet to reach the editor.
    await setImmediate();
    await open.editor.keepInk(open.pageIds());
    await setImmediate();
    const { note, pages, ink } = open.editor.state.getState();
    app.disk.full = false;
    await open.saved();
    expect((await notesIn(app.services))[note.id]).toEqual({
      note,
      pages,
      ink: pages.map(({ id }) => inkOf(ink[id])),
    });
  }

  const actions = {
    write: [
      40,
      () => open.write([somewhere(), somewhere()], somePage(), pick(['pen', 'highlighter'])),
    ],
    erase: [6, () => open.erase([somewhere(), somewhere()], somePage())],
    lasso: [8, () => open.lasso(path(0, 0, 1024, 0, ...somewhere(), 0, 1366), somePage())],
    move: [6, () => open.editor.moveSelection(below(9), below(9))],
    selection: [6, () => open.editor[pick(['duplicateSelection', 'deleteSelection'])]()],
    undo: [10, () => open.editor.undo()],
    redo: [5, () => open.editor.redo()],
    addPage: [1, () => open.editor.addPage(somePage())],
    movePage: [1, () => open.editor.movePage(pick(open.pageIds()), 0)],
    deletePage: [2, () => open.editor.deletePage(pick(open.pageIds()))],
    scroll: [5, () => open.editor.keepInk(open.pageIds().filter(() => chance(0.7)))],
    rename: [1, () => open.editor.rename(`Note ${below(1000)}`)],
    wait: [5, () => jest.advanceTimersByTimeAsync(below(4000))],
    disk: [3, () => Object.assign(app.disk, { full: chance(0.4) })],
    network: [
      3,
      () =>
        Object.assign(server.faults, { failure: chance(0.5) && new SyncFailure('unreachable') }),
    ],
    switchNote: [2, async () => openNote(pick(await liveIds()))],
    newNote: [0.4, () => app.stores.noteActions.create()],
    deleteNote: [
      0.4,
      async () => {
        const other = (await liveIds()).find((id) => id !== open.editor.noteId);
        if (other) await app.stores.noteActions.delete(other);
      },
    ],
    restore: [
      0.6,
      async () => {
        const item = pick(await app.services.library.trash.items());
        if (item) await app.stores.noteActions.restore(item.id);
      },
    ],
    restart: [
      0.7,
      async () => {
        await expectScreenSaved();
        await setImmediate();
        jest.clearAllTimers();
        app = await launch(server, device, app.sqlite.serialize());
        await openNote(open.editor.noteId);
      },
    ],
  };
  const weights = Object.fromEntries(
    Object.entries(actions).map(([name, [weight]]) => [name, weight])
  );

  await openNote(await app.stores.noteActions.create());
  for (let done = 0; done < ACTIONS; done++) await actions[weighted(weights)][1]();
  await expectScreenSaved();

  server.faults.failure = null;
  app.stores.sync.getState().syncNow();
  await jest.advanceTimersByTimeAsync(10_000);
  const otherTablet = await launch(server, newDevice());
  await jest.advanceTimersByTimeAsync(10_000);
  const restored = await openCore();
  await importText(restored, await exportText(app.services));

  const notes = await notesIn(app.services);
  expect(Object.values(notes).flatMap(({ ink }) => ink.flat()).length).toBeGreaterThan(100);
  expect(await notesIn(restored)).toEqual(notes);
  expect(await notesIn(otherTablet.services)).toEqual(notes);
}, 300_000);

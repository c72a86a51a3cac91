import { unpaced } from '@/lib/pace';
import { createFakeServer } from '../support/fakeSyncServer';
import { openReplica } from './replica';
import { DAY, inkBody } from './samples';

const CUT = new Error('The connection was cut');

/** Tablets of one account on a fake server, with a clock that only the test moves. */
function createHousehold() {
  let time = Date.UTC(2027, 0, 1, 10);
  const server = createFakeServer(() => time);

  async function addTablet(clockError = 0) {
    const replica = await openReplica({ now: () => time + clockError });
    const syncNow = (options = {}, account = 'main') =>
      replica.sync.synchronize(server.reach(account), { pace: unpaced, ...options });
    return {
      ...replica,
      syncNow,

      /** Stops as soon as one page has come down, or one batch has gone up. */
      async syncUntilFirst(direction) {
        const onTransfer = (way) => {
          if (way === direction) throw CUT;
        };
        await expect(syncNow({ onTransfer })).rejects.toBe(CUT);
      },

      async write(pageId, id = replica.device.newId()) {
        await replica.records.edit([{ kind: 'stroke', id, parentId: pageId, body: inkBody() }]);
        return id;
      },

      editStroke: (id, change) =>
        replica.records.edit([
          { kind: 'stroke', id, parentId: replica.row(id).parentId, ...change },
        ]),

      /** The ids of the strokes that a note shows, sorted. Null if the note is gone. */
      async inkOf(noteId) {
        if (!(await replica.notebook.note(noteId))) return null;
        const pages = await replica.notebook.pages(noteId);
        const ink = await Promise.all(pages.map(({ id }) => replica.notebook.strokes(id)));
        return ink.flatMap((strokes) => strokes.map(({ id }) => id)).sort();
      },
    };
  }

  return {
    server,
    addTablet,
    pass(ms) {
      time += ms;
    },
    passPurge() {
      time += 31 * DAY;
      server.purge();
    },
  };
}

export async function syncInTurn(...tablets) {
  for (const tablet of tablets) await tablet.syncNow();
}

/** Two tablets that share a note whose one page holds the stroke "first". */
export async function sharedNote({ clockErrorOfA = 0, clockErrorOfB = 0 } = {}) {
  const household = createHousehold();
  const a = await household.addTablet(clockErrorOfA);
  const b = await household.addTablet(clockErrorOfB);
  const noteId = await a.library.notes.create('Advent', 'medium');
  const [{ id: pageId }] = await a.notebook.pages(noteId);
  await a.write(pageId, 'first');
  await syncInTurn(a, b);
  household.pass(1000);
  return { ...household, a, b, noteId, pageId };
}

import { RECORD_KINDS } from '@/contract/record';
import { MAX_BATCH_BYTES } from '@/contract/sync';
import { SyncFailure } from '@/lib/sync/failure';
import { record } from '../../server/client';
import { exportText } from '../../support/backup';
import { sharedNote, syncInTurn } from '../../sync/household';

const pushesTo = ({ requests }) =>
  requests.splice(0).flatMap(({ call, request }) => (call === 'push' ? [request.records] : []));

const pushedIds = (server) => pushesTo(server).flatMap((batch) => batch.map(({ id }) => id));

test('a push that the server acknowledges and then loses is sent again', async () => {
  const { a, b, server, noteId, pageId } = await sharedNote();
  const restores = [server.backUp()];
  await a.write(pageId, 'second');
  await a.syncNow({ onTransfer: (way) => way === 'up' && restores.pop()?.() });
  await b.syncNow();
  expect(await b.inkOf(noteId)).toEqual(['first', 'second']);
});

test('a restored server is sent only what it lacks', async () => {
  const { a, server, pageId } = await sharedNote();
  const restore = server.backUp();
  await a.write(pageId, 'second');
  await a.syncNow();
  restore();
  pushesTo(server);
  await a.syncNow();
  expect(pushedIds(server)).toEqual(['second']);
});

test('an edit made while its record is being pushed is sent too', async () => {
  const { a, b, server, noteId, pageId } = await sharedNote();
  await a.write(pageId, 'second');
  const hasArrived = () => server.recordsOf('main').some(({ id }) => id === 'second');
  const pace = () =>
    hasArrived() && !a.row('second').deletedAt && a.editStroke('second', { deleted: true });
  await a.syncNow({ pace });
  await b.syncNow();
  expect(b.row('second').generation).toBe(1);
  expect(await b.inkOf(noteId)).toEqual(['first']);
});

test('a rejected record is parked until its next edit or a retry, and blocks no other', async () => {
  const { a, server, pageId } = await sharedNote();
  server.faults.rejects = ({ id }) => id.startsWith('bad');
  for (const id of ['bad1', 'bad2', 'good']) await a.write(pageId, id);
  expect(await a.syncNow()).toBe(2);
  server.faults.rejects = () => false;
  pushesTo(server);
  await a.editStroke('bad1', { deleted: true });
  expect(await a.syncNow()).toBe(1);
  await a.sync.retryParked();
  expect(await a.syncNow()).toBe(0);
  expect(pushedIds(server)).toEqual(['bad1', 'bad2']);
});

test('a record that the server takes but never gives back is parked, not sent for ever', async () => {
  const { a, server, pageId } = await sharedNote();
  await a.write(pageId);
  expect(await a.syncNow({ onTransfer: server.backUp() })).toBe(1);
});

test('batches keep within the limit in bytes, not characters', async () => {
  const { a, server, pageId } = await sharedNote();
  pushesTo(server);
  for (let count = 0; count < 7; count++)
    await a.editStroke(await a.write(pageId), { body: { packedPoints: 'א'.repeat(100_000) } });
  await a.syncNow();
  const batches = pushesTo(server);
  expect(batches.map(({ length }) => length)).toEqual([5, 2]);
  expect(Buffer.byteLength(JSON.stringify(batches[0]))).toBeLessThan(MAX_BATCH_BYTES);
});

describe('a long upload', () => {
  /** A tablet with 25 unsent strokes, each of which takes a push. `meddle` wraps the server. */
  async function withBacklog() {
    const note = await sharedNote();
    const { a, server, pageId } = note;
    for (let count = 0; count < 25; count++) await a.write(pageId, `s${count}`);
    server.faults.batchLimit = 1;
    pushesTo(server);
    const reached = server.reach('main');
    const syncThrough = (meddle) =>
      a.sync.synchronize({ ...reached, ...meddle(reached) }, { pace() {} });
    return { ...note, syncThrough };
  }

  test('pulls after every ten pushes, and gets none of its own ink back', async () => {
    const { a, server, syncThrough } = await withBacklog();
    const pages = [];
    await syncThrough(({ pull }) => ({
      async pull(query) {
        pages.push(await pull(query));
        return pages.at(-1);
      },
    }));
    expect(pages.map(({ echoes = [] }) => echoes.length)).toEqual([0, 10, 10, 5]);
    expect(pages.flatMap((page) => page.records)).toEqual([]);
    expect(pushedIds(server)).toHaveLength(25);
    expect(a.unsent()).toEqual([]);
  });

  test('has two pushes under way, and none during a pull', async () => {
    const { server, syncThrough } = await withBacklog();
    server.faults.delayMs = 1;
    const underWay = [];
    const seen = new Set();
    const watched = (name, call) => (request) => {
      underWay.push(name);
      seen.add(underWay.join());
      return call(request).finally(() => underWay.shift());
    };
    await syncThrough(({ pull, push }) => ({
      pull: watched('pull', pull),
      push: watched('push', push),
    }));
    expect([...seen]).toEqual(['pull', 'push', 'push,push']);
  });

  test('that loses one push sends only what is missing next time', async () => {
    const { a, b, server, noteId, syncThrough } = await withBacklog();
    const cut = new SyncFailure('unreachable');
    const losing = syncThrough(({ push }) => ({
      push: (batch) => (batch.records[0].id === 's21' ? Promise.reject(cut) : push(batch)),
    }));
    await expect(losing).rejects.toBe(cut);
    pushesTo(server);
    await syncInTurn(a, b);
    expect(pushedIds(server)).toEqual(['s21', 's23', 's24']);
    expect(await b.inkOf(noteId)).toHaveLength(26);
  });

  test('sends no ink until the server has its page', async () => {
    const { a, server, syncThrough } = await withBacklog();
    await a.library.notes.create('Lent', 'medium');
    const losing = syncThrough(({ push }) => ({
      push: (batch) =>
        batch.records[0].kind === 'page'
          ? Promise.reject(new SyncFailure('unreachable'))
          : push(batch),
    }));
    await expect(losing).rejects.toThrow('unreachable');
    expect(
      pushesTo(server)
        .flat()
        .filter(({ kind }) => kind === 'stroke')
    ).toEqual([]);
  });

  test('does not step past an echo of something that it never sent', async () => {
    const { a, syncThrough } = await withBacklog();
    const misled = syncThrough(({ pull }) => ({
      pull: async (query) => ({
        ...(await pull(query)),
        ...(query.roundId && { echoes: ['unknown'] }),
      }),
    }));
    await expect(misled).rejects.toMatchObject({ reason: 'server' });
    expect(await a.syncNow()).toBe(0);
    expect(a.unsent()).toEqual([]);
  });
});

test("another tablet's ink is announced, and the tablet's own is not", async () => {
  const { a, b, pageId } = await sharedNote();
  await a.write(pageId);
  const heard = [];
  for (const [name, { changes }] of Object.entries({ a, b }))
    changes.subscribe(({ origin, touches }) =>
      heard.push([name, origin, touches('stroke', pageId)])
    );
  await syncInTurn(a, b);
  expect(heard).toEqual([['b', 'sync', true]]);
});

test('a check that finds nothing makes one request and writes nothing', async () => {
  const { a, server } = await sharedNote();
  const rowsWritten = () => a.sqlite.prepare('SELECT total_changes()').pluck().get();
  const before = rowsWritten();
  pushesTo(server);
  await a.syncNow();
  expect(server.requests).toHaveLength(1);
  expect(rowsWritten()).toBe(before);
});

test('consent to upload lapses if nothing was stored under it', async () => {
  const { a, server } = await sharedNote();
  a.disk.full = true;
  await expect(a.syncNow({ adopt: true }, 'second')).rejects.toThrow('full');
  a.disk.full = false;
  await expect(a.syncNow({}, 'third')).rejects.toMatchObject({ reason: 'other-account' });
  expect(server.recordsOf('third')).toEqual([]);
});

test.each(['not JSON', '', 'null', '[1]', '{"title":{},"tagIds":7,"position":"x","strokeIds":0}'])(
  'the body %j is kept as it came and breaks nothing',
  async (body) => {
    const { a, b, server, noteId, pageId } = await sharedNote();
    const parents = { note: null, tag: null, page: noteId, stroke: pageId, reference: pageId };
    const odd = RECORD_KINDS.map((kind) => record({ kind, parentId: parents[kind], body }));
    server.push('main', { records: odd });
    await a.write(pageId, 'second');
    await syncInTurn(a, b);

    expect(odd.map(({ id }) => b.row(id))).toEqual(odd);
    expect(await b.inkOf(noteId)).toEqual(['first', 'second']);
    expect(await b.verdicts.on(pageId)).toEqual([]);
    expect((await b.library.listing.filters()).tags).toEqual([]);
    expect(await exportText(b)).toContain('Advent');
  }
);

import { RECORD_KINDS } from '@/contract/record';
import { MAX_BATCH_BYTES } from '@/contract/sync';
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

import { randomUUID } from 'node:crypto';
import { MAX_BATCH_RECORDS, MAX_BODY_BYTES } from '@/contract/sync';
import { httpServer } from '@/services/sync/httpServer';
import type { SyncServer } from '@/services/sync/SyncServer';
import { record, records, stamp } from '../server/client';
import { createFakeServer } from '../support/fakeSyncServer';
import { startTestServer } from '../support/syncServer';
import { DAY } from './samples';

const TABLES = ['accounts', 'marks', 'records'];

async function realServer() {
  const server = await startTestServer();
  const reach = (token) => httpServer(server.url)(token, new AbortController().signal);
  const onEachTable = (statement) => server.database.query(TABLES.map(statement).join(';'));
  return {
    newAccount: async () => reach(await server.token()),
    stranger: () => reach('expired'),
    purgeIn: (days) => server.purgeAt(new Date(Date.now() + days * DAY)),
    async backUp() {
      await onEachTable((table) => `CREATE TABLE old_${table} AS TABLE ${table}`);
      return () =>
        onEachTable((table) => `TRUNCATE ${table}; INSERT INTO ${table} TABLE old_${table}`);
    },
    stop: server.stop,
  };
}

async function fakeServer() {
  let time = 0;
  const server = createFakeServer(() => time);
  server.faults.refuses = (token) => token === 'expired';
  return {
    newAccount: async () => server.reach(randomUUID()),
    stranger: () => server.reach('expired'),
    purgeIn(days) {
      time = days * DAY;
      server.purge();
      time = 0;
    },
    backUp: server.backUp,
    stop() {},
  };
}

describe.each([
  ['the real server over HTTP', realServer],
  ['the fake', fakeServer],
])('%s', (_name, start) => {
  let server: Awaited<ReturnType<typeof start>>;
  let account: SyncServer;
  beforeAll(async () => {
    server = await start();
  });
  beforeEach(async () => {
    account = await server.newAccount();
  });
  afterAll(() => server?.stop());

  const pullAfter = ({ since, mark }) => account.pull({ since, mark });

  test('gives records back in the order received, a page at a time', async () => {
    const sent = records(MAX_BATCH_RECORDS + 2);
    await account.push({ records: sent.slice(0, 10) });
    await account.push({ records: sent.slice(10) });
    const first = await account.pull({});
    const second = await pullAfter(first);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.records, ...second.records]).toEqual(sent);
    expect(await pullAfter(second)).toEqual({ ...second, records: [] });
  });

  test('ignores a losing or repeated version, and gives a winning one back', async () => {
    const held = record({ generation: 1, updatedAt: stamp(5), rev: 'b' });
    await account.push({ records: [held] });
    const cursor = await account.pull({});
    for (const change of [{ generation: 0, updatedAt: stamp(9) }, { rev: '!z' }, { body: 'other' }])
      expect(await account.push({ records: [{ ...held, ...change }] })).toEqual({ rejected: [] });
    expect((await pullAfter(cursor)).records).toEqual([]);
    await account.push({ records: [{ ...held, rev: 'c' }] });
    expect((await pullAfter(cursor)).records).toEqual([{ ...held, rev: 'c' }]);
  });

  test("echoes a round's records to its sender by id, and gives others the whole", async () => {
    const roundId = randomUUID();
    const sent = records(3);
    await account.push({ roundId, records: sent.slice(0, 2) });
    await account.push({ roundId, records: sent.slice(2) });
    const whole = await account.pull({ roundId: randomUUID() });
    expect(whole.records).toEqual(sent);
    expect(await account.pull({})).toEqual(whole);
    expect(await account.pull({ roundId })).toEqual({
      ...whole,
      records: [],
      echoes: sent.map(({ id }) => id),
    });
  });

  test('stops echoing at a record from elsewhere', async () => {
    const roundId = randomUUID();
    const [first, theirs, last] = records(3);
    await account.push({ roundId, records: [first] });
    await account.push({ records: [theirs] });
    await account.push({ roundId, records: [last] });
    const { since, mark, ...page } = await account.pull({ roundId });
    expect(page).toMatchObject({ records: [], echoes: [first.id], more: true });
    expect(await account.pull({ since, mark, roundId })).toMatchObject({
      records: [theirs, last],
      more: false,
    });
  });

  test.each([
    ['lost to a newer one', [{ generation: 1 }], {}, [], { generation: 1 }],
    ['has been replaced since', [], {}, [{ generation: 1 }], { generation: 1 }],
    ['has no body', [], { body: null }, [], { body: null }],
  ])('does not echo a record that %s', async (_what, before, own, after, held) => {
    const roundId = randomUUID();
    const stroke = record();
    const versions = (changes) => changes.map((change) => ({ ...stroke, ...change }));
    await account.push({ records: versions(before) });
    await account.push({ roundId, records: versions([own]) });
    await account.push({ records: versions(after) });
    const page = await account.pull({ roundId });
    expect([page.records, page.echoes]).toEqual([versions([held]), undefined]);
  });

  test('rejects bad records alone', async () => {
    const [held, good] = records(2);
    await account.push({ records: [held] });
    const bad = [record({ body: 'x'.repeat(MAX_BODY_BYTES + 1) }), { ...held, parentId: 'moved' }];
    const { rejected } = await account.push({ records: [...bad, good] });
    expect(rejected.map(({ id }) => id)).toEqual(bad.map(({ id }) => id));
    expect((await account.pull({})).records).toEqual([held, good]);
  });

  test('empties a deleted note and all under it after 30 days, and sends them again', async () => {
    const doomed = [
      record({ parentId: 'page' }),
      record({ id: 'page', kind: 'page', parentId: 'note' }),
      record({ id: 'note', kind: 'note', parentId: null, deletedAt: stamp(0), inkSeen: 1 }),
    ];
    await account.push({ records: [...doomed, record({ parentId: 'elsewhere' })] });
    const cursor = await account.pull({});
    await server.purgeIn(29);
    expect((await pullAfter(cursor)).records).toEqual([]);
    await server.purgeIn(31);
    expect((await pullAfter(cursor)).records).toEqual(doomed.map((it) => ({ ...it, body: null })));
  });

  test('starts a pull over after a restore, though another tablet has pushed since', async () => {
    const [early, lost, later] = records(3);
    await account.push({ records: [early] });
    const beforeBackup = await account.pull({});
    const restore = await server.backUp();
    await account.push({ records: [lost] });
    const afterBackup = await account.pull({});
    await restore();
    await account.push({ mark: afterBackup.mark, records: [later] });
    expect(await pullAfter(afterBackup)).toMatchObject({ reset: true, records: [early, later] });
    expect(await pullAfter(beforeBackup)).toMatchObject({ reset: false, records: [later] });
  });

  test("refuses another account's mark, a mark from before an erasure, and a bad token", async () => {
    await account.push({ records: records(1) });
    const { mark } = await account.pull({});
    await account.eraseAccount();
    for (const [caller, reason] of [
      [await server.newAccount(), 'other-account'],
      [account, 'erased'],
      [server.stranger(), 'refused'],
    ]) {
      await expect(caller.pull({ mark })).rejects.toMatchObject({ reason });
      await expect(caller.push({ mark, records: records(1) })).rejects.toMatchObject({ reason });
    }
    expect(await pullAfter(await account.pull({}))).toMatchObject({ records: [], reset: false });
  });
});

import { startServerWith } from '../support/syncServer';
import { until } from '../support/until';
import { record, stamp } from './client';
import { serverForFile } from './serverForFile';

const { server, signIn } = serverForFile();

const inDays = (days: number) => new Date(Date.now() + days * 86_400_000);
const LONG_AGO = '2001-01-01T00:00:00.000Z';

const NOTEBOOK = {
  note: record({ id: 'note', kind: 'note', parentId: null }),
  page: record({ id: 'page', kind: 'page', parentId: 'note' }),
  stroke: record({ id: 'stroke' }),
  verdict: record({ id: 'verdict', kind: 'reference' }),
  page2: record({ id: 'page2', kind: 'page', parentId: 'note' }),
  stroke2: record({ id: 'stroke2', parentId: 'page2' }),
  tag: record({ id: 'tag', kind: 'tag', parentId: null }),
};

/** An account that holds the notebook with one record deleted, and has pulled it all. */
async function afterDeleting(id: string) {
  const tablet = await signIn();
  await tablet.push(Object.values(NOTEBOOK));
  await tablet.push([{ ...NOTEBOOK[id], updatedAt: stamp(1), deletedAt: LONG_AGO }]);
  const position = await tablet.pull();
  const emptied = async () =>
    (await tablet.pull()).records.filter(({ body }) => body === null).map((each) => each.id);
  return { tablet, position, emptied };
}

test.each([
  ['stroke', ['stroke']],
  ['page', ['stroke', 'verdict', 'page']],
  ['note', ['page', 'stroke', 'verdict', 'page2', 'stroke2', 'note']],
])('a deleted %s and all under it are sent again without bodies', async (id, purged) => {
  const { tablet, position } = await afterDeleting(id);
  await server.purgeAt(inDays(30.01));
  expect(await tablet.pull(position)).toMatchObject({
    reset: false,
    records: position.records
      .filter((each) => purged.includes(each.id))
      .map((each) => ({ ...each, body: null })),
  });
});

test("the days count from receipt, whatever the tablet's clock said", async () => {
  const { emptied } = await afterDeleting('note');
  await server.purgeAt(inDays(29.99));
  expect(await emptied()).toEqual([]);
});

test('a restored note is kept, although another account purges the same ids', async () => {
  await afterDeleting('note');
  const { tablet, emptied } = await afterDeleting('note');
  await tablet.push([{ ...NOTEBOOK.note, updatedAt: stamp(2) }]);
  await server.purgeAt(inDays(31));
  expect(await emptied()).toEqual([]);
});

test('only a newer version refills a purged body, and it then stays', async () => {
  const { tablet, emptied } = await afterDeleting('page');
  const { page, stroke, verdict } = NOTEBOOK;
  await server.purgeAt(inDays(31));
  await tablet.push([
    { ...page, updatedAt: stamp(2) },
    { ...stroke, updatedAt: stamp(2) },
    verdict,
  ]);
  await server.purgeAt(inDays(62));
  expect(await emptied()).toEqual(['verdict']);
});

test('a record that arrives under a purged note is purged in its turn', async () => {
  const { tablet, emptied } = await afterDeleting('note');
  await server.purgeAt(inDays(31));
  await tablet.push([record({ id: 'late', kind: 'reference' })]);
  await server.purgeAt(inDays(62));
  expect(await emptied()).toContain('late');
});

test('a tombstone that arrives empty still takes what is under it, even in a cycle', async () => {
  const tablet = await signIn();
  await tablet.push([
    record({ id: 'a', parentId: 'b', deletedAt: LONG_AGO, body: null }),
    record({ id: 'b', parentId: 'a' }),
  ]);
  await server.purgeAt(inDays(31));
  expect((await tablet.pull()).records.map(({ body }) => body)).toEqual([null, null]);
});

test('servers that sweep together, and again later, purge each row once', async () => {
  const second = await startServerWith(server.environment);
  const { tablet, position } = await afterDeleting('note');
  await Promise.all([server.purgeAt(inDays(31)), second.purgeAt(inDays(31))]);
  await second.stop();
  const purged = await tablet.pull(position);
  expect(purged.records).toHaveLength(6);

  await server.purgeAt(inDays(62));
  expect(await tablet.pull(purged)).toEqual({ ...purged, records: [] });
});

test('a server sweeps by itself when it starts', async () => {
  const { emptied } = await afterDeleting('stroke');
  await server.database.query('UPDATE records SET purge_at = 1 WHERE purge_at IS NOT NULL');
  const second = await startServerWith(server.environment);
  await until(async () => (await emptied()).length > 0);
  await second.stop();
  expect(await emptied()).toEqual(['stroke']);
});

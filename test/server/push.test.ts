import fc from 'fast-check';
import type { SyncRecord } from '@/contract/record';
import { MAX_BODY_BYTES } from '@/contract/sync';
import { record, records, stamp } from './client';
import { serverForFile } from './serverForFile';

const { server, signIn } = serverForFile();

test('answers 200', async () => {
  const response = await fetch(`${server.url}/sync/push`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${await server.token()}` },
    body: JSON.stringify({ mark: null, records: [record()] }),
  });
  expect([response.status, await response.json()]).toEqual([200, { rejected: [] }]);
});

test('keeps every field, and the order of the batch', async () => {
  const tablet = await signIn();
  const batch = [
    record({ id: 'z', generation: 3, updatedAt: '0001-01-01T00:00:00.000Z' }),
    record({ id: 'NULL', kind: 'tag', parentId: null, updatedAt: '9999-12-31T23:59:59.999Z' }),
    record({ id: `a'"\\{},`, body: null }),
    record({ id: 'b', kind: 'note', parentId: null, deletedAt: stamp(5), inkSeen: 12 }),
  ];
  await tablet.push(batch);
  expect((await tablet.pull()).records).toEqual(batch);
});

test('returns any text as it was sent', async () => {
  const tablet = await signIn();
  const anyText = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));
  const bodies = ['', 'NULL', '{"a":"\\u0000"}', "it's", ...fc.sample(anyText, { seed: 1 })];
  await tablet.push(bodies.map((body) => record({ body })));
  expect((await tablet.pull()).records.map(({ body }) => body)).toEqual(bodies);
});

test('keeps the greatest (generation, updatedAt, rev), however versions are batched', async () => {
  const version = fc.record({
    id: fc.constantFrom('a', 'b'),
    generation: fc.nat(2),
    updatedAt: fc.nat(2).map(stamp),
    rev: fc.constantFrom('a', 'B', '-c', '10', '9'),
  });
  const rank = ({ generation, updatedAt, rev }: Partial<SyncRecord>) =>
    `${generation} ${updatedAt} ${rev}`;
  const edit = version.map((fields) => record({ ...fields, body: rank(fields) }));
  const lastById = (list: SyncRecord[]) => new Map(list.map((each) => [each.id, each]));

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(edit), { maxLength: 4 }), async (batches) => {
      const tablet = await signIn();
      for (const batch of batches) expect(await tablet.push(batch)).toEqual({ rejected: [] });
      const ranked = batches.flat().sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
      expect(lastById((await tablet.pull()).records)).toEqual(lastById(ranked));
    }),
    { seed: 1, numRuns: 50 }
  );
});

test('a repeated, losing or empty push changes nothing', async () => {
  const tablet = await signIn();
  const stroke = record({ updatedAt: stamp(2) });
  await tablet.push([stroke]);
  const before = await tablet.pull();

  for (const batch of [[stroke], [{ ...stroke, updatedAt: stamp(1) }], []]) {
    expect(await tablet.push(batch)).toEqual({ rejected: [] });
  }
  expect(await tablet.pull(before)).toEqual({ ...before, records: [] });
});

test.each([
  ['a NUL', { body: 'a\0b' }, /^body.*NUL/],
  ['a lone surrogate', { body: 'a\ud83d' }, /^body.*surrogate/],
  ['a body too large in bytes', { body: 'é'.repeat(MAX_BODY_BYTES / 2 + 1) }, /^body.*262144/],
  ['a body larger than a batch', { body: 'a'.repeat(5 * MAX_BODY_BYTES) }, /^body.*262144/],
  ['a body that is not text', { body: {} }, /^body/],
  ['a NUL in its id', { id: 'a\0' }, /^id/],
  ['an unknown kind', { kind: 'photo' }, /^kind/],
  ['an impossible date', { updatedAt: '2027-02-30T00:00:00.000Z' }, /^updatedAt/],
  ['a generation out of range', { generation: 2 ** 31 }, /^generation/],
  ['no rev', { rev: undefined }, /^rev/],
])('rejects a record with %s, and stores the rest', async (_name, fault, reason) => {
  const tablet = await signIn();
  const [first, last] = records(2);
  const bad = { ...record(), ...fault };
  expect(await tablet.push([first, bad, last])).toEqual({
    rejected: [{ id: bad.id, reason: expect.stringMatching(reason) }],
  });
  expect((await tablet.pull()).records).toEqual([first, last]);
});

test('rejects what is not a record under an empty id', async () => {
  const { rejected } = await (await signIn()).push([null, 7, { id: 7 }]);
  expect(rejected.map(({ id }) => id)).toEqual(['', '', '']);
});

test.each([{ kind: 'reference' }, { parentId: 'other' }, { parentId: null }])(
  'rejects a change to %j',
  async (change) => {
    const tablet = await signIn();
    const [stroke, other] = records(2);
    await tablet.push([stroke]);
    expect(await tablet.push([{ ...stroke, ...change, updatedAt: stamp(1) }, other])).toEqual({
      rejected: [{ id: stroke.id, reason: expect.stringContaining('kind or parent') }],
    });
    expect((await tablet.pull()).records).toEqual([stroke, other]);
  }
);

import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES, pullReplySchema } from '@/contract/sync';
import { record, records, sortedIds, stamp } from './client';
import { serverForFile } from './serverForFile';

const { signIn } = serverForFile();

test('a new account gets an empty page from which it can continue', async () => {
  const tablet = await signIn();
  const empty = pullReplySchema.parse(await tablet.send('GET', '/sync/pull'));
  expect(empty).toMatchObject({ records: [], more: false, reset: false });

  const batch = records(1);
  await tablet.push(batch, empty.mark);
  expect(await tablet.pull(empty)).toMatchObject({ records: batch, reset: false });
});

test('since is the time of receipt, so old ink that arrives late is still fetched', async () => {
  const tablet = await signIn();
  const start = Date.now();
  await tablet.push([record({ updatedAt: '2999-01-01T00:00:00.000Z' })]);
  const first = await tablet.pull();
  expect(first.since).toMatch(/\.\d{6}Z$/);
  expect(Date.parse(first.since)).toBeGreaterThan(start);
  expect(Date.parse(first.since)).toBeLessThanOrEqual(Date.now() + 1);

  const late = record({ updatedAt: '2001-01-01T00:00:00.000Z' });
  await tablet.push([late]);
  expect((await tablet.pull(first)).records).toEqual([late]);
});

test('an edit moves its record to the end', async () => {
  const tablet = await signIn();
  const [first, second] = records(2);
  const edited = { ...first, updatedAt: stamp(1) };
  await tablet.push([first, second]);
  await tablet.push([edited]);
  expect((await tablet.pull()).records).toEqual([second, edited]);
});

test.each([
  ['records', [records(400), records(400), records(200)], [500, 500]],
  ['purged records', [records(500, { body: null }), records(1)], [500, 1]],
  ['bytes', [3, 3].map((n) => records(n, { body: 'é'.repeat(MAX_BODY_BYTES / 2) })), [4, 2]],
])('pages end at the limit on %s', async (_name, batches, sizes) => {
  const tablet = await signIn();
  for (const batch of batches) await tablet.push(batch);
  const all = await tablet.pullAll();
  expect(all.pages.map((page) => page.records.length)).toEqual(sizes);
  expect(all.records).toEqual(batches.flat());
});

test('pages end at the limit on echoes', async () => {
  const tablet = await signIn();
  const roundId = randomUUID();
  const batches = Array.from({ length: 3 }, () => records(500));
  await Promise.all(
    batches.map((batch) =>
      tablet.send('POST', '/sync/push', JSON.stringify({ roundId, records: batch }))
    )
  );
  const first = await tablet.send('GET', `/sync/pull?roundId=${roundId}`);
  const second = await tablet.send('GET', `/sync/pull?roundId=${roundId}&since=${first.since}`);
  expect([first.echoes.length, first.more, second.more]).toEqual([1000, true, false]);
  expect([...first.echoes, ...second.echoes].sort()).toEqual(sortedIds(batches.flat()));
});

describe('a client that sends a time in milliseconds and no mark', () => {
  test('gets what arrived after that time', async () => {
    const tablet = await signIn();
    await tablet.push(records(1));
    const since = new Date((await tablet.pull()).since).toISOString();
    const later = records(2);
    await tablet.push(later);
    expect(await tablet.send('GET', `/sync/pull?since=${since}`)).toMatchObject({
      records: later,
      reset: false,
    });
  });

  test('is handed a since that misses nothing, even if its clock is ahead', async () => {
    const tablet = await signIn();
    const { since } = await tablet.pull({ since: '9999-01-01T00:00:00.000Z' });
    const later = records(1);
    await tablet.push(later);
    expect((await tablet.pull({ since })).records).toEqual(later);
  });
});

test.each([
  'since=yesterday',
  'since=2027-02-30T00:00:00Z',
  'since=%00',
  'mark=a&mark=b',
  'roundId=7',
])('refuses %s, naming the parameter', async (query) => {
  const pull = (await signIn()).send('GET', `/sync/pull?${query}`);
  await expect(pull).rejects.toThrow(`400 ${query.split('=')[0]}: `);
});

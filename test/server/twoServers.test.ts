import { prepareDeployment } from '../support/deployment';
import { startServerWith } from '../support/syncServer';
import { clientOf, records, sortedIds } from './client';
import { stopAfterEach } from './stopAfterEach';

const running = stopAfterEach();

/** Servers that start together on one empty database, and one account's client of each. */
async function startTogether() {
  const { environment, identity } = await running(prepareDeployment());
  const servers = await Promise.all([1, 2].map(() => running(startServerWith(environment))));
  const token = await identity.token('studier');
  return servers.map(({ url }) => clientOf(url, token));
}

test("each honours the other's marks and erasures", async () => {
  const [first, second] = await startTogether();
  await first.push(records(1));
  const position = await first.pull();
  const later = records(1);
  await second.push(later, position.mark);
  expect(await second.pull(position)).toMatchObject({ records: later, reset: false });

  await first.erase();
  await expect(second.pull(position)).rejects.toThrow('409');
});

test('a poller gets every row exactly once while six writers race', async () => {
  const clients = await startTogether();
  const work = Array.from({ length: 6 }, (_, writer) =>
    Array.from({ length: 25 }, (_, turn) => records((writer + turn) % 4 === 0 ? 100 : 1))
  );
  let writing = true;
  const writers = Promise.all(
    work.map(async (batches, writer) => {
      for (const batch of batches) await clients[writer % 2].push(batch);
    })
  ).finally(() => {
    writing = false;
  });

  const pages = [];
  while (writing) pages.push(await clients[pages.length % 2].pull(pages.at(-1)));
  await writers;
  pages.push(await clients[0].pullAll(pages.at(-1)));

  expect(sortedIds(pages.flatMap((page) => page.records))).toEqual(sortedIds(work.flat(2)));
});

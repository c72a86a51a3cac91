import type { SyncRecord } from '@/contract/record';
import type { PullQuery, PullReply, PushReply } from '@/contract/sync';
import type { Pace } from '@/lib/pace';
import type { Push, SyncServer } from './SyncServer';

/** One crosses the network while the server stores the other. */
const PUSHES_AT_ONCE = 2;

/** After this many, a long upload stops to hear from the other tablets. */
const BATCHES_IN_A_ROUND = 10;

/** For a call that is awaited later, or never if something else fails first. */
function inBackground<Reply>(call: Promise<Reply>) {
  call.catch(() => {});
  return call;
}

/** Pulls to the end, fetching each page while the one before is stored. Returns the last. */
export async function pullPages(
  server: SyncServer,
  query: PullQuery,
  pace: Pace,
  store: (page: PullReply) => Promise<void>
): Promise<PullReply> {
  for (let coming = server.pull(query); ;) {
    const page = await coming;
    await pace();
    const { since, mark, more } = page;
    if (more) coming = inBackground(server.pull({ ...query, since, mark }));
    await store(page);
    if (!more) return page;
  }
}

/** Pushes one round, which an empty batch ends early. Any batch may arrive without the rest. */
export async function pushBatches(
  server: SyncServer,
  heading: Omit<Push, 'records'>,
  pace: Pace,
  readBatch: () => Promise<SyncRecord[]>,
  onSent: (records: SyncRecord[], reply: PushReply) => void
) {
  const underWay: { records: SyncRecord[]; reply: Promise<PushReply> }[] = [];
  async function finish(count: number) {
    for (const { records, reply } of underWay.splice(0, count)) onSent(records, await reply);
  }
  for (let sent = 0; ; sent++) {
    await pace();
    const records = sent < BATCHES_IN_A_ROUND ? await readBatch() : [];
    if (records.length === 0) return finish(underWay.length);
    if (underWay.length === PUSHES_AT_ONCE) await finish(1).then(pace);
    underWay.push({ records, reply: inBackground(server.push({ ...heading, records })) });
  }
}

import type { SyncRecord } from '@/contract/record';
import type { PullReply } from '@/contract/sync';
import type { Pace } from '@/lib/pace';
import { SyncFailure } from '@/lib/sync/failure';
import type { CoreServices } from '../core';
import { readCursor, rewindCursor } from './cursor';
import type { RecordVersion } from './idList';
import { storePage } from './inbox';
import { countParked, park, queueEverything, readBatch } from './outbox';
import { settlePurges } from './purge';
import type { SyncServer } from './SyncServer';
import { pullPages, pushParts } from './transfer';

/** A long pull has the screens reload only this often. */
const ANNOUNCE_EVERY = 5000;

/** A restored server can lose a push. One that never gives a record back is not going to. */
const SENDS_BEFORE_PARKING = 3;

export interface SyncOptions {
  /** Awaited between steps. Stopping there, or anywhere else, loses nothing. */
  pace: Pace;
  /** The user agreed to upload these notes to an account that they did not come from. */
  adopt?: boolean;
  /** Told of each page or push once it has crossed. */
  onTransfer?(direction: 'down' | 'up', records: readonly SyncRecord[]): void;
}

interface Batch {
  batchId: string;
  /** By record id. */
  sent: Map<string, RecordVersion & { sends: number; wasRejected: boolean }>;
}

function versionSent(batch: Batch | undefined, id: string) {
  const version = batch?.sent.get(id);
  // Going on would step past a record that this tablet never saw.
  if (!version) throw new SyncFailure('server');
  return version;
}

/** Returns the server's mark. */
async function pullToEnd(
  { database, changes, device }: CoreServices,
  server: SyncServer,
  { pace, adopt = false, onTransfer }: SyncOptions,
  justPushed?: Batch
): Promise<string> {
  const untold: Pick<SyncRecord, 'kind' | 'parentId'>[] = [];
  const announce = () => changes.announce('sync', untold.splice(0));
  // The old mark stays stored until the new one replaces it, so consent covers this account alone.
  const cursor = adopt ? {} : await readCursor(database);
  let isFirstPage = true;

  async function store(page: PullReply) {
    const echoed = (page.echoes ?? []).map((id) => versionSent(justPushed, id));
    if (page.reset || (isFirstPage && adopt)) {
      await rewindCursor(database);
      await queueEverything(database, pace);
    }
    const changed = await database.transaction((sql) => storePage(sql, page, echoed, device.newId));
    for (const { kind, parentId } of changed) untold.push({ kind, parentId });
    onTransfer?.('down', page.records);
    if (!page.more) return;
    // A new tablet shows its first notes at once.
    if ((isFirstPage && !cursor.since) || untold.length >= ANNOUNCE_EVERY) announce();
    isFirstPage = false;
    await pace();
  }

  const query = { ...cursor, ...(justPushed && { batchId: justPushed.batchId }) };
  const { mark } = await pullPages(server, query, pace, store).finally(announce);
  return mark;
}

async function pushBatch(
  { database, device }: CoreServices,
  server: SyncServer,
  { pace, onTransfer }: SyncOptions,
  mark: string,
  previous?: Batch
): Promise<Batch> {
  const batchId = device.newId();
  const sent: Batch['sent'] = new Map();
  const readPart = readBatch(database, server.pushLimit);
  const readInTurn = async () => {
    await pace();
    return readPart();
  };
  await pushParts(server, { mark, batchId }, readInTurn, (records, { rejected }) => {
    const turnedDown = new Set(rejected.map(({ id }) => id));
    for (const { id, generation, updatedAt, rev } of records) {
      const before = previous?.sent.get(id);
      const sends = before?.rev === rev ? before.sends + 1 : 1;
      sent.set(id, { id, generation, updatedAt, rev, sends, wasRejected: turnedDown.has(id) });
    }
    onTransfer?.('up', records);
  });
  return { batchId, sent };
}

/** Pulls and pushes until nothing is left to send. Returns the number of records left parked. */
export async function synchronize(core: CoreServices, server: SyncServer, options: SyncOptions) {
  const { database } = core;
  const { pace } = options;

  let mark = await pullToEnd(core, server, options);
  for (let batch: Batch | undefined; ;) {
    await settlePurges(core, pace);
    batch = await pushBatch(core, server, options, mark, batch);
    if (batch.sent.size === 0) return countParked(database);

    await pace();
    // Only a pull shows that the server has kept a record.
    mark = await pullToEnd(core, server, { pace }, batch);

    const hopeless = [...batch.sent.values()].filter(
      ({ wasRejected, sends }) => wasRejected || sends >= SENDS_BEFORE_PARKING
    );
    if (hopeless.length > 0) await park(database, hopeless);
  }
}

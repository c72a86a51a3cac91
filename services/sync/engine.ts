import type { SyncRecord } from '@/contract/record';
import type { Pace } from '@/lib/pace';
import type { CoreServices } from '../core';
import { readCursor, rewindCursor } from './cursor';
import { storePage } from './inbox';
import { countParked, nextBatch, park, queueEverything } from './outbox';
import { settlePurges } from './purge';
import type { SyncServer } from './SyncServer';

/** A long pull has the screens reload only this often. */
const ANNOUNCE_EVERY = 5000;

/** A restored server can lose a push. One that never gives a record back is not going to. */
const SENDS_BEFORE_PARKING = 3;

export interface SyncOptions {
  /** Awaited between steps. Stopping there, or anywhere else, loses nothing. */
  pace: Pace;
  /** The user agreed to upload these notes to an account that they did not come from. */
  adopt?: boolean;
  /** Told of each page or batch once it has crossed. */
  onTransfer?(direction: 'down' | 'up', records: readonly SyncRecord[]): void;
}

/** Returns the server's mark. */
async function pullToEnd(
  { database, changes, device }: CoreServices,
  server: SyncServer,
  { pace, adopt = false, onTransfer }: SyncOptions
): Promise<string> {
  const untold: Pick<SyncRecord, 'kind' | 'parentId'>[] = [];
  const announce = () => changes.announce('sync', untold.splice(0));
  // The old mark stays stored until the new one replaces it, so consent covers this account alone.
  let query = adopt ? {} : await readCursor(database);
  try {
    for (let isNewAccount = adopt; ; isNewAccount = false) {
      const page = await server.pull(query);
      await pace();
      if (page.reset || isNewAccount) {
        await rewindCursor(database);
        await queueEverything(database, pace);
      }
      const changed = await database.transaction((sql) => storePage(sql, page, device.newId));
      for (const { kind, parentId } of changed) untold.push({ kind, parentId });
      onTransfer?.('down', page.records);
      if (!page.more) return page.mark;
      // A new tablet shows its first notes at once.
      if (!query.since || untold.length >= ANNOUNCE_EVERY) announce();
      query = { since: page.since, mark: page.mark };
      await pace();
    }
  } finally {
    announce();
  }
}

/** Pulls and pushes until nothing is left to send. Returns the number of records left parked. */
export async function synchronize(core: CoreServices, server: SyncServer, options: SyncOptions) {
  const { database } = core;
  const { pace, onTransfer } = options;
  const versionOf = ({ id, rev }: SyncRecord) => `${id} ${rev}`;
  let sends = new Map<string, number>();
  const timesSent = (record: SyncRecord) => sends.get(versionOf(record)) ?? 0;

  let mark = await pullToEnd(core, server, options);
  for (;;) {
    await settlePurges(core, pace);
    await pace();
    const batch = await database.transaction((sql) => nextBatch(sql, server.batchLimit));
    if (batch.length === 0) return countParked(database);

    const { rejected } = await server.push({ mark, records: batch });
    onTransfer?.('up', batch);
    sends = new Map(batch.map((record) => [versionOf(record), timesSent(record) + 1]));
    await pace();
    // Only pulling a record back shows that the server has it.
    mark = await pullToEnd(core, server, { pace });

    const turnedDown = new Set(rejected.map(({ id }) => id));
    const hopeless = batch.filter(
      (record) => turnedDown.has(record.id) || timesSent(record) >= SENDS_BEFORE_PARKING
    );
    if (hopeless.length > 0) await park(database, hopeless);
  }
}

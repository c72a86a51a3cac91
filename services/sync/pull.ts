import type { SyncRecord } from '@/contract/record';
import type { PullReply } from '@/contract/sync';
import { SyncFailure } from '@/lib/sync/failure';
import type { CoreServices } from '../core';
import { readCursor, rewindCursor } from './cursor';
import { storePage } from './inbox';
import { queueEverything } from './outbox';
import type { Round } from './push';
import type { SyncOptions } from './SyncOptions';
import type { SyncServer } from './SyncServer';
import { pullPages } from './transfer';

/** A long pull has the screens reload only this often. */
const ANNOUNCE_EVERY = 5000;

function versionSent(round: Round | undefined, id: string) {
  const version = round?.sent.get(id);
  // Going on would step past a record that this tablet never saw.
  if (!version) throw new SyncFailure('server');
  return version;
}

/** Returns the server's mark. */
export async function pullToEnd(
  { database, changes, device }: CoreServices,
  server: SyncServer,
  { pace, adopt = false, onTransfer }: SyncOptions,
  justPushed?: Round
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

  const query = { ...cursor, ...(justPushed && { roundId: justPushed.roundId }) };
  const { mark } = await pullPages(server, query, pace, store).finally(announce);
  return mark;
}

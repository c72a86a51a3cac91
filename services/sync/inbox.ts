import type { SyncRecord } from '@/contract/record';
import type { PullReply } from '@/contract/sync';
import { mergePulled } from '@/lib/merge/pulled';
import type { Sql } from '../database/Database';
import { getRecords, putRecords } from '../records/rows';
import { writeCursor } from './cursor';
import type { RecordVersion } from './idList';
import { markSynced } from './outbox';
import { flagPurged } from './purge';
import { reviveUnseenInk } from './revival';

async function storeRecords(sql: Sql, records: readonly SyncRecord[]) {
  const ids = records.map(({ id }) => id);
  const { taken, confirmed, refilled, purged } = mergePulled(records, await getRecords(sql, ids));
  if (taken.length > 0) await putRecords(sql, taken, 'synced');
  if (refilled.length > 0) await putRecords(sql, refilled, 'dirty');
  await flagPurged(sql, records, purged);
  if (confirmed.length > 0) await markSynced(sql, confirmed);
  return [...taken, ...refilled];
}

/**
 * Stores a pulled page with its cursor, and returns the records that changed. `echoed` holds the
 * versions that its echoes stand for.
 */
export async function storePage(
  sql: Sql,
  page: PullReply,
  echoed: readonly RecordVersion[],
  newId: () => string
) {
  if (echoed.length > 0) await markSynced(sql, echoed);
  const changed = page.records.length > 0 ? await storeRecords(sql, page.records) : [];
  await writeCursor(sql, page);
  // Half a pull would misjudge a deletion: a later one that saw more ink may be still to come.
  return page.more ? changed : [...changed, ...(await reviveUnseenInk(sql, newId))];
}

import type { SyncRecord } from '@/contract/record';
import { PURGE_AFTER_MS } from '@/contract/sync';
import { restamp } from '@/lib/merge/automatic';
import type { Pace } from '@/lib/pace';
import type { CoreServices } from '../core';
import type { Sql } from '../database/Database';
import { getRecords, putRecords } from '../records/rows';
import { readCursor } from './cursor';
import { AMONG_IDS, idsOf } from './idList';
import { reviveUnseenInk } from './revival';

const FLAGS_AT_ONCE = 250;

interface Flagged extends Pick<SyncRecord, 'id' | 'kind' | 'parentId'> {
  /** Null when the record was edited after it was flagged. */
  fate: 'drop' | 'resend' | null;
}

const NEXT_FLAGGED = `SELECT own.id, own.kind, own.parentId,
    CASE WHEN own.rev = flag.rev THEN
      iif(coalesce(own.deletedAt, parent.deletedAt, grandparent.deletedAt) NOT NULL, 'drop', 'resend')
    END AS fate
  FROM purge_flags AS flag CROSS JOIN records AS own USING (id)
    LEFT JOIN records AS parent ON parent.id = own.parentId
    LEFT JOIN records AS grandparent ON grandparent.id = parent.parentId
  LIMIT ${FLAGS_AT_ONCE}`;

/** Deletions that came in a pull that was never finished cannot be judged, so they are left. */
const FLAG_EXPIRED = `WITH RECURSIVE expired (id, rev, kind) AS (
    SELECT id, rev, kind FROM records
    WHERE kind IN ('note', 'page', 'stroke', 'reference') AND deletedAt <= ? AND body NOT NULL
      AND (dirty OR NOT (SELECT more FROM sync_cursor))
    UNION
    SELECT child.id, child.rev, child.kind FROM expired CROSS JOIN records AS child
      ON child.kind IN ('page', 'stroke', 'reference') AND child.parentId = expired.id
    WHERE expired.kind IN ('note', 'page')
  )
  REPLACE INTO purge_flags SELECT id, rev FROM expired`;

/** Flags wait for the end of a pull, which may yet bring ink that revives their note. */
const ANY_TO_SETTLE = `SELECT 1 FROM sync_cursor CROSS JOIN purge_flags
  WHERE since IS NULL OR NOT more LIMIT 1`;

const unflag = (sql: Sql, records: readonly { id: string }[]) =>
  sql.run(`DELETE FROM purge_flags WHERE ${AMONG_IDS}`, [idsOf(records)]);

/** Of the records in a pulled page, leaves just the `purged` ones flagged. */
export async function flagPurged(
  sql: Sql,
  pulled: readonly SyncRecord[],
  purged: readonly SyncRecord[]
) {
  await unflag(sql, pulled);
  await sql.run(`INSERT INTO purge_flags SELECT id, rev FROM records WHERE ${AMONG_IDS}`, [
    idsOf(purged),
  ]);
}

async function settleSome(sql: Sql, newId: () => string) {
  // In the same transaction, so that not even ink written a moment ago is overlooked.
  const revived = await reviveUnseenInk(sql, newId);
  const flagged = await sql.all<Flagged>(NEXT_FLAGGED);
  const dropped = flagged.filter(({ fate }) => fate === 'drop');
  const wanted = flagged.filter(({ fate }) => fate === 'resend').map(({ id }) => id);
  const resent = [...(await getRecords(sql, wanted)).values()].map((it) => restamp(it, newId()));

  await putRecords(sql, resent, 'dirty');
  await sql.run(`UPDATE records SET body = NULL WHERE ${AMONG_IDS}`, [idsOf(dropped)]);
  await unflag(sql, flagged);
  return [...revived, ...dropped];
}

/** Drops each flagged body that lies under a deletion, and queues the others to be sent again. */
export async function settlePurges({ database, changes, device }: CoreServices, pace: Pace) {
  while ((await database.all(ANY_TO_SETTLE)).length > 0) {
    await pace();
    changes.announce('sync', await database.transaction((sql) => settleSome(sql, device.newId)));
  }
}

/** Does the server's purge on a tablet that has no account. */
export async function purgeWithoutAccount(core: CoreServices, pace: Pace) {
  const cutoff = new Date(core.device.now() - PURGE_AFTER_MS).toISOString();
  const hasAccount = await core.database.transaction(async (sql) => {
    if ((await readCursor(sql)).since) return true;
    await sql.run('DELETE FROM purge_flags WHERE (SELECT more FROM sync_cursor)');
    await sql.run(FLAG_EXPIRED, [cutoff]);
    return false;
  });
  if (!hasAccount) await settlePurges(core, pace);
}

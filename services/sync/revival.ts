import type { SyncRecord } from '@/contract/record';
import { revive } from '@/lib/merge/automatic';
import type { Sql } from '../database/Database';
import { countInk, putRecords, RECORD_COLUMNS } from '../records/rows';

const DOUBTED_DELETIONS = `SELECT ${RECORD_COLUMNS} FROM records
  WHERE inkSeen NOT NULL AND +deletedAt NOT NULL AND id IN
    (SELECT id FROM recounts UNION SELECT parentId FROM recounts CROSS JOIN records USING (id))`;

/** Brings back each note or page that was deleted by a tablet that had not seen all its ink. */
export async function reviveUnseenInk(sql: Sql, newId: () => string): Promise<SyncRecord[]> {
  const revived: SyncRecord[] = [];
  for (const deleted of await sql.all<SyncRecord & { inkSeen: number }>(DOUBTED_DELETIONS)) {
    if ((await countInk(sql, deleted.id)) > deleted.inkSeen) revived.push(revive(deleted, newId()));
  }
  if (revived.length > 0) await putRecords(sql, revived, 'dirty');
  // Without a WHERE, SQLite writes to the disk even when the table is empty.
  await sql.run('DELETE FROM recounts WHERE true');
  return revived;
}

import type { SyncRecord } from '@/contract/record';
import type { Sql } from '../database/Database';

// Checked records wait here until the user agrees to merge them. It is an ordinary table, because
// expo-sqlite keeps temporary ones in memory.

export const dropStaging = (sql: Sql) => sql.run('DROP TABLE IF EXISTS import_staging');

export async function resetStaging(sql: Sql) {
  await dropStaging(sql);
  await sql.run('CREATE TABLE import_staging (batch INTEGER PRIMARY KEY, records TEXT NOT NULL)');
}

export const stageBatch = (sql: Sql, batch: number, records: SyncRecord[]) =>
  sql.run('INSERT INTO import_staging VALUES (?, ?)', [batch, JSON.stringify(records)]);

/** Removes the batch too, so that the merged records can take its space. */
export async function takeBatch(sql: Sql, batch: number): Promise<SyncRecord[]> {
  const [{ records }] = await sql.all<{ records: string }>(
    'DELETE FROM import_staging WHERE batch = ? RETURNING records',
    [batch]
  );
  return JSON.parse(records);
}

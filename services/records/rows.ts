import type { SyncRecord } from '@/contract/record';
import type { Sql } from '../database/Database';

const FIELDS = [
  'id',
  'kind',
  'parentId',
  'generation',
  'updatedAt',
  'rev',
  'deletedAt',
  'inkSeen',
  'body',
] as const satisfies (keyof SyncRecord)[];

/** Selecting these from `records` gives `SyncRecord` rows. */
export const RECORD_COLUMNS = FIELDS.join(', ');

export async function getRecords(sql: Sql, ids: readonly string[]) {
  const rows = await sql.all<SyncRecord>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)]
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Stores records as they are, in one statement, since each call crosses a thread. */
export function putRecords(sql: Sql, records: readonly SyncRecord[], state: 'dirty' | 'synced') {
  return sql.run(
    `INSERT INTO records (dirty, ${RECORD_COLUMNS})
     SELECT ?, ${FIELDS.map((_, i) => `value ->> ${i}`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       generation = excluded.generation, updatedAt = excluded.updatedAt, rev = excluded.rev,
       deletedAt = excluded.deletedAt, inkSeen = excluded.inkSeen, body = excluded.body,
       dirty = excluded.dirty`,
    [
      state === 'dirty' ? 1 : 0,
      JSON.stringify(records.map((record) => FIELDS.map((field) => record[field]))),
    ]
  );
}

/** Stroke rows under a note or a page, erased and purged ones included. */
export async function countInk(sql: Sql, id: string): Promise<number> {
  const [{ strokes }] = await sql.all<{ strokes: number }>(
    `SELECT count(*) AS strokes FROM records WHERE kind = 'stroke' AND parentId IN
       (SELECT ? UNION ALL SELECT id FROM records WHERE kind = 'page' AND parentId = ?)`,
    [id, id]
  );
  return strokes;
}

import type { SyncRecord } from '@/contract/record';
import { MAX_BATCH_BYTES } from '@/contract/sync';
import type { Pace } from '@/lib/pace';
import type { Sql } from '../database/Database';
import { RECORD_COLUMNS } from '../records/rows';

/** Values of `pushTurn`. */
const TURNS = { deletedPages: 2, deletedNotes: 3 };
const ROWS_AT_ONCE = 1000;

/** The first unsent records that meet `condition` and fit in one push; never fewer than one. */
const unsentWhere = (condition: string) => `SELECT ${RECORD_COLUMNS} FROM (
    SELECT place, row_number() OVER queue AS number, total(bytes) OVER queue AS bytesSoFar
    FROM (SELECT rowid AS place, pushTurn, octet_length(body) AS bytes FROM records
          WHERE dirty = 1 AND ${condition} ORDER BY pushTurn, rowid LIMIT ?)
    WINDOW queue AS (ORDER BY pushTurn, place)
  ) CROSS JOIN records ON records.rowid = place
  WHERE number = 1 OR bytesSoFar <= ${MAX_BATCH_BYTES}`;

const deletionsIn = (turn: number) => `WITH stuck AS
    (SELECT DISTINCT parentId AS id FROM records WHERE dirty = 2 AND +kind IN ('stroke', 'page'))
  ${unsentWhere(`pushTurn = ${turn} AND (id IN
    (SELECT id FROM stuck UNION SELECT parentId FROM stuck CROSS JOIN records USING (id))
  ) IS NOT TRUE`)}`;

const QUEUES = [
  unsentWhere(`pushTurn < ${TURNS.deletedPages}`),
  deletionsIn(TURNS.deletedPages),
  deletionsIn(TURNS.deletedNotes),
];

/**
 * A deleted note or page waits until the server holds all the ink that it counted. Otherwise a
 * stroke that it never saw could be taken for one of those.
 */
export async function nextBatch(sql: Sql, limit: number): Promise<SyncRecord[]> {
  for (const queue of QUEUES) {
    const batch = await sql.all<SyncRecord>(queue, [limit]);
    if (batch.length > 0) return batch;
  }
  return [];
}

/** Sets these versions aside, so that they hold nothing else up. */
export const park = (sql: Sql, records: readonly SyncRecord[]) =>
  sql.run(
    `UPDATE records SET dirty = 2
     WHERE dirty AND (id, rev) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(records.map(({ id, rev }) => [id, rev]))]
  );

export const unpark = (sql: Sql) => sql.run('UPDATE records SET dirty = 1 WHERE dirty = 2');

export async function countParked(sql: Sql): Promise<number> {
  const [{ parked }] = await sql.all<{ parked: number }>(
    'SELECT count(*) AS parked FROM records WHERE dirty = 2'
  );
  return parked;
}

/** Takes nothing as known to the server any more. */
export async function queueEverything(sql: Sql, pace: Pace) {
  const [{ last }] = await sql.all<{ last: number }>(
    'SELECT ifnull(max(rowid), 0) AS last FROM records'
  );
  for (let done = 0; done < last; done += ROWS_AT_ONCE) {
    await sql.run('UPDATE records SET dirty = 1 WHERE dirty <> 1 AND rowid > ? AND rowid <= ?', [
      done,
      done + ROWS_AT_ONCE,
    ]);
    await pace();
  }
}

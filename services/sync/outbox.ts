import type { SyncRecord } from '@/contract/record';
import { MAX_BATCH_BYTES } from '@/contract/sync';
import type { Pace } from '@/lib/pace';
import type { Database, Sql } from '../database/Database';
import { RECORD_COLUMNS } from '../records/rows';
import { AMONG_VERSIONS, type RecordVersion, versionsOf } from './idList';

/** Values of `pushTurn`. */
const TURNS = { ink: 1, deletedPages: 2, deletedNotes: 3 };
const ROWS_AT_ONCE = 1000;

/** The first unsent records that meet `condition` and fit in one push; never fewer than one. */
const unsentWhere = (condition: string) => `SELECT place, pushTurn, ${RECORD_COLUMNS} FROM (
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

/**
 * A deleted note or page waits until the server holds all the ink that it counted. Otherwise a
 * stroke that it never saw could be taken for one of those.
 */
const QUEUES = [
  unsentWhere(`pushTurn < ${TURNS.deletedPages}`),
  deletionsIn(TURNS.deletedPages),
  deletionsIn(TURNS.deletedNotes),
];

const INK_AFTER = unsentWhere(`pushTurn = ${TURNS.ink} AND rowid > ?`);

type Queued = SyncRecord & { place: number; pushTurn: number };

async function firstBatch(sql: Sql, limit: number) {
  for (const queue of QUEUES) {
    const batch = await sql.all<Queued>(queue, [limit]);
    if (batch.length > 0) return batch;
  }
  return [];
}

/** Batches may arrive in any order, so only ink follows ink: it must not overtake its page. */
const batchAfter = async (sql: Sql, previous: Queued[], limit: number) =>
  previous.every(({ pushTurn }) => pushTurn === TURNS.ink)
    ? sql.all<Queued>(INK_AFTER, [Math.max(...previous.map(({ place }) => place)), limit])
    : [];

/** Gives the next round's batches, one a call, and then an empty one. No record comes twice. */
export function readRound(database: Database, limit: number): () => Promise<SyncRecord[]> {
  let batch: Queued[] | undefined;
  return async () => {
    batch = await (batch
      ? batchAfter(database, batch, limit)
      : database.transaction((sql) => firstBatch(sql, limit)));
    return batch.map(({ place, pushTurn, ...record }) => record);
  };
}

/** Records that the server is known to hold these versions. */
export const markSynced = (sql: Sql, records: readonly RecordVersion[]) =>
  sql.run(`UPDATE records SET dirty = 0 WHERE dirty AND ${AMONG_VERSIONS}`, [versionsOf(records)]);

/** Sets these versions aside, so that they hold nothing else up. */
export const park = (sql: Sql, records: readonly RecordVersion[]) =>
  sql.run(`UPDATE records SET dirty = 2 WHERE dirty AND ${AMONG_VERSIONS}`, [versionsOf(records)]);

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

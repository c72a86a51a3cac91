import { Injectable } from '@nestjs/common';
import type { SyncRecord } from '@/contract/record';
import { MAX_BATCH_BYTES, MAX_BATCH_RECORDS, MAX_ECHOES, PURGE_AFTER_MS } from '@/contract/sync';
import type { Sql } from '../database/database.service';
import { type Columns, fixedColumns } from './columns';
import { type Receipt, toMicroseconds } from './receipt';

@Injectable()
export class RecordsRepository {
  /**
   * Stores each record that beats the row it meets. No id may be repeated. Receipts count up from
   * `first` in the records' order.
   */
  async merge(sql: Sql, account: string, sent: Columns, first: Receipt, roundId?: string) {
    // In a select list unnest streams its rows. In FROM it would first copy every body.
    const [written] = await sql<{ count: number; last: Receipt | null }>(
      `WITH sent (id, kind, parent_id, updated_at, rev, deleted_at, body, generation, ink_seen, place)
       AS (
         SELECT unnest($5::text[]), unnest($6::text[]), unnest($7::text[]), unnest($8::text[]),
           unnest($9::text[]), unnest($10::text[]), unnest($11::text[]), unnest($12::int[]),
           unnest($13::int[]), generate_subscripts($5::text[], 1)
       ), written AS (
         INSERT INTO records AS held (account, receipt, purge_at, round_id,
           id, kind, parent_id, generation, updated_at, rev, deleted_at, ink_seen, body)
         SELECT
           $1::uuid, $2::bigint + place - 1, CASE WHEN deleted_at IS NOT NULL THEN $3::bigint END,
           $4::uuid, id, kind, parent_id, generation, updated_at, rev, deleted_at, ink_seen, body
         FROM sent
         ON CONFLICT (account, id) DO UPDATE SET
           receipt = excluded.receipt, purge_at = excluded.purge_at, round_id = excluded.round_id,
           generation = excluded.generation, updated_at = excluded.updated_at, rev = excluded.rev,
           deleted_at = excluded.deleted_at, ink_seen = excluded.ink_seen, body = excluded.body
         WHERE (excluded.generation, excluded.updated_at, excluded.rev)
             > (held.generation, held.updated_at, held.rev)
           AND excluded.kind = held.kind
           AND excluded.parent_id IS NOT DISTINCT FROM held.parent_id
         RETURNING receipt
       )
       SELECT count(*), max(receipt) AS last FROM written`,
      [account, first, first + toMicroseconds(PURGE_AFTER_MS), roundId, ...sent]
    );
    return written;
  }

  /** The ids of the records whose kind or parent differs from the stored row's. */
  async findMisfits(sql: Sql, account: string, records: SyncRecord[]) {
    const rows = await sql<{ id: string }>(
      `SELECT DISTINCT id
       FROM unnest($2::text[], $3::text[], $4::text[]) AS sent (id, kind, parent_id)
       WHERE (SELECT (held.kind, held.parent_id) IS DISTINCT FROM (sent.kind, sent.parent_id)
              FROM records AS held WHERE held.account = $1 AND held.id = sent.id)`,
      [account, ...fixedColumns(records)]
    );
    return rows.map(({ id }) => id);
  }

  /** The run of records after `since`, if there is one, that are just as the round sent them. */
  async readEchoes(sql: Sql, account: string, since: Receipt, roundId: string) {
    const rows = await sql<{ echoes: string[]; last: Receipt }>(
      `WITH ahead AS (
         SELECT id, receipt, round_id IS DISTINCT FROM $3 OR body IS NULL AS is_news
         FROM records WHERE account = $1 AND receipt > $2
         ORDER BY receipt LIMIT $4
       )
       SELECT json_agg(id) AS echoes, max(receipt) AS last
       FROM ahead WHERE (receipt >= (SELECT min(receipt) FROM ahead WHERE is_news)) IS NOT TRUE
       HAVING count(*) > 0`,
      [account, since, roundId, MAX_ECHOES]
    );
    return rows.at(0);
  }

  /** The records after `since` that fit in one page, and the last one's receipt. */
  async readPage(sql: Sql, account: string, since: Receipt) {
    const rows = await sql<SyncRecord & { receipt: Receipt }>(
      `SELECT receipt, id, kind, parent_id AS "parentId", generation, updated_at AS "updatedAt",
         rev, deleted_at AS "deletedAt", ink_seen AS "inkSeen", body
       FROM (
         SELECT *, sum(octet_length(body)) OVER (ORDER BY receipt ROWS UNBOUNDED PRECEDING) AS bytes
         FROM records WHERE account = $1 AND receipt > $2
         ORDER BY receipt LIMIT $3
       ) AS page
       WHERE coalesce(bytes, 0) <= $4
       ORDER BY receipt`,
      [account, since, MAX_BATCH_RECORDS, MAX_BATCH_BYTES]
    );
    return { records: rows.map(({ receipt, ...record }) => record), last: rows.at(-1)?.receipt };
  }

  async erase(sql: Sql, account: string) {
    await sql('DELETE FROM records WHERE account = $1', [account]);
  }
}

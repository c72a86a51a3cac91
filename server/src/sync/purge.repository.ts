import { Injectable } from '@nestjs/common';
import { PURGE_AFTER_MS } from '@/contract/sync';
import type { Sql } from '../database/database.service';
import { type Receipt, toMicroseconds } from './receipt';

/** A tombstone is due once `now`, in microseconds, reaches its `purge_at`. */
@Injectable()
export class PurgeRepository {
  async findDueAccounts(sql: Sql, now: number) {
    const rows = await sql<{ account: string }>(
      'SELECT DISTINCT account FROM records WHERE purge_at <= $1',
      [now]
    );
    return rows.map(({ account }) => account);
  }

  /** Empties due tombstones and all under them. Returns the last of their new receipts, if any. */
  async dropBodies(sql: Sql, account: string, now: number, first: Receipt) {
    const [{ last }] = await sql<{ last: Receipt | null }>(
      `WITH RECURSIVE doomed AS (
         SELECT id, receipt, body IS NOT NULL AS has_body
         FROM records WHERE account = $1 AND purge_at <= $2
         UNION
         SELECT child.id, child.receipt, child.body IS NOT NULL
         FROM doomed JOIN records AS child ON child.account = $1 AND child.parent_id = doomed.id
       ), numbered AS (
         SELECT id, row_number() OVER (ORDER BY receipt) AS place FROM doomed WHERE has_body
       ), emptied AS (
         UPDATE records SET body = NULL, receipt = $3::bigint + place - 1
         FROM numbered WHERE account = $1 AND records.id = numbered.id
         RETURNING receipt
       )
       SELECT max(receipt) AS last FROM emptied`,
      [account, now, first]
    );
    return last;
  }

  /** Notes and pages fall due again, since a tablet may yet send something that was under them. */
  async reschedule(sql: Sql, account: string, now: number) {
    await sql(
      `UPDATE records SET purge_at = CASE WHEN kind IN ('note', 'page') THEN $3::bigint END
       WHERE account = $1 AND purge_at <= $2`,
      [account, now, now + toMicroseconds(PURGE_AFTER_MS)]
    );
  }
}

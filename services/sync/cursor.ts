import type { PullQuery, PullReply } from '@/contract/sync';
import type { Sql } from '../database/Database';

/** A tablet has an account for as long as it has a `since`, even while its sign-in has lapsed. */
export async function readCursor(sql: Sql): Promise<PullQuery> {
  const [{ since, mark }] = await sql.all<Record<keyof PullQuery, string | null>>(
    'SELECT since, mark FROM sync_cursor'
  );
  return { ...(since && { since }), ...(mark && { mark }) };
}

export function writeCursor(sql: Sql, { since, mark, more }: PullReply) {
  const cursor = [since, mark, Number(more)];
  return sql.run(
    'UPDATE sync_cursor SET (since, mark, more) = (?, ?, ?) WHERE (since, mark, more) IS NOT (?, ?, ?)',
    [...cursor, ...cursor]
  );
}

/** Makes the next pull start from the beginning. */
export const rewindCursor = (sql: Sql) => sql.run('UPDATE sync_cursor SET since = NULL');

import type { SyncRecord } from '@/contract/record';
import type { Sql, SqlValue } from '../database/Database';

/**
 * Purges the records whose ids `idQuery` selects, and returns them for announcing. Their rows and
 * stamps stay, so that an old copy on another tablet cannot bring them back.
 */
export function dropBodies(sql: Sql, idQuery: string, params: SqlValue[] = []) {
  return sql.all<Pick<SyncRecord, 'kind' | 'parentId'>>(
    `UPDATE records SET body = NULL WHERE id IN (${idQuery}) AND body NOT NULL
     RETURNING kind, parentId`,
    params
  );
}

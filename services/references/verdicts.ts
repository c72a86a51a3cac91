import { parseBody } from '@/contract/bodies';
import { dateVerdict, type NewVerdict, type Verdict } from '@/lib/references/verdicts';
import type { CoreServices } from '../core';
import type { Sql } from '../database/Database';

async function verdictsOn(sql: Sql, pageId: string): Promise<Verdict[]> {
  const rows = await sql.all<{ id: string; body: string | null }>(
    `SELECT id, body FROM records WHERE kind = 'reference' AND parentId = ? AND deletedAt IS NULL`,
    [pageId]
  );
  return rows.flatMap(({ id, body }) => {
    const fields = parseBody('reference', body);
    return fields ? { ...fields, id } : [];
  });
}

/** Stores corrections, dismissals and AI results. */
export function createVerdicts({ database, records, changes, device }: CoreServices) {
  return {
    on: (pageId: string) => verdictsOn(database, pageId),

    /** Resolves to the new record's id, or to null when the writer's own verdict bars it. */
    async add(pageId: string, verdict: NewVerdict): Promise<string | null> {
      const id = device.newId();
      const added = await database.transaction(async (sql) => {
        const body = dateVerdict(verdict, await verdictsOn(sql, pageId), device.now());
        if (!body) return [];
        return records.editWithin(sql, [{ kind: 'reference', id, parentId: pageId, body }]);
      });
      changes.announce('app', added);
      return added.length > 0 ? id : null;
    },

    withdraw: (pageId: string, id: string) =>
      records.edit([{ kind: 'reference', id, parentId: pageId, deleted: true }]),
  };
}

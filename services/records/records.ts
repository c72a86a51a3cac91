import type { SyncRecord } from '@/contract/record';
import { editRecord, type RecordEdit } from '@/lib/merge/edit';
import type { Database, Sql } from '../database/Database';
import type { Device } from '../device/Device';
import type { ChangeFeed, ChangeOrigin } from './changes';
import { countInk, getRecords, putRecords } from './rows';

/** The one way in which the user's edits reach the database. */
export function createRecords(database: Database, changes: ChangeFeed, { now, newId }: Device) {
  /** For a caller that holds a transaction, and announces the records once it commits. */
  async function editWithin(sql: Sql, edits: readonly RecordEdit[]): Promise<SyncRecord[]> {
    const stored = await getRecords(
      sql,
      edits.map(({ id }) => id)
    );
    /** Counts what earlier edits of this batch have added, too. */
    const inkUnder = (id: string) =>
      putRecords(sql, [...stored.values()], 'dirty').then(() => countInk(sql, id));
    for (const edit of edits) {
      const holdsInk = edit.kind === 'note' || edit.kind === 'page';
      const inkSeen = edit.deleted && holdsInk ? await inkUnder(edit.id) : null;
      stored.set(
        edit.id,
        editRecord(stored.get(edit.id), edit, { now: now(), rev: newId(), inkSeen })
      );
    }
    const edited = [...stored.values()];
    await putRecords(sql, edited, 'dirty');
    return edited;
  }

  return {
    editWithin,
    /** Stamps and saves the edits in one transaction. */
    async edit(edits: readonly RecordEdit[], origin: ChangeOrigin = 'app') {
      changes.announce(origin, await database.transaction((sql) => editWithin(sql, edits)));
    },
  };
}

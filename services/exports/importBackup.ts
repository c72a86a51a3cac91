import type { SyncRecord } from '@/contract/record';
import { mergeRecord } from '@/lib/backup/mergeRecord';
import { type ByteSource, readBackup } from '@/lib/backup/readBackup';
import type { Progress } from '@/lib/progress';
import type { CoreServices } from '../core';
import type { Sql } from '../database/Database';
import { getRecords, putRecords } from '../records/rows';
import { dropStaging, resetStaging, stageBatch, takeBatch } from './staging';

/** Counts of the file's notes. A note is updated if anything under it changes. */
export interface ImportSummary {
  added: number;
  updated: number;
  skipped: number;
}

export interface StagedImport {
  file: ByteSource;
  summary: ImportSummary;
  batches: number;
  trash: string | null;
}

/** Changes whenever a note or page is deleted, restored or purged. */
async function trashState(sql: Sql) {
  const [{ state }] = await sql.all<{ state: string | null }>(
    `SELECT group_concat(held.rev || (held.body IS NULL) || ifnull(inkVersion, 0)) AS state
     FROM records AS held
       LEFT JOIN records AS note ON note.id = held.parentId
       LEFT JOIN page_activity ON pageId = held.id
     WHERE held.kind IN ('note', 'page') AND ifnull(held.deletedAt, note.deletedAt) NOT NULL`
  );
  return state;
}

/** Checks the whole file, and sets aside those of its records that would change something. */
export async function stageImport(
  { database, device }: CoreServices,
  file: ByteSource,
  progress: Progress
): Promise<StagedImport> {
  await resetStaging(database);
  const trash = await trashState(database);
  const deletedPages = new Set<string | null>();
  const changedNotes = new Set<string>();
  let notes = 0;
  let added = 0;
  let batches = 0;

  await readBackup(file, progress, async (entries) => {
    const stored = await getRecords(
      database,
      entries.map(({ record }) => record.id)
    );
    const wanted = [];
    for (const { record, noteId } of entries) {
      if (deletedPages.has(record.parentId)) continue;
      const held = stored.get(record.id);
      if (record.kind === 'note') {
        notes++;
        if (!held?.body || held.deletedAt) added++;
      }
      if (mergeRecord(record, held, device)) {
        wanted.push(record);
        if (noteId) changedNotes.add(noteId);
      } else if (record.kind === 'page' && held?.deletedAt) deletedPages.add(record.id);
    }
    if (wanted.length > 0) await stageBatch(database, batches++, wanted);
  });

  const summary = { added, updated: changedNotes.size - added, skipped: notes - changedNotes.size };
  return { file, summary, batches, trash };
}

/** Merges in one transaction, against the records as they are by then. */
export async function mergeImport(
  core: CoreServices,
  { file, summary, batches, trash }: StagedImport,
  progress: Progress
): Promise<ImportSummary> {
  const touched = new Map<string, Pick<SyncRecord, 'kind' | 'parentId'>>();

  async function mergeBatch(sql: Sql, records: SyncRecord[]) {
    const stored = await getRecords(
      sql,
      records.map(({ id }) => id)
    );
    const merged = new Map<string, SyncRecord>();
    for (const record of records) {
      const { id, kind, parentId } = record;
      const next = mergeRecord(record, merged.get(id) ?? stored.get(id), core.device);
      if (!next) continue;
      merged.set(id, next);
      touched.set(`${kind} ${parentId}`, { kind, parentId });
    }
    await putRecords(sql, [...merged.values()], 'dirty');
  }

  const committed = await core.database.transaction(async (sql) => {
    if ((await trashState(sql)) !== trash) return false;
    for (let batch = 0; batch < batches; batch++) {
      await mergeBatch(sql, await takeBatch(sql, batch));
      await progress((batch + 1) / batches);
    }
    await dropStaging(sql);
    return true;
  });
  // Ink that was passed over as already here may have been purged since, so the file is read again.
  if (!committed) return mergeImport(core, await stageImport(core, file, progress), progress);

  core.changes.announce('app', [...touched.values()]);
  return summary;
}

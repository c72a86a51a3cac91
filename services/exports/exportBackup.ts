import type { SyncRecord } from '@/contract/record';
import type { StrokeRow } from '@/lib/backup/exportItems';
import { writeBackup } from '@/lib/backup/writeBackup';
import type { Progress } from '@/lib/progress';
import type { CoreServices } from '../core';
import { RECORD_COLUMNS } from '../records/rows';

const LIVE = 'deletedAt IS NULL AND body NOT NULL';

/**
 * One query fixes which notes and pages the file holds, so whatever sync writes meanwhile, nothing
 * in the file lacks its parent. Ink is then read a page at a time, so the pen never waits long.
 */
export async function exportBackup(
  { database, device }: CoreServices,
  progress: Progress,
  write: (text: string) => void
) {
  const exportedAt = new Date(device.now()).toISOString();
  const records = await database.all<SyncRecord>(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE kind IN ('tag', 'note', 'page', 'reference') AND ${LIVE}`
  );
  const strokesOf = (pageId: string) =>
    database.all<StrokeRow>(
      `SELECT id, generation, updatedAt, rev, body FROM records
       WHERE kind = 'stroke' AND parentId = ? AND ${LIVE}`,
      [pageId]
    );
  return writeBackup({ exportedAt, records, strokesOf }, progress, write);
}

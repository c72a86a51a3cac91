import { parseBody, type Ruling } from '@/contract/bodies';
import { daysLeft } from '@/lib/library/trash';
import type { CoreServices } from '../core';
import { getRecords } from '../records/rows';

export interface TrashItem {
  id: string;
  /** The note's title, for a page too. */
  title: string;
  /** Where a page would come back; null for a whole note. */
  pageNumber: number | null;
  /** The page that pictures the item. */
  pageId: string | null;
  ruling: Ruling;
  daysLeft: number;
}

type TrashRow = Omit<TrashItem, 'title' | 'ruling' | 'daysLeft'> & {
  deletedAt: string;
  noteBody: string;
};

/** A page of a deleted note is listed again once that note is restored. */
const TRASHED = `
  SELECT id, deletedAt, body AS noteBody, NULL AS pageNumber,
    (SELECT id FROM live_pages WHERE noteId = note.id ORDER BY position, id LIMIT 1) AS pageId
  FROM records AS note WHERE kind = 'note' AND deletedAt NOT NULL AND body NOT NULL
  UNION ALL
  SELECT page.id, page.deletedAt, note.body,
    (SELECT count(*) + 1 FROM live_pages
     WHERE noteId = note.id AND (position, id) < (page.body ->> 'position', page.id)),
    page.id
  FROM records AS page CROSS JOIN live_notes AS note ON note.id = page.parentId
  WHERE page.kind = 'page' AND page.deletedAt NOT NULL AND page.body NOT NULL
    AND json_valid(page.body)
  ORDER BY deletedAt DESC, id`;

export function createTrash({ database, records, changes, device }: CoreServices) {
  return {
    /** What can still be restored, latest deletion first. */
    async items(): Promise<TrashItem[]> {
      const rows = await database.all<TrashRow>(TRASHED);
      return rows.flatMap(({ deletedAt, noteBody, ...item }) => {
        const note = parseBody('note', noteBody);
        if (!note) return [];
        const { title, ruling } = note;
        return [{ ...item, title, ruling, daysLeft: daysLeft(deletedAt, device.now()) }];
      });
    },

    /** Restores a note or page. Returns false if it was purged meanwhile. */
    async restore(id: string): Promise<boolean> {
      const restored = await database.transaction(async (sql) => {
        const record = (await getRecords(sql, [id])).get(id);
        if (!record?.body) return [];
        const { kind, parentId } = record;
        return records.editWithin(sql, [{ kind, id, parentId, deleted: false }]);
      });
      changes.announce('app', restored);
      return restored.length > 0;
    },
  };
}

import { parseBody, type Ruling } from '@/contract/bodies';
import type { Span } from '@/lib/library/grid';
import { sortTags, type Tag } from '@/lib/library/tags';
import type { Database, SqlValue } from '../database/Database';

export interface ListedNote {
  id: string;
  title: string;
  tagIds: string[];
  ruling: Ruling;
  /** When anything in the note last changed. */
  changedAt: string;
  /** Null while the note has no stored page. */
  firstPageId: string | null;
}

type NoteRow = Pick<ListedNote, 'id' | 'title' | 'changedAt' | 'firstPageId'> & { body: string };

const NEWEST_FIRST = 'ORDER BY changedAt DESC, note_activity.noteId DESC';

/** Reads the note list a stretch at a time. */
export function createListing(database: Database) {
  async function read(idQuery: string, params: SqlValue[]): Promise<ListedNote[]> {
    const rows = await database.all<NoteRow>(
      `SELECT id, changedAt, body, ifnull(title, '') AS title,
         (SELECT id FROM live_pages WHERE noteId = live_notes.id ORDER BY position, id LIMIT 1)
           AS firstPageId
       FROM live_notes WHERE id IN (${idQuery}) ORDER BY +changedAt DESC, id DESC`,
      params
    );
    return rows.map(({ body, ...note }) => {
      // A note that this release cannot read in full still gets its card.
      const fields = parseBody('note', body);
      return { ...note, tagIds: fields?.tagIds ?? [], ruling: fields?.ruling ?? 'none' };
    });
  }

  return {
    /** The tags that live notes use, and how many notes each filter holds. */
    async filters(): Promise<{ tags: Tag[]; counts: Map<string, number> }> {
      const rows = await database.all<{ id: string; count: number; body: string | null }>(
        `SELECT tagId AS id, count(*) AS count,
           (SELECT body FROM records WHERE id = tagId) AS body
         FROM note_lists GROUP BY tagId`
      );
      const tags = rows.flatMap(({ id, body }) => {
        const tag = parseBody('tag', body);
        return tag ? [{ id, ...tag }] : [];
      });
      return { tags: sortTags(tags), counts: new Map(rows.map(({ id, count }) => [id, count])) };
    },

    /** A stretch of the notes under a tag or `ALL_NOTES`, newest first. */
    notes: (tagId: string, { first, end }: Span) =>
      read(
        `SELECT noteId FROM note_activity CROSS JOIN note_lists USING (noteId) WHERE tagId = ?
         ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
        [tagId, end - first, first]
      ),

    /** The newest of these notes. */
    among: (ids: readonly string[], limit: number) =>
      read(
        `SELECT noteId FROM json_each(?) CROSS JOIN note_activity ON noteId = value
         ${NEWEST_FIRST} LIMIT ?`,
        [JSON.stringify(ids), limit]
      ),
  };
}

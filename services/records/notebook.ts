import { parseBody } from '@/contract/bodies';
import { byWritingOrder, type Stroke, strokeFromBody } from '@/lib/ink/stroke';
import type { Note, Page } from '@/lib/notes/note';
import { type Pace, unpaced } from '@/lib/pace';
import type { Database } from '../database/Database';

/** The editor, the reader and the ink crops tend to ask for the same few pages. */
const DECODED_PAGES = 8;

const LIVE_STROKES = `FROM records
  WHERE kind = 'stroke' AND parentId = ? AND deletedAt IS NULL AND body NOT NULL`;

type Decoded = Map<string, Stroke | null>;

/** Reads a note, its pages and their ink. */
export function createNotebook(database: Database) {
  /** By page, least recently used first; then by stroke id and revision. */
  const recent = new Map<string, Decoded>();

  function remember(pageId: string, decoded: Decoded) {
    recent.delete(pageId);
    recent.set(pageId, decoded);
    const [oldest] = recent.keys();
    if (recent.size > DECODED_PAGES) recent.delete(oldest);
  }

  return {
    /** Null when the note is missing or deleted. */
    async note(id: string): Promise<Note | null> {
      const [row] = await database.all<{ body: string }>(
        'SELECT body FROM live_notes WHERE id = ?',
        [id]
      );
      const body = row && parseBody('note', row.body);
      return body ? { id, ...body } : null;
    },

    pages(noteId: string): Promise<Page[]> {
      return database.all(
        'SELECT id, position FROM live_pages WHERE noteId = ? ORDER BY position, id',
        [noteId]
      );
    },

    /** A page's visible strokes, in written order. Unchanged strokes keep their objects. */
    async strokes(pageId: string, pace: Pace = unpaced): Promise<Stroke[]> {
      const known: Decoded = recent.get(pageId) ?? new Map();
      const rows = await database.all<{ id: string; rev: string; body: string | null }>(
        `SELECT id, rev, iif(id || ' ' || rev IN (SELECT value FROM json_each(?)), NULL, body) AS body
         ${LIVE_STROKES}`,
        [JSON.stringify([...known.keys()]), pageId]
      );
      const decoded: Decoded = new Map();
      for (const { id, rev, body } of rows) {
        const key = `${id} ${rev}`;
        const fields = parseBody('stroke', body);
        decoded.set(key, fields ? strokeFromBody(id, fields) : (known.get(key) ?? null));
        if (fields) await pace();
      }
      remember(pageId, decoded);
      return [...decoded.values()].filter((stroke) => stroke !== null).sort(byWritingOrder);
    },
  };
}

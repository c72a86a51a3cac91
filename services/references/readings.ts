import type { LineReading } from '@/lib/recognition/reading';
import type { Reference } from '@/lib/references/reference';
import type { Database } from '../database/Database';
import type { InkRecognizer } from '../recognition/InkRecognizer';

/** How far the cache has kept up with a page. */
export interface PageStatus {
  pageId: string;
  noteId: string;
  inkVersion: number;
  /** Its lines were read from its present ink by the present recogniser. */
  isRead: 0 | 1;
  /** Changes with its ink, its reading, its verdicts and its place in the note. */
  basis: string;
  /** Its references were chosen on that basis. */
  isChosen: 0 | 1;
  /** The passages that it then took from above and handed down, as JSON. */
  above: string | null;
  below: string | null;
}

/** Takes the recogniser's version, then the parameters of `filter`. */
const statusQuery = (filter: string) => `
  WITH pages AS MATERIALIZED (
    SELECT page.id AS pageId, noteId, position, page.inkVersion, recognizer,
      (reading.inkVersion, recognizer) IS (page.inkVersion, ?) AS isRead,
      lag(page.id) OVER (PARTITION BY noteId ORDER BY position, page.id) AS previous,
      (SELECT group_concat(rev) FROM records
        WHERE kind = 'reference' AND parentId = page.id AND body NOT NULL) AS verdicts
    FROM live_pages AS page LEFT JOIN page_readings AS reading ON reading.pageId = page.id
    WHERE ${filter}
  ), based AS (
    SELECT pageId, noteId, position, inkVersion, isRead,
      json_array(inkVersion, isRead, recognizer, previous, verdicts) AS basis
    FROM pages
  )
  SELECT pageId, noteId, inkVersion, isRead, based.basis, above, below,
    based.basis IS page_references.basis AS isChosen
  FROM based LEFT JOIN page_references USING (pageId)`;

/** A page that was purged while it was being read must not get its text back. */
const IF_LIVE = 'FROM live_pages WHERE id = ?';

/** The cache of each page's lines and references. Nothing here decodes ink. */
export function createReadings(database: Database, recognizer: InkRecognizer) {
  return {
    /** A note's pages, in order. */
    status(noteId: string): Promise<PageStatus[]> {
      return database.all(`${statusQuery('noteId = ?')} ORDER BY position, pageId`, [
        recognizer.version,
        noteId,
      ]);
    },

    /** The live notes with pages that the cache has not caught up with, latest first. */
    backlog(): Promise<{ noteId: string; pages: number }[]> {
      return database.all(
        `SELECT noteId, count(*) AS pages
         FROM (${statusQuery('noteId IN (SELECT id FROM live_notes)')})
           JOIN note_activity USING (noteId)
         WHERE NOT (isRead AND isChosen) GROUP BY noteId ORDER BY changedAt DESC`,
        [recognizer.version]
      );
    },

    /** A page's lines as last read, which may be behind its ink. */
    async lines(pageId: string): Promise<LineReading[]> {
      const [row] = await database.all<{ lines: string }>(
        'SELECT lines FROM page_readings WHERE pageId = ? AND recognizer = ?',
        [pageId, recognizer.version]
      );
      return row ? JSON.parse(row.lines) : [];
    },

    /** The references last chosen for some pages, in the order given. */
    async references(pageIds: readonly string[]): Promise<Reference[]> {
      const rows = await database.all<{ chosen: string }>(
        `SELECT chosen FROM json_each(?) CROSS JOIN page_references ON pageId = value ORDER BY key`,
        [JSON.stringify(pageIds)]
      );
      return rows.flatMap(({ chosen }) => JSON.parse(chosen));
    },

    /** A note's first reference that needs no check. */
    async firstReference(noteId: string): Promise<Reference | null> {
      const [row] = await database.all<{ value: string }>(
        `SELECT value
         FROM live_pages AS page JOIN page_references ON pageId = page.id, json_each(chosen)
         WHERE noteId = ? AND value ->> 'status' <> 'ambiguous'
         ORDER BY position, page.id, key LIMIT 1`,
        [noteId]
      );
      return row ? JSON.parse(row.value) : null;
    },

    saveLines({ pageId, inkVersion }: PageStatus, lines: readonly LineReading[]) {
      return database.run(
        `INSERT INTO page_readings SELECT id, ?, ?, ? ${IF_LIVE} ON CONFLICT DO UPDATE SET
           inkVersion = excluded.inkVersion, recognizer = excluded.recognizer, lines = excluded.lines`,
        [inkVersion, recognizer.version, JSON.stringify(lines), pageId]
      );
    },

    saveReferences({ pageId, basis, above, below }: PageStatus, chosen: readonly Reference[]) {
      return database.run(
        `INSERT INTO page_references SELECT id, ?, ?, ?, ? ${IF_LIVE} ON CONFLICT DO UPDATE SET
           basis = excluded.basis, above = excluded.above, below = excluded.below,
           chosen = excluded.chosen`,
        [basis, above, below, JSON.stringify(chosen), pageId]
      );
    },
  };
}

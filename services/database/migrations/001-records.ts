/** Keeps `page_activity` and `note_activity` right whoever writes: the pen, sync or an import. */
const trackActivity = (event: 'INSERT' | 'UPDATE') => {
  const when =
    event === 'INSERT'
      ? 'AFTER INSERT ON records WHEN'
      : `AFTER UPDATE OF rev, body ON records
    WHEN (new.rev <> old.rev OR new.body IS NOT old.body) AND`;
  const keepLatest = 'changedAt = max(changedAt, excluded.changedAt)';
  return `
    CREATE TRIGGER stroke_${event} ${when} new.kind = 'stroke' AND new.parentId NOT NULL BEGIN
      INSERT INTO page_activity VALUES (new.parentId, 1, new.updatedAt)
        ON CONFLICT DO UPDATE SET inkVersion = inkVersion + 1, ${keepLatest};
      INSERT INTO note_activity
        SELECT parentId, new.updatedAt FROM records WHERE id = new.parentId AND parentId NOT NULL
        ON CONFLICT DO UPDATE SET ${keepLatest};
    END;
    CREATE TRIGGER page_${event} ${when} new.kind = 'page' AND new.parentId NOT NULL BEGIN
      INSERT INTO note_activity VALUES (new.parentId, max(new.updatedAt,
          ifnull((SELECT changedAt FROM page_activity WHERE pageId = new.id), '')))
        ON CONFLICT DO UPDATE SET ${keepLatest};
    END;
    CREATE TRIGGER note_${event} ${when} new.kind = 'note' BEGIN
      INSERT INTO note_activity VALUES (new.id, new.updatedAt)
        ON CONFLICT DO UPDATE SET ${keepLatest};
    END;`;
};

export const records = `
  CREATE TABLE records (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    parentId TEXT,
    generation INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    rev TEXT NOT NULL,
    deletedAt TEXT,
    inkSeen INTEGER,
    -- 1 until the server is known to hold this version.
    dirty INTEGER NOT NULL,
    body TEXT
  );
  CREATE INDEX records_by_parent ON records (kind, parentId);

  -- inkVersion rises with every change to a page's strokes, so caches can tell when they are stale.
  CREATE TABLE page_activity (
    pageId TEXT PRIMARY KEY, inkVersion INTEGER NOT NULL, changedAt TEXT NOT NULL
  ) WITHOUT ROWID;

  -- Ink never rewrites its note's record, so the date that the list shows is kept here.
  CREATE TABLE note_activity (noteId TEXT PRIMARY KEY, changedAt TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX notes_by_activity ON note_activity (changedAt);
  ${trackActivity('INSERT')}
  ${trackActivity('UPDATE')}

  CREATE VIEW live_notes AS
    SELECT id, changedAt, body, body ->> 'title' AS title, body ->> 'ruling' AS ruling
    FROM note_activity CROSS JOIN records ON id = noteId
    WHERE +kind = 'note' AND deletedAt IS NULL AND json_valid(body);

  -- Includes the pages of deleted notes: join live_notes to leave them out.
  CREATE VIEW live_pages AS
    SELECT id, parentId AS noteId, body ->> 'position' AS position,
      ifnull(inkVersion, 0) AS inkVersion
    FROM records LEFT JOIN page_activity ON pageId = id
    WHERE kind = 'page' AND deletedAt IS NULL AND json_valid(body);
`;

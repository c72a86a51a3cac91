const listNote = (event: 'INSERT' | 'UPDATE') => `
  CREATE TRIGGER list_note_${event}
    AFTER ${event === 'INSERT' ? event : 'UPDATE OF deletedAt, body'} ON records
    WHEN new.kind = 'note' BEGIN
    DELETE FROM note_lists WHERE noteId = new.id;
    INSERT INTO note_lists
      SELECT tagId, new.id FROM (
        SELECT '' AS tagId UNION
        SELECT value FROM json_each(iif(json_valid(new.body), new.body, NULL), '$.tagIds')
        WHERE type = 'text'
      ) WHERE new.deletedAt IS NULL AND json_valid(new.body);
  END;`;

export const library = `
  -- Each live note under each of its tags, and under '' for the list of all notes. Notes lie
  -- scattered among their strokes, so counting and skipping them in records would be slow.
  CREATE TABLE note_lists (tagId TEXT, noteId TEXT, PRIMARY KEY (tagId, noteId)) WITHOUT ROWID;
  CREATE INDEX note_lists_by_note ON note_lists (noteId);
  ${listNote('INSERT')}
  ${listNote('UPDATE')}

  -- image is a data URI of the page at that inkVersion and ruling.
  CREATE TABLE thumbnails (
    pageId TEXT PRIMARY KEY NOT NULL,
    inkVersion INTEGER NOT NULL,
    ruling TEXT NOT NULL,
    image TEXT NOT NULL
  );
  CREATE TRIGGER purge_thumbnail AFTER UPDATE OF body ON records
    WHEN new.kind = 'page' AND new.body IS NULL BEGIN
    DELETE FROM thumbnails WHERE pageId = new.id;
  END;
`;

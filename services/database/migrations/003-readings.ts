/** A cache of what this device has made of the ink. All of it can be rebuilt from `records`. */
export const readings = `
  CREATE TABLE page_readings (
    pageId TEXT PRIMARY KEY NOT NULL,
    inkVersion INTEGER NOT NULL,
    recognizer TEXT NOT NULL,
    lines TEXT NOT NULL
  );

  -- Apart from the lines, which are many times larger, so that a long note's references load fast.
  CREATE TABLE page_references (
    pageId TEXT PRIMARY KEY NOT NULL,
    -- Names the ink, reading and verdicts that the references were chosen from.
    basis TEXT NOT NULL,
    -- The passage that the page took from the pages above, or NULL if it needs none.
    above TEXT,
    -- The passage that it hands down, or NULL if it names none.
    below TEXT,
    chosen TEXT NOT NULL
  );

  -- A purged page leaves no text behind.
  CREATE TRIGGER forget_reading AFTER UPDATE OF body ON records
  WHEN new.kind = 'page' AND new.body IS NULL BEGIN
    DELETE FROM page_readings WHERE pageId = new.id;
    DELETE FROM page_references WHERE pageId = new.id;
  END;
`;

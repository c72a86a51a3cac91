/** An upsert's own conflict handling would override `OR IGNORE` in a trigger. */
const queueRecount = (id: string) => `INSERT INTO recounts VALUES (${id}) ON CONFLICT DO NOTHING;`;

export const sync = `
  -- How far this tablet has pulled. The mark outlives a sign-out, since it names the account.
  CREATE TABLE sync_cursor (since TEXT, mark TEXT, more INTEGER NOT NULL);
  INSERT INTO sync_cursor VALUES (NULL, NULL, 0);

  -- The order of pushing: what ink hangs from, then ink, then deleted pages, then deleted notes.
  ALTER TABLE records ADD COLUMN pushTurn INTEGER AS (CASE
    WHEN kind IN ('stroke', 'reference') THEN 1
    WHEN deletedAt IS NULL THEN 0
    WHEN kind = 'page' THEN 2
    ELSE 3 END);
  CREATE INDEX unsent_records ON records (pushTurn) WHERE dirty = 1;

  -- A record that the server turned down is parked, with dirty = 2, until its next edit.
  CREATE INDEX parked_records ON records (parentId) WHERE dirty = 2;

  CREATE INDEX unpurged_deletions ON records (kind, deletedAt)
    WHERE deletedAt NOT NULL AND body NOT NULL;

  -- Versions whose bodies are due to go, unless the deletion above them is taken back.
  CREATE TABLE purge_flags (id TEXT PRIMARY KEY, rev TEXT NOT NULL) WITHOUT ROWID;

  -- Notes and pages that changed or gained ink since deletions were last checked against their ink.
  CREATE TABLE recounts (id TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TRIGGER recount_for_ink AFTER INSERT ON records
    WHEN new.kind = 'stroke' AND new.parentId NOT NULL BEGIN ${queueRecount('new.parentId')} END;
  CREATE TRIGGER recount_when_added AFTER INSERT ON records
    WHEN new.kind IN ('note', 'page') BEGIN ${queueRecount('new.id')} END;
  CREATE TRIGGER recount_when_deleted AFTER UPDATE OF inkSeen ON records
    WHEN new.inkSeen NOT NULL BEGIN ${queueRecount('new.id')} END;
`;

const relistMentions = (where: string) => `
  DELETE FROM mentions WHERE ${where};
  INSERT INTO mentions SELECT * FROM chosen_mentions WHERE ${where};`;

const followTrash = (kind: 'note' | 'page') => `
  CREATE TRIGGER mentions_follow_${kind} AFTER UPDATE OF deletedAt ON records
  WHEN new.kind = '${kind}' AND new.deletedAt IS NOT old.deletedAt BEGIN
    ${relistMentions(`${kind}Id = new.id`)}
  END;`;

const followReader = (event: 'INSERT' | 'UPDATE') => `
  CREATE TRIGGER mentions_follow_${event} AFTER ${event} ON page_references BEGIN
    ${relistMentions('pageId = new.pageId')}
  END;
  CREATE TRIGGER words_follow_${event} AFTER ${event} ON page_readings BEGIN
    INSERT INTO word_pages (pageId, noteId) SELECT id, parentId FROM records WHERE id = new.pageId
      ON CONFLICT DO UPDATE SET inkVersion = NULL;
  END;`;

const byPassage = `
  -- An unclear reference counts as its best reading that exists. Verses are numbered by startOf
  -- and endOf in lib/scripture/passage.ts.
  CREATE VIEW chosen_mentions AS
    SELECT pageId, place, noteId, passage ->> 'book',
      (passage ->> 'chapter') * 10000 + ifnull(passage ->> 'verseStart', 0),
      ifnull(passage ->> 'chapterEnd', passage ->> 'chapter') * 10000
        + coalesce(passage ->> 'verseEnd', passage ->> 'verseStart', 9999),
      passage, reference
    FROM (
      SELECT pageId, key AS place, noteId, value AS reference,
        value -> iif(value ->> 'status' = 'ambiguous', '$.candidates[0]', '$.passage') AS passage
      FROM live_pages AS page JOIN live_notes AS note ON note.id = noteId
        JOIN page_references ON pageId = page.id, json_each(chosen)
    ) WHERE passage NOT NULL;

  -- The references on live pages of live notes.
  CREATE TABLE mentions (
    pageId TEXT NOT NULL,
    place INTEGER NOT NULL,
    noteId TEXT NOT NULL,
    book TEXT NOT NULL,
    firstVerse INTEGER NOT NULL,
    lastVerse INTEGER NOT NULL,
    passage TEXT NOT NULL,
    reference TEXT NOT NULL,
    PRIMARY KEY (pageId, place)
  );
  CREATE INDEX mentions_by_note ON mentions (noteId);
  CREATE INDEX mentions_by_verse ON mentions (book, firstVerse, lastVerse, noteId);

  -- Running counts, so that the Scripture index opens without counting.
  CREATE TABLE mention_counts (
    book TEXT, firstChapter INTEGER, lastChapter INTEGER, count INTEGER NOT NULL,
    PRIMARY KEY (book, firstChapter, lastChapter)
  ) WITHOUT ROWID;
  CREATE TRIGGER count_mention AFTER INSERT ON mentions BEGIN
    INSERT INTO mention_counts VALUES (new.book, new.firstVerse / 10000, new.lastVerse / 10000, 1)
      ON CONFLICT DO UPDATE SET count = count + 1;
  END;
  CREATE TRIGGER uncount_mention AFTER DELETE ON mentions BEGIN
    UPDATE mention_counts SET count = count - 1 WHERE (book, firstChapter, lastChapter)
      = (old.book, old.firstVerse / 10000, old.lastVerse / 10000);
    DELETE FROM mention_counts WHERE book = old.book AND count = 0;
  END;

  -- Ink that is erased, moved or ruled on leaves at once, without waiting to be read again.
  CREATE TRIGGER mentions_follow_stroke AFTER UPDATE OF rev ON records
  WHEN new.kind = 'stroke' AND new.rev <> old.rev BEGIN
    DELETE FROM mentions WHERE pageId = new.parentId AND instr(reference, json_quote(new.id));
  END;
  CREATE TRIGGER mentions_follow_verdict AFTER INSERT ON records
  WHEN new.kind = 'reference' AND json_valid(new.body) BEGIN
    DELETE FROM mentions WHERE pageId = new.parentId AND EXISTS
      (SELECT 1 FROM json_each(new.body, '$.strokeIds') WHERE instr(reference, json_quote(value)));
  END;
  CREATE TRIGGER forget_mentions AFTER DELETE ON page_references BEGIN
    DELETE FROM mentions WHERE pageId = old.pageId;
  END;
  ${followTrash('note')}
  ${followTrash('page')}`;

const byWord = `
  CREATE TABLE word_pages (
    page INTEGER PRIMARY KEY,
    pageId TEXT NOT NULL UNIQUE,
    noteId TEXT,
    -- Of the ink that its words were read from. NULL while a new reading waits to be indexed.
    inkVersion INTEGER
  );
  CREATE INDEX word_pages_by_note ON word_pages (noteId);
  CREATE INDEX word_pages_waiting ON word_pages (page) WHERE inkVersion IS NULL;

  -- A row for each way in which each written word may be read: see lib/search/inkWords.ts.
  CREATE TABLE ink_words (
    page INTEGER, term TEXT, doubt INTEGER, x INTEGER, y INTEGER, w INTEGER, h INTEGER,
    PRIMARY KEY (page, term, doubt, x, y, w, h)
  ) WITHOUT ROWID;
  CREATE INDEX ink_words_by_term ON ink_words (term, doubt);

  -- Each term once, for finding those that are a slip away from a typed word.
  CREATE TABLE terms (
    size INTEGER, term TEXT, letters INTEGER NOT NULL, PRIMARY KEY (size, term)
  ) WITHOUT ROWID;
  CREATE TRIGGER forget_term AFTER DELETE ON ink_words
  WHEN NOT EXISTS (SELECT 1 FROM ink_words WHERE term = old.term) BEGIN
    DELETE FROM terms WHERE size = length(old.term) AND term = old.term;
  END;
  CREATE TRIGGER forget_words AFTER DELETE ON page_readings BEGIN
    DELETE FROM ink_words WHERE page = (SELECT page FROM word_pages WHERE pageId = old.pageId);
    DELETE FROM word_pages WHERE pageId = old.pageId;
  END;`;

/** Two indexes over the cached readings. Like them, they can be rebuilt from `records`. */
export const search = byPassage + byWord + followReader('INSERT') + followReader('UPDATE');

import type { BookCode, Passage } from '@/contract/passage';
import { needsCheck, type Reference } from '@/lib/references/reference';
import { bookOrder } from '@/lib/scripture/books';
import { endOf, startOf, tidyPassage } from '@/lib/scripture/passage';
import { type ChapterSpan, countByChapter } from '@/lib/search/citations';
import type { Database } from '../database/Database';
import { allOf, anyOf, type Condition } from './conditions';
import { type Found, firstOf, type Mention, NOTHING, withTitles } from './hits';
import { onPage, roughly } from './wordMatch';

export interface CitedBook {
  book: BookCode;
  count: number;
}

type Row = Pick<Mention, 'title' | 'changedAt'> & { passage: string; reference: string };

const overlapping = (passage: Passage): Condition => ({
  sql: 'book = ? AND firstVerse <= ? AND lastVerse >= ?',
  params: [passage.book, endOf(passage), startOf(passage)],
});

function mentionOf({ title, changedAt, ...row }: Row): Mention {
  const reference: Reference = JSON.parse(row.reference);
  const { id: key, noteId, pageId, box } = reference;
  const passage = tidyPassage(JSON.parse(row.passage));
  return { key, noteId, pageId, box, title, changedAt, passage, isGuess: needsCheck(reference) };
}

/** Where passages are cited. A range counts wherever it overlaps. */
export function createMentions(database: Database) {
  async function list({ sql, params }: Condition, order: string, limit: number) {
    const rows = await database.all<Row>(
      withTitles(`SELECT noteId, changedAt, passage, reference
        FROM mentions CROSS JOIN note_activity USING (noteId) WHERE ${sql} ${order} LIMIT ?`),
      [...params, limit + 1]
    );
    return firstOf(rows.map(mentionOf), limit);
  }

  async function beside(term: string): Promise<Condition> {
    const { sql, params } = onPage(await roughly(database, term));
    return {
      sql: `EXISTS (SELECT 1 FROM word_pages JOIN page_activity USING (pageId, inkVersion)
        WHERE pageId = mentions.pageId AND ${sql})`,
      params,
    };
  }

  return {
    /** In canon order. */
    async books(): Promise<CitedBook[]> {
      const books = await database.all<CitedBook>(
        'SELECT book, sum(count) AS count FROM mention_counts GROUP BY book'
      );
      return books.sort((a, b) => bookOrder(a.book) - bookOrder(b.book));
    },

    async chapters(book: BookCode): Promise<number[]> {
      const spans = await database.all<ChapterSpan>(
        'SELECT firstChapter, lastChapter, count FROM mention_counts WHERE book = ?',
        [book]
      );
      return countByChapter(book, spans);
    },

    /** Mentions of any of the passages, on pages that hold all the terms. By verse, then newest. */
    async find(
      passages: readonly Passage[],
      limit: number,
      terms: readonly string[] = []
    ): Promise<Found<Mention>> {
      if (passages.length === 0) return NOTHING;
      const words = await Promise.all(terms.map(beside));
      return list(
        allOf([anyOf(passages.map(overlapping)), ...words]),
        'ORDER BY book, firstVerse, lastVerse, changedAt DESC, pageId, place',
        limit
      );
    },

    /** How many notes other than one cite a passage, and a mention from each of the newest. */
    async elsewhere(passage: Passage, noteId: string, limit: number) {
      const where = allOf([overlapping(passage), { sql: 'noteId <> ?', params: [noteId] }]);
      const [{ notes }] = await database.all<{ notes: number }>(
        `SELECT count(DISTINCT noteId) AS notes FROM mentions WHERE ${where.sql}`,
        where.params
      );
      const order = 'GROUP BY noteId ORDER BY changedAt DESC, noteId';
      return { notes, ...(limit > 0 ? await list(where, order, limit) : NOTHING) };
    },
  };
}

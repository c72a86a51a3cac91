import { ALL_NOTES } from '@/lib/library/tags';
import { bestPhrase } from '@/lib/search/excerpt';
import type { Database } from '../database/Database';
import { allOf, anyOf, type Condition } from './conditions';
import { type Found, firstOf, type InkHit, NOTHING, withTitles } from './hits';
import { closeTo, onPage, startsWith } from './wordMatch';

/** A word written this often is met sooner by leafing through the notes than by listing its pages. */
const COMMON = 200;

type PageRow = Omit<InkHit, 'key' | 'box' | 'isGuess'> & { places: string };

/** For each typed word, the ways in which ink may match it. */
type Wanted = Condition[][];

/** One query for each way, since SQLite would not use its indexes for an OR of them. */
const rowsMatching = (ways: Condition[], columns: string, where = 'true') =>
  ways
    .map(({ sql }) => `SELECT ${columns} FROM ink_words WHERE ${where} AND ${sql}`)
    .join(' UNION ALL ');

const paramsOf = (wanted: Wanted) => wanted.flat().flatMap(({ params }) => params);

const placesOnPage = (ways: Condition[]) => `json((
  SELECT json_group_array(json_object('x', x, 'y', y, 'w', w, 'h', h) ORDER BY y)
  FROM (${rowsMatching(ways, 'x, y, w, h', 'page = found.page')})))`;

export function createHandwritingSearch(database: Database) {
  /** Narrows the search to the pages of its rarest word, unless all its words are common. */
  async function shortlist(wanted: Wanted): Promise<Condition[]> {
    const count = (ways: Condition[]) =>
      `SELECT count(*) AS count FROM (${rowsMatching(ways, '1')} LIMIT ${COMMON})`;
    const rows = await database.all<{ count: number }>(
      wanted.map(count).join(' UNION ALL '),
      paramsOf(wanted)
    );
    const counts = rows.map((row) => row.count);
    const fewest = Math.min(...counts);
    const rarest = wanted[counts.indexOf(fewest)];
    if (fewest === COMMON) return [];
    return [{ sql: `page IN (${rowsMatching(rarest, 'page')})`, params: paramsOf([rarest]) }];
  }

  /** A page whose ink has changed is left out until it is read again, so erased words never show. */
  async function pagesWith(wanted: Wanted, limit: number): Promise<PageRow[]> {
    const listed = await shortlist(wanted);
    const tables =
      listed.length > 0 ? ['word_pages', 'note_activity'] : ['note_activity', 'word_pages'];
    const where = allOf([...listed, ...wanted.map((ways) => anyOf(ways.map(onPage)))]);
    const pages = `
      SELECT page, pageId, word_pages.noteId, changedAt
      FROM ${tables.join(' CROSS JOIN ')} USING (noteId)
        CROSS JOIN note_lists USING (noteId)
        CROSS JOIN live_pages ON id = pageId AND live_pages.inkVersion = word_pages.inkVersion
      WHERE tagId = ? AND ${where.sql}
      ORDER BY changedAt DESC, note_activity.noteId DESC, position, id LIMIT ?`;
    return database.all(
      `SELECT noteId, pageId, title, changedAt, json_array(${wanted.map(placesOnPage)}) AS places
       FROM (${withTitles(pages)}) AS found`,
      [...paramsOf(wanted), ALL_NOTES, ...where.params, limit]
    );
  }

  const hitsOf = (rows: PageRow[], isGuess: boolean) =>
    rows.map(({ places, ...row }) => {
      return { ...row, key: row.pageId, isGuess, box: bestPhrase(JSON.parse(places)) };
    });

  return {
    /** Pages that hold every term, newest first, and then those that may if the recogniser slipped. */
    async find(terms: readonly string[], limit: number): Promise<Found<InkHit>> {
      if (terms.length === 0) return NOTHING;
      const exactly = terms.map((term) => [startsWith(term)]);
      const sure = hitsOf(await pagesWith(exactly, limit + 1), false);
      if (sure.length > limit) return firstOf(sure, limit);

      const roughly = await Promise.all(
        terms.map(async (term) => [startsWith(term), await closeTo(database, term)])
      );
      const shown = new Set(sure.map(({ pageId }) => pageId));
      const others = (await pagesWith(roughly, limit + 1)).filter((row) => !shown.has(row.pageId));
      return firstOf([...sure, ...hitsOf(others, true)], limit);
    },
  };
}

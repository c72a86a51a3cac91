import { ALL_NOTES } from '@/lib/library/tags';
import { bestPhrase } from '@/lib/search/excerpt';
import type { Database } from '../database/Database';
import { allOf, type Condition } from './conditions';
import { type Found, firstOf, type InkHit, NOTHING, withTitles } from './hits';
import { exactly, onPage, roughly, type WordMatch } from './wordMatch';

/** A word written this often is met sooner by leafing through the notes than by listing its pages. */
const COMMON = 200;

type PageRow = Omit<InkHit, 'key' | 'box' | 'isGuess'> & { places: string };

/** One query for each way, since SQLite would not use its indexes for an OR of them. */
const rowsMatching = (ways: WordMatch, columns: string, where = 'true') =>
  ways
    .map(({ sql }) => `SELECT ${columns} FROM ink_words WHERE ${where} AND ${sql}`)
    .join(' UNION ALL ');

const paramsOf = (wanted: WordMatch[]) => wanted.flat().flatMap(({ params }) => params);

const placesOnPage = (ways: WordMatch) => `json((
  SELECT json_group_array(json_object('x', x, 'y', y, 'w', w, 'h', h) ORDER BY y)
  FROM (${rowsMatching(ways, 'x, y, w, h', 'page = found.page')})))`;

export function createHandwritingSearch(database: Database) {
  /** Narrows the search to the pages of its rarest word, unless all its words are common. */
  async function shortlist(wanted: WordMatch[]): Promise<Condition[]> {
    const count = (ways: WordMatch) =>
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
  async function pagesWith(wanted: WordMatch[], limit: number): Promise<PageRow[]> {
    const listed = await shortlist(wanted);
    const tables =
      listed.length > 0 ? ['word_pages', 'note_activity'] : ['note_activity', 'word_pages'];
    const where = allOf([...listed, ...wanted.map(onPage)]);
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
      const sure = hitsOf(await pagesWith(terms.map(exactly), limit + 1), false);
      if (sure.length > limit) return firstOf(sure, limit);

      const wanted = await Promise.all(terms.map((term) => roughly(database, term)));
      const shown = new Set(sure.map(({ pageId }) => pageId));
      const others = (await pagesWith(wanted, limit + 1)).filter((row) => !shown.has(row.pageId));
      return firstOf([...sure, ...hitsOf(others, true)], limit);
    },
  };
}

import type { Pace } from '@/lib/pace';
import type { LineReading } from '@/lib/recognition/reading';
import { inkWordsOf } from '@/lib/search/inkWords';
import { lettersOf } from '@/lib/search/slips';
import type { Database } from '../database/Database';

interface Waiting {
  page: number;
  inkVersion: number;
  recognizer: string;
  lines: string;
}

const COLUMNS = ['term', 'doubt', 'x', 'y', 'w', 'h'];
const GIVEN_WORDS = `${COLUMNS.map((_, at) => `value ->> ${at}`).join(', ')} FROM json_each(?)`;

async function rowsOf(lines: LineReading[], pace: Pace) {
  const words = [];
  const terms = new Map<string, number>();
  for (const line of lines) {
    await pace();
    for (const { term, doubt, box } of inkWordsOf(line)) {
      words.push([term, doubt, ...[box.x, box.y, box.w, box.h].map(Math.round)]);
      terms.set(term, lettersOf(term));
    }
  }
  return { words: JSON.stringify(words), terms: JSON.stringify([...terms]) };
}

/** Files the words of each new reading. Triggers queue the readings, and clear up after a purge. */
export function createWordIndex(database: Database) {
  return {
    /** Indexes one page. Resolves to false when none was waiting. */
    async indexNext(pace: Pace): Promise<boolean> {
      const [waiting] = await database.all<Waiting>(
        `SELECT page, reading.inkVersion, recognizer, lines
         FROM word_pages CROSS JOIN page_readings AS reading USING (pageId)
         WHERE word_pages.inkVersion IS NULL LIMIT 1`
      );
      if (!waiting) return false;
      const { page, inkVersion, recognizer, lines } = waiting;
      const { words, terms } = await rowsOf(JSON.parse(lines), pace);

      await database.transaction(async (sql) => {
        // The page may have been read again, or purged, in the meantime.
        const [unchanged] = await sql.all(
          `UPDATE word_pages SET inkVersion = ? WHERE page = ? AND (?, ?) =
             (SELECT inkVersion, recognizer FROM page_readings WHERE pageId = word_pages.pageId)
           RETURNING page`,
          [inkVersion, page, inkVersion, recognizer]
        );
        if (!unchanged) return;
        // Only the difference is written, so a new line costs little on a full page.
        await sql.run(
          `DELETE FROM ink_words WHERE page = ? AND (${COLUMNS}) NOT IN (SELECT ${GIVEN_WORDS})`,
          [page, words]
        );
        await sql.run(`INSERT OR IGNORE INTO ink_words SELECT ?, ${GIVEN_WORDS}`, [page, words]);
        await sql.run(
          `INSERT OR IGNORE INTO terms
           SELECT length(value ->> 0), value ->> 0, value ->> 1 FROM json_each(?)`,
          [terms]
        );
      });
      return true;
    },
  };
}

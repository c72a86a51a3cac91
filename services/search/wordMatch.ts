import { excuses, lettersOf, mostSlips, RUNNER_UP } from '@/lib/search/slips';
import type { Sql } from '../database/Database';
import type { Condition } from './conditions';

/** Sorts after every character. */
const LAST_CHARACTER = '\u{10FFFF}';

/** Rows of `ink_words` whose best reading starts with `typed`. */
export const startsWith = (typed: string): Condition => ({
  sql: `term BETWEEN ? AND ? AND doubt < ${RUNNER_UP}`,
  params: [typed, typed + LAST_CHARACTER],
});

/** Clears the lowest bit that is set, `times` over. */
const clearBits = (bits: string, times: number): string =>
  times === 0 ? bits : clearBits(`(${bits} & (${bits} - 1))`, times - 1);

/** Rows of `ink_words` that may be a misreading of `typed`. */
export async function closeTo(sql: Sql, typed: string): Promise<Condition> {
  const slips = mostSlips(typed);
  const letters = lettersOf(typed);
  // Length and letters rule out nearly every term, so few have to leave the database.
  const similar = () =>
    sql.all<{ term: string }>(
      `SELECT term FROM terms WHERE size BETWEEN ? AND ?
         AND ${clearBits(`(${letters} & ~letters)`, slips)} = 0
         AND ${clearBits(`(letters & ~${letters})`, slips)} = 0`,
      [typed.length - slips, typed.length + slips]
    );
  const candidates = slips > 0 ? await similar() : [{ term: typed }];
  const close = candidates.flatMap(({ term }) =>
    excuses(typed, term).map((doubt) => [term, doubt])
  );
  return {
    sql: `(term, doubt) IN
      (SELECT CAST(value ->> 0 AS TEXT), CAST(value ->> 1 AS INTEGER) FROM json_each(?))`,
    params: [JSON.stringify(close)],
  };
}

/** Rows of `word_pages` on which such a word is written. */
export const onPage = ({ sql, params }: Condition): Condition => ({
  sql: `EXISTS (SELECT 1 FROM ink_words WHERE page = word_pages.page AND ${sql})`,
  params,
});

import { lettersOf, misreadings, mostSlips, UNSURE } from '@/lib/search/slips';
import type { Sql } from '../database/Database';
import { anyOf, type Condition } from './conditions';

/** Sorts after every character. */
const LAST_CHARACTER = '\u{10FFFF}';

/** Rows of `ink_words` whose best reading starts with `typed`. */
const startsWith = (typed: string): Condition => ({
  sql: `term BETWEEN ? AND ? AND doubt <= ${UNSURE}`,
  params: [typed, typed + LAST_CHARACTER],
});

/** Clears the lowest bit that is set, `times` over. */
const clearBits = (bits: string, times: number): string =>
  times === 0 ? bits : clearBits(`(${bits} & (${bits} - 1))`, times - 1);

/** Cuts a word into `count` even pieces. */
function piecesOf(word: string, count: number) {
  const cut = (at: number) => Math.round((at * word.length) / count);
  return Array.from({ length: count }, (_, at) => word.slice(cut(at), cut(at + 1)));
}

/**
 * Rules out nearly every term before it leaves the database. One that is a few slips away has about
 * the same length and letters, and of one piece more than there are slips, some piece is intact.
 */
function similarTerms(sql: Sql, typed: string, slips: number) {
  const letters = lettersOf(typed);
  const pieces = piecesOf(typed, slips + 1);
  return sql.all<{ term: string }>(
    `SELECT term FROM terms WHERE size BETWEEN ? AND ?
       AND ${clearBits(`(${letters} & ~letters)`, slips)} = 0
       AND ${clearBits(`(letters & ~${letters})`, slips)} = 0
       AND (${pieces.map(() => 'instr(term, ?)').join(' OR ')})`,
    [typed.length - slips, typed.length + slips, ...pieces]
  );
}

/** Rows of `ink_words` that may be a misreading of `typed`. */
async function closeTo(sql: Sql, typed: string): Promise<Condition> {
  const slips = mostSlips(typed);
  const candidates = slips > 0 ? await similarTerms(sql, typed, slips) : [{ term: typed }];
  return {
    sql: `(term, doubt) IN
      (SELECT CAST(value ->> 0 AS TEXT), CAST(value ->> 1 AS INTEGER) FROM json_each(?))`,
    params: [
      JSON.stringify(
        misreadings(
          typed,
          candidates.map(({ term }) => term)
        )
      ),
    ],
  };
}

/** The ways in which rows of `ink_words` can match one typed word. */
export type WordMatch = [exact: Condition, ...close: Condition[]];

export const exactly = (typed: string): WordMatch => [startsWith(typed)];

export async function roughly(sql: Sql, typed: string): Promise<WordMatch> {
  return [startsWith(typed), await closeTo(sql, typed)];
}

/** Rows of `word_pages` with the word. Misreadings are many terms on few pages, so those are listed. */
export const onPage = ([exact, ...close]: WordMatch) =>
  anyOf([
    {
      ...exact,
      sql: `EXISTS (SELECT 1 FROM ink_words WHERE page = word_pages.page AND ${exact.sql})`,
    },
    ...close.map((way) => ({
      ...way,
      sql: `page IN (SELECT page FROM ink_words WHERE ${way.sql})`,
    })),
  ]);

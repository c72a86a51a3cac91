import type { Passage } from '@/contract/passage';
import { BOOKS } from '@/lib/scripture/books';
import { findMentions } from '@/lib/scripture/mentions';
import { parseBooks, parsePassages } from '@/lib/scripture/typed';
import { partOfBook } from './citations';
import { plainText, runsOf } from './text';

export const MAX_QUERY_LENGTH = 100;

/** Shorter words are easily misread, and say little beside longer ones. */
const TELLING_LENGTH = 3;

/** The ways in which typed text is looked for. */
export interface Query {
  /** To find in titles and tags. */
  words: string[];
  /** To find in handwriting. */
  terms: string[];
  passages: Passage[];
  /** Handwriting that must share a page with the passages, as in "rom 8 hope". */
  besides: string[];
}

const isTelling = (term: string) => term.length >= TELLING_LENGTH;

function termsOf(plain: string): string[] {
  const terms = [...new Set(runsOf(plain))];
  if (terms.some(isTelling)) return terms.filter((term) => isTelling(term) || /\d/.test(term));
  return terms.filter((term) => term.length > 1);
}

/** Whole books, by an abbreviation or by as much of a name as has been typed. */
function booksNamed(plain: string): Passage[] {
  const abbreviated = parseBooks(plain);
  const starts = (name: string) => isTelling(plain) && name.toLowerCase().startsWith(plain);
  return BOOKS.filter(({ code, name }) => abbreviated.includes(code) || starts(name)).map(
    ({ code }) => partOfBook(code)
  );
}

export function parseQuery(typed: string): Query {
  const plain = plainText(typed.slice(0, MAX_QUERY_LENGTH));
  const runs = runsOf(plain);
  // Text with no letter or digit, such as an emoji, is looked for as it stands.
  const words = runs.length > 0 ? runs : plain.split(' ').filter(Boolean);
  const terms = termsOf(plain);
  const passages = parsePassages(plain);
  if (passages.length === 0) return { words, terms, passages: booksNamed(plain), besides: [] };

  const rest = findMentions(plain, true).reduceRight(
    (text, { start, end }) => `${text.slice(0, start)} ${text.slice(end)}`,
    plain
  );
  const besides = runsOf(rest).filter(isTelling);
  // A passage by itself would only find its own ink a second time.
  return { words, terms: besides.length > 0 ? terms : [], passages, besides };
}

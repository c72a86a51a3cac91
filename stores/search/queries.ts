import type { Passage } from '@/contract/passage';
import { type IndexPlace, partOfBook } from '@/lib/search/citations';
import { parseQuery } from '@/lib/search/query';
import type { Services } from '@/services';
import { createLiveQuery, type Sources } from './liveQuery';

/** How many hits a list grows by. Like the first lengths, it fills rows of two or three. */
export const BATCH = 24;

export const GROUPS = ['titles', 'tags', 'references', 'handwriting'] as const;
export type Group = (typeof GROUPS)[number];

export const FIRST_LIMITS: Record<Group, number> = {
  titles: 6,
  tags: 6,
  references: 12,
  handwriting: 12,
};

/** Each view opens a query of its own, since several can lie in the navigation stack at once. */
export function createQueries(
  { notes, mentions, handwriting }: Services['search'],
  sources: Sources
) {
  return {
    openSearch: () =>
      createLiveQuery(sources, { text: '', limits: FIRST_LIMITS }, async ({ text, limits }) => {
        const { words, terms, passages, besides } = parseQuery(text);
        const groups = {
          ...(await notes.find(words, limits)),
          references: await mentions.find(passages, limits.references, besides),
          handwriting: await handwriting.find(terms, limits.handwriting),
        };
        return { text, groups };
      }),

    /** With no book chosen, it shows the first that is cited. */
    openScriptureIndex: (first: IndexPlace) =>
      createLiveQuery(sources, { ...first, limit: BATCH }, async ({ chapter, limit, ...place }) => {
        const books = await mentions.books();
        const book = place.book ?? books.at(0)?.book;
        return {
          books,
          book,
          chapter,
          chapters: book ? await mentions.chapters(book) : [],
          mentions: await mentions.find(book ? [partOfBook(book, chapter)] : [], limit),
        };
      }),

    /** Its question is how many of the other notes to list. */
    openAlsoIn: (passage: Passage, noteId: string) =>
      createLiveQuery(sources, 0, (limit) => mentions.elsewhere(passage, noteId, limit)),
  };
}

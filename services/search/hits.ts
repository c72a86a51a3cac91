import type { Box, Ruling } from '@/contract/bodies';
import type { Passage } from '@/contract/passage';
import type { Tag } from '@/lib/library/tags';

interface Hit {
  /** Unique among the hits of one list. */
  key: string;
  noteId: string;
  title: string;
  changedAt: string;
}

export interface NoteHit extends Hit {
  tags: Tag[];
  ruling: Ruling;
  firstPageId: string | null;
}

export interface InkHit extends Hit {
  pageId: string;
  box: Box;
  /** The recogniser read something else here, or could not tell. */
  isGuess: boolean;
}

export interface Mention extends InkHit {
  passage: Passage;
}

/** The start of a list. */
export interface Found<Item> {
  items: Item[];
  hasMore: boolean;
}

export const NOTHING: Found<never> = { items: [], hasMore: false };

/** Takes up to one item more than `limit`, which shows whether the list goes on. */
export const firstOf = <Item>(items: Item[], limit: number): Found<Item> => ({
  items: items.slice(0, limit),
  hasMore: items.length > limit,
});

/** Notes lie scattered among their strokes, so titles are looked up only for the rows shown. */
export const withTitles = (query: string) =>
  `SELECT *, ifnull((SELECT title FROM live_notes WHERE id = noteId), '') AS title FROM (${query})`;

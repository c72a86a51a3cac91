import { tagsWithIds } from '@/lib/library/tags';
import { holdsWord, plainText } from '@/lib/search/text';
import type { CoreServices } from '../core';
import { createListing } from '../library/listing';
import { type Found, firstOf, type NoteHit } from './hits';

/** Finds notes by title and tag. SQLite cannot fold most scripts, so names are matched in memory. */
export function createNoteSearch({ database, changes }: CoreServices) {
  const listing = createListing(database);
  let catalog: Awaited<ReturnType<typeof load>> | undefined;
  let version = 0;
  changes.subscribe(({ touches }) => {
    if (touches('note') || touches('tag')) version++;
  });

  async function load() {
    const loadedAt = version;
    const { tags } = await listing.filters();
    const rows = await database.all<{ id: string; title: string; tagIds: string }>(
      `SELECT id, ifnull(title || '', '') AS title,
         (SELECT json_group_array(tagId) FROM note_lists WHERE noteId = id) AS tagIds
       FROM live_notes`
    );
    const tagNames = new Map(tags.map(({ id, name }) => [id, plainText(name)]));
    const notes = rows.map((row) => {
      const title = plainText(row.title);
      const tagIds: string[] = JSON.parse(row.tagIds);
      const names = [title, ...tagIds.map((id) => tagNames.get(id))].join(' ');
      return { id: row.id, title, names };
    });
    return { loadedAt, tags, notes };
  }

  return {
    /** Notes whose title holds all the words, and those that need their tags to. Newest first. */
    async find(words: readonly string[], limits: { titles: number; tags: number }) {
      if (catalog?.loadedAt !== version) catalog = await load();
      const { notes, tags } = catalog;
      const holdsAll = (text: string) => words.every((word) => holdsWord(text, word));
      const matches = words.length > 0 ? notes.filter(({ names }) => holdsAll(names)) : [];

      async function newest(byTitle: boolean, limit: number): Promise<Found<NoteHit>> {
        const ids = matches.filter(({ title }) => holdsAll(title) === byTitle).map(({ id }) => id);
        const listed = ids.length > 0 ? await listing.among(ids, limit + 1) : [];
        const hits = listed.map(({ id, tagIds, ...note }) => {
          return { ...note, key: id, noteId: id, tags: tagsWithIds(tags, tagIds) };
        });
        return firstOf(hits, limit);
      }

      return { titles: await newest(true, limits.titles), tags: await newest(false, limits.tags) };
    },
  };
}

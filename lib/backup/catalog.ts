import type { BackupList } from '@/contract/backup';
import { bodySchemas } from '@/contract/bodies';
import { idSchema, type SyncRecord } from '@/contract/record';
import { tagIdOf } from '../library/tags';
import { InvalidBackup, type Place } from './InvalidBackup';
import { type Item, recordOf, revFrom } from './items';
import { strokeRecord } from './strokeRecord';

/** A record from a backup, and the note that it is part of. */
export interface Entry {
  record: SyncRecord;
  noteId?: string;
}

type SmallList = Exclude<BackupList, 'strokes'>;

/** The stamp of a tag that has none, so that a colour chosen here stays. */
const LONG_AGO = new Date(0).toISOString();

/**
 * Holds all of a backup but its strokes, and turns items into records. An item's parents must have
 * been added before it is asked for.
 */
export function createCatalog() {
  const items: { [List in SmallList]: Map<string, Item<List>> } = {
    tags: new Map(),
    notes: new Map(),
    pages: new Map(),
    references: new Map(),
  };
  const deleted = new Set<unknown>();

  /** Undefined when the file has the parent as deleted. */
  function parent<Parent>(parents: Map<string, Parent>, id: string, child: Place) {
    const found = parents.get(id);
    if (!found && !deleted.has(id)) throw new InvalidBackup({ code: 'orphan', ...child });
    return found;
  }

  function livePage(id: string, child: Place) {
    const page = parent(items.pages, id, child);
    const note = page && parent(items.notes, page.noteId, page.place);
    return note && { note, updatedAt: page.updatedAt ?? note.createdAt };
  }

  function pageEntries(): Entry[] {
    const positions = new Map<string, number>();
    for (const { id, pageOrder } of items.notes.values())
      for (const [at, pageId] of pageOrder.entries()) positions.set(`${id} ${pageId}`, at);

    return [...items.pages.values()].flatMap((item) => {
      const page = livePage(item.id, item.place);
      if (!page) return [];
      const { note, updatedAt } = page;
      const position =
        item.position ??
        positions.get(`${note.id} ${item.id}`) ??
        note.pageOrder.length + item.place.number;
      // Where the note holds the order, the newer note must settle it for all of its pages.
      const rev = item.rev ?? revFrom(`${note.updatedAt ?? note.createdAt}${position}`);
      const envelope = { ...item, parentId: note.id, updatedAt, rev };
      return { record: recordOf('page', envelope, { position }), noteId: note.id };
    });
  }

  function noteAndTagEntries(): Entry[] {
    const ownIds = new Map<string, string>();
    const tags = [...items.tags.values()].map((item) => {
      const { name, color } = item;
      const id = tagIdOf(name);
      ownIds.set(item.id, id);
      const envelope = { ...item, id, parentId: null, updatedAt: item.updatedAt ?? LONG_AGO };
      return { record: recordOf('tag', envelope, { name, color }) };
    });
    const notes = [...items.notes.values()].map((item) => {
      const { id, title, ruling, createdAt } = item;
      const tagIds = [...new Set(item.tagIds.map((tagId) => ownIds.get(tagId) ?? tagId))].filter(
        (tagId) => idSchema.safeParse(tagId).success
      );
      const envelope = { ...item, parentId: null, updatedAt: item.updatedAt ?? createdAt };
      return {
        record: recordOf('note', envelope, { title, tagIds, ruling, createdAt }),
        noteId: id,
      };
    });
    return [...tags, ...notes];
  }

  function referenceEntries(): Entry[] {
    return [...items.references.values()].flatMap((item) => {
      const page = livePage(item.pageId, item.place);
      if (!page) return [];
      const updatedAt = item.updatedAt ?? item.createdAt ?? page.updatedAt;
      const body = bodySchemas.reference.parse({
        ...item,
        // Whoever read the ink first, only the user corrects or dismisses.
        source: item.status === 'confirmed' ? item.source : 'user',
        createdAt: item.createdAt ?? updatedAt,
      });
      const envelope = { ...item, parentId: item.pageId, updatedAt };
      return { record: recordOf('reference', envelope, body), noteId: page.note.id };
    });
  }

  return {
    /** Of two items with one id, the later version stays. */
    add<List extends SmallList>(list: List, item: Item<List>) {
      const twin = items[list].get(item.id);
      if ((twin?.updatedAt ?? '') <= (item.updatedAt ?? '')) items[list].set(item.id, item);
    },
    /** Whatever lies under this note or page is left out. */
    addDeleted: (id: unknown) => void deleted.add(id),
    pageEntries,
    noteAndTagEntries,
    referenceEntries,
    strokeEntry(item: Item<'strokes'>): Entry | undefined {
      const page = livePage(item.pageId, item.place);
      return page && { record: strokeRecord(item, page.updatedAt), noteId: page.note.id };
    },
  };
}

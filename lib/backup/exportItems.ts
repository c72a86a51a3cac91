import { parseBody } from '@/contract/bodies';
import type { RecordKind, SyncRecord } from '@/contract/record';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../ink/page';
import type { Pace } from '../pace';
import { holdsWholePoints } from './wholePoints';

export type StrokeRow = Pick<SyncRecord, 'id' | 'generation' | 'updatedAt' | 'rev' | 'body'>;

/** Null when this release cannot read the stroke. */
export function strokeItem({ id, generation, updatedAt, rev, body }: StrokeRow, pageId: string) {
  const fields = parseBody('stroke', body);
  if (!fields || !holdsWholePoints(fields.packedPoints)) return null;
  return { id, pageId, ...fields, updatedAt, deletedAt: null, generation, rev };
}

/**
 * The items for all but the strokes, from undeleted records. Whatever lies under a deleted note or
 * page is dropped, and `leftOut` counts the records that this release cannot read.
 */
export async function smallItems(records: readonly SyncRecord[], pace: Pace) {
  let leftOut = 0;

  async function readable<Kind extends RecordKind>(wanted: Kind, parents?: Map<unknown, unknown>) {
    const found = [];
    for (const { id, kind, parentId, updatedAt, rev, body } of records) {
      if (kind !== wanted || (parents && !parents.has(parentId))) continue;
      const fields = parseBody(wanted, body);
      if (fields) found.push({ parentId, item: { id, ...fields, updatedAt, rev } });
      else leftOut++;
      await pace();
    }
    return found;
  }

  const tags = await readable('tag');
  const notes = await readable('note');
  const orderOfNote = new Map<unknown, string[]>(notes.map(({ item }) => [item.id, []]));
  const pages = await readable('page', orderOfNote);
  pages.sort(({ item: a }, { item: b }) => a.position - b.position || (a.id < b.id ? -1 : 1));
  const noteOfPage = new Map<unknown, string | null>();
  for (const { parentId, item } of pages) {
    orderOfNote.get(parentId)?.push(item.id);
    noteOfPage.set(item.id, parentId);
  }
  const references = await readable('reference', noteOfPage);

  return {
    leftOut,
    tags: tags.map(({ item }) => item),
    notes: notes.map(({ item }) => ({
      ...item,
      pageOrder: orderOfNote.get(item.id),
      deletedAt: null,
    })),
    pages: pages.map(({ item, parentId }) => ({
      ...item,
      noteId: parentId,
      width: PAGE_WIDTH,
      height: PAGE_HEIGHT,
    })),
    references: references.map(({ item, parentId }) => ({
      ...item,
      noteId: noteOfPage.get(parentId),
      pageId: parentId,
    })),
  };
}

import type { Ruling } from '@/contract/bodies';
import type { Tag } from '@/lib/library/tags';
import type { RecordEdit } from '@/lib/merge/edit';
import type { CoreServices } from '../core';

const noteRecord = (id: string) => ({ kind: 'note', id, parentId: null }) as const;

const tagEdit = ({ id, ...body }: Tag): RecordEdit => ({ kind: 'tag', id, parentId: null, body });

/** What the list can do to a note and its tags. */
export function createNoteEdits({ database, records, changes, device }: CoreServices) {
  /** Works from the stored tags, which another tablet may have changed since they were shown. */
  async function retag(noteId: string, change: (tagIds: string[]) => string[], newTag?: Tag) {
    const edited = await database.transaction(async (sql) => {
      const [note] = await sql.all<{ tagIds: string }>(
        "SELECT body -> 'tagIds' AS tagIds FROM live_notes WHERE id = ?",
        [noteId]
      );
      if (!note) throw new Error('The note has been deleted');
      const edit = { ...noteRecord(noteId), body: { tagIds: change(JSON.parse(note.tagIds)) } };
      return records.editWithin(sql, newTag ? [tagEdit(newTag), edit] : [edit]);
    });
    changes.announce('app', edited);
  }

  const adding = (tagId: string) => (tagIds: string[]) => [...new Set([...tagIds, tagId])];

  return {
    /** Saves a note with one blank page, and returns its id. */
    async create(title: string, ruling: Ruling) {
      const id = device.newId();
      const createdAt = new Date(device.now()).toISOString();
      await records.edit([
        { ...noteRecord(id), body: { title, ruling, tagIds: [], createdAt } },
        { kind: 'page', id: device.newId(), parentId: id, body: { position: 0 } },
      ]);
      return id;
    },
    rename: (id: string, title: string) => records.edit([{ ...noteRecord(id), body: { title } }]),
    delete: (id: string) => records.edit([{ ...noteRecord(id), deleted: true }]),

    addTag: (noteId: string, tagId: string) => retag(noteId, adding(tagId)),
    addNewTag: (noteId: string, tag: Tag) => retag(noteId, adding(tag.id), tag),
    removeTag: (noteId: string, tagId: string) =>
      retag(noteId, (tagIds) => tagIds.filter((id) => id !== tagId)),
    saveTag: (tag: Tag) => records.edit([tagEdit(tag)]),
  };
}

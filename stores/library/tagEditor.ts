import { createStore } from 'zustand/vanilla';
import { rarestColor, sortTags, type Tag } from '@/lib/library/tags';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { CoreStores } from '../core';

/** Each change is saved as it is made, and resolves to whether it was. */
interface TagEditor {
  /** The tags on offer. One taken off its last note stays, so that a slip can be mended. */
  known: Tag[];
  /** The note's tags. */
  tagIds: string[];
  add(tag: Tag): Promise<boolean>;
  remove(tag: Tag): Promise<boolean>;
  recolor(tag: Tag, color: string): Promise<boolean>;
}

export function createTagEditor(
  { library: { notes } }: Services,
  { toasts }: CoreStores,
  note: { id: string; tagIds: string[] },
  tagsInUse: Tag[]
) {
  return createStore<TagEditor>()((set, get) => {
    async function after(saving: Promise<void>, show: (state: TagEditor) => Partial<TagEditor>) {
      try {
        await saving;
        set(show);
        return true;
      } catch {
        toasts.getState().show(t('notes.notSaved'));
        return false;
      }
    }

    const knowing = (tag: Tag) => sortTags([...get().known.filter(({ id }) => id !== tag.id), tag]);

    return {
      known: tagsInUse,
      tagIds: note.tagIds,

      add(tag) {
        // A tag that exists keeps its own spelling and colour, however it was typed.
        const existing = get().known.find(({ id }) => id === tag.id);
        const added = existing ?? { ...tag, color: rarestColor(get().known) };
        const saving = existing ? notes.addTag(note.id, tag.id) : notes.addNewTag(note.id, added);
        return after(saving, ({ tagIds }) => ({
          known: knowing(added),
          tagIds: [...new Set([...tagIds, tag.id])],
        }));
      },

      remove: (tag) =>
        after(notes.removeTag(note.id, tag.id), ({ tagIds }) => ({
          tagIds: tagIds.filter((id) => id !== tag.id),
        })),

      recolor: (tag, color) =>
        after(notes.saveTag({ ...tag, color }), () => ({ known: knowing({ ...tag, color }) })),
    };
  });
}

import { t } from '@/locales';
import type { Services } from '@/services';
import type { CoreStores } from '../core';

/** What the list and the trash do to whole notes. Each says how it went. */
export function createNoteActions({ library }: Services, { toasts, writing }: CoreStores) {
  const { show } = toasts.getState();

  const restore = (id: string) =>
    library.trash.restore(id).then(
      (restored) => show(t(restored ? 'trash.restored' : 'trash.gone')),
      () => show(t('notes.notSaved'))
    );

  return {
    /** Resolves to the new note's id, or to null if it could not be saved. */
    create: () =>
      library.notes.create(t('notes.untitled'), writing.getState().defaultRuling).catch(() => {
        show(t('notes.notCreated'));
        return null;
      }),

    /** Rejects on failure, so that the sheet can keep the typed title. */
    rename: library.notes.rename,

    delete: (id: string) =>
      library.notes.delete(id).then(
        () => show(t('notes.deleted'), { label: t('notes.keep'), onPress: () => restore(id) }),
        () => show(t('notes.notSaved'))
      ),

    restore,
  };
}

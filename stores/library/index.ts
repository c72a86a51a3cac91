import { createStore } from 'zustand/vanilla';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { CoreStores } from '../core';

export function createLibraryStores({ library, changes }: Services, core: CoreStores) {
  const noteList = createStore<{ notes: { id: string; title: string }[] | null }>()(() => ({
    notes: null,
  }));
  const load = async () => noteList.setState({ notes: await library.notes.list() });
  core.whenReady(load);
  changes.subscribe(({ touches }) => touches('note') && load());
  const create = () =>
    library.notes.create(t('notes.untitled'), core.writing.getState().defaultRuling);
  return { noteList, noteActions: { create } };
}

import type { Services } from '@/services';
import type { CoreStores } from '../core';
import { createNoteActions } from './noteActions';
import { createNoteList } from './noteList';
import { createTagEditor } from './tagEditor';
import { createThumbnails } from './thumbnails';
import { createTrashList } from './trashList';

export function createLibraryStores(services: Services, core: CoreStores) {
  const noteList = createNoteList(services);
  return {
    noteList,
    noteActions: createNoteActions(services, core),
    thumbnails: createThumbnails(services, core),
    trashList: createTrashList(services),
    openTagEditor: (note: { id: string; tagIds: string[] }) =>
      createTagEditor(services, core, note, noteList.getState().tags),
  };
}

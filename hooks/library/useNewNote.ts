import { useRef } from 'react';
import { useAppNavigation, useOpenNote } from '../navigation';
import { useStores } from '../useStores';

/** Makes a note and opens it. A second tap, before or as the editor arrives, does nothing. */
export function useNewNote() {
  const { noteActions, noteList } = useStores();
  const navigation = useAppNavigation();
  const openNote = useOpenNote();
  const making = useRef(false);

  return async () => {
    if (making.current || !navigation.isFocused()) return;
    making.current = true;
    const noteId = await noteActions.create();
    making.current = false;
    if (!noteId) return;
    // The note has no tags yet, so under a filter it would seem lost.
    noteList.getState().filterBy(null);
    openNote(noteId);
  };
}

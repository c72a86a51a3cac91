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
    // Coming back to a filtered or scrolled list, the note would seem lost.
    noteList.getState().startOver(null);
    openNote(noteId);
  };
}

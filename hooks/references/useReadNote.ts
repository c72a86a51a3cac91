import { useEffect } from 'react';
import { useStores } from '../useStores';

/** Keeps the open note's references up with its ink, the pages on screen first. */
export function useReadNote(noteId: string, visiblePageIds: readonly string[]) {
  const { noteReferences, correction } = useStores();
  // Ids hold no spaces. As a string, the list changes only when its contents do.
  const shown = visiblePageIds.join(' ');

  useEffect(() => {
    // Until a page is on screen, the database is the editor's.
    if (shown) noteReferences.getState().show({ noteId, pageIds: shown.split(' ') });
  }, [noteReferences, noteId, shown]);

  useEffect(
    () => () => {
      if (noteReferences.getState().noteId !== noteId) return;
      noteReferences.getState().close();
      correction.getState().close();
    },
    [noteReferences, correction, noteId]
  );
}

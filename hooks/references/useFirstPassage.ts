import { useEffect, useState } from 'react';
import type { Passage } from '@/contract/passage';
import type { Reference } from '@/lib/references/reference';
import { useStores } from '../useStores';

/** The first passage that a note plainly cites, whether or not the note is open. */
export function useFirstPassage(noteId: string): Passage | null {
  const { reader, firstReference } = useStores();
  const [first, setFirst] = useState<Reference | null>(null);

  useEffect(() => {
    let isWanted = true;
    // It only ever suggests a title, so a failure just leaves no suggestion.
    const look = () =>
      firstReference(noteId).then(
        (found) => isWanted && setFirst(found),
        () => {}
      );
    look();
    reader.read(noteId);
    const stop = reader.subscribe((update) => update.noteId === noteId && look());
    return () => {
      isWanted = false;
      stop();
    };
  }, [reader, firstReference, noteId]);

  return first?.noteId === noteId ? first.passage : null;
}

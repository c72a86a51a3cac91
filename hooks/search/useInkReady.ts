import { useEffect, useState } from 'react';
import { createJobQueue } from '@/stores/library/jobQueue';
import { useStores } from '../useStores';

const inTurn = createJobQueue();

/**
 * Whether a page's ink has been decoded. Pages take turns, in short slices, and one whose result
 * has left the screen is skipped, so a list of crops never holds up the next key.
 */
export function useInkReady(pageId: string): boolean {
  const { notebook, createPace } = useStores();
  const [readyPage, setReadyPage] = useState<string>();

  useEffect(() => {
    let isWanted = true;
    async function decode() {
      if (!isWanted) return;
      // A page that fails to load stays blank paper.
      await notebook.strokes(pageId, createPace()).catch(() => {});
      setReadyPage(pageId);
    }
    inTurn(() => 0, decode);
    return () => {
      isWanted = false;
    };
  }, [notebook, createPace, pageId]);

  return readyPage === pageId;
}

import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { InkSpot } from '@/stores/core/spotlight';
import { useStores } from '../useStores';
import { useEditor } from './useEditor';

const MARKED_MS = 2500;

/** Scrolls to the ink that search, the index or the drawer points at, and returns it for a while. */
export function useSpotlight(): InkSpot | null {
  const { spotlight } = useStores();
  const editor = useEditor();
  const spot = useStore(spotlight, (state) =>
    state.spot?.noteId === editor.noteId ? state.spot : null
  );

  useEffect(() => {
    if (!spot) return;
    editor.state.setState({ reveal: spot });
    const timer = setTimeout(() => spotlight.setState({ spot: null }), MARKED_MS);
    return () => clearTimeout(timer);
  }, [spot, editor, spotlight]);

  return spot;
}

import { createStore } from 'zustand/vanilla';
import type { Box } from '@/contract/bodies';

export interface InkSpot {
  noteId: string;
  pageId: string;
  box: Box;
}

/** Ink that the editor should scroll to and mark. The editor clears it once it has. */
export const createSpotlight = () =>
  createStore<{ spot: InkSpot | null }>()(() => ({ spot: null }));

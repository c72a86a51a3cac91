import { createStore } from 'zustand/vanilla';
import type { Box } from '@/contract/bodies';
import type { Stroke } from '@/lib/ink/stroke';
import type { Tool } from '@/lib/ink/tools';
import type { Contents, Step } from '@/lib/notes/steps';
import type { CoreServices } from '@/services/core';
import type { CoreStores } from '../core';
import type { SavesStore } from './saves';

export interface PageStrokes {
  pageId: string;
  strokes: readonly Stroke[];
}

export interface EditorState extends Contents {
  status: 'loading' | 'ready' | 'failed';
  /** A blank page after the last, which is stored only once it has ink. */
  sparePageId: string | null;
  tool: Tool;
  rulerShown: boolean;
  selection: PageStrokes | null;
  /** What the eraser has crossed so far. It is erased, as one step, when the eraser lifts. */
  erasing: PageStrokes | null;
  past: readonly Step[];
  future: readonly Step[];
  /** Asks the canvas to show some ink, or with no box the top of a page. */
  reveal: { pageId: string; box?: Box } | null;
}

export const createEditorState = () =>
  createStore<EditorState>()(() => ({
    status: 'loading',
    note: null,
    pages: [],
    ink: {},
    sparePageId: null,
    tool: 'pen',
    rulerShown: false,
    selection: null,
    erasing: null,
    past: [],
    future: [],
    reveal: null,
  }));

/** What each part of an open note's editor works with. */
export interface EditorParts {
  noteId: string;
  state: ReturnType<typeof createEditorState>;
  services: CoreServices;
  core: CoreStores;
  saves: SavesStore;
}

export function shownPageIds({ pages, sparePageId }: EditorState): string[] {
  return pages.map(({ id }) => id).concat(sparePageId ?? []);
}

import type { Ruling } from '@/contract/bodies';
import type { Tool } from '@/lib/ink/tools';
import type { CoreServices } from '@/services/core';
import type { CoreStores } from '../core';
import { createBookmark } from './bookmark';
import { createHistory } from './history';
import { createInkCommands } from './inking';
import { createLoading } from './loading';
import { createPageCommands, offerSparePage } from './pages';
import { createSaves } from './saves';
import { createEditorState, type EditorParts, shownPageIds } from './state';

function createEditor(parts: EditorParts) {
  const { noteId, state, services } = parts;
  const loading = createLoading(parts);
  const history = createHistory(parts);
  const bookmark = createBookmark(parts);

  function editNote(field: 'title' | 'ruling', value: string) {
    const current = state.getState().note?.[field];
    if (value !== current)
      history.commit({ kind: 'note', before: { [field]: current }, after: { [field]: value } });
  }

  return {
    noteId,
    state,
    bookmark,
    reload: loading.load,
    keepInk: loading.keepInk,
    undo: history.undo,
    redo: history.redo,
    ...createInkCommands(parts, history.commit),
    ...createPageCommands(parts, history.commit),
    rename: (title: string) => editNote('title', title),
    setRuling: (ruling: Ruling) => editNote('ruling', ruling),

    currentPageId: () => bookmark.get()?.pageId ?? shownPageIds(state.getState())[0],

    chooseTool(tool: Tool) {
      state.setState({ tool, selection: null });
      services.device.tick?.();
    },
    toggleRuler() {
      state.setState(({ rulerShown }) => ({ rulerShown: !rulerShown }));
      services.device.tick?.();
    },

    /** Loads the note and keeps it current. Returns the function that closes it. */
    open() {
      const stops = [loading.follow(), history.follow(), offerSparePage(parts), bookmark.save];
      bookmark.load().then(loading.load);
      return () => {
        for (const stop of stops) stop();
      };
    },
  };
}

/** One open note, with its own undo history. */
export type Editor = ReturnType<typeof createEditor>;

export function createEditorStores(services: CoreServices, core: CoreStores) {
  const saves = createSaves(services);
  return {
    saves,
    createEditor: (noteId: string) =>
      createEditor({ noteId, state: createEditorState(), services, core, saves }),
  };
}

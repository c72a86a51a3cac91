import { applyChange, type Contents } from '@/lib/notes/steps';
import type { EditorParts } from './state';

/** Keeps the note, its page list and the ink of the pages near the view in step with the database. */
export function createLoading({ noteId, state, services, core, saves }: EditorParts) {
  const { notebook, changes } = services;
  const { readWithUnsaved } = saves.getState();
  /** The latest read of each wanted page. An earlier one that ends late is dropped. */
  const reads = new Map<string, object>();
  const fail = () => state.setState({ status: 'failed' });

  function loadNote() {
    const read = () => Promise.all([notebook.note(noteId), notebook.pages(noteId)]);
    return readWithUnsaved(noteId, read, ([note, pages], unsaved) => {
      const loaded = unsaved.reduce(applyChange, { note, pages, ink: {} });
      state.setState({ status: 'ready', note: loaded.note, pages: loaded.pages });
    });
  }

  function showInk(pageId: string, loaded: Contents['ink']) {
    state.setState(({ ink, selection }) => {
      if (selection?.pageId !== pageId) return { ink: { ...ink, ...loaded } };
      const selected = new Set(selection.strokes.map(({ id }) => id));
      const strokes = loaded[pageId]?.filter(({ id }) => selected.has(id));
      return {
        ink: { ...ink, ...loaded },
        selection: strokes?.length ? { pageId, strokes } : null,
      };
    });
  }

  function loadInk(pageId: string) {
    const read = () => notebook.strokes(pageId, core.createPace());
    reads.set(pageId, read);
    return readWithUnsaved(noteId, read, (strokes, unsaved) => {
      const stored = { note: null, pages: [], ink: { [pageId]: strokes } };
      if (reads.get(pageId) === read) showInk(pageId, unsaved.reduce(applyChange, stored).ink);
    });
  }

  const load = () => Promise.all([loadNote(), ...[...reads.keys()].map(loadInk)]).catch(fail);

  return {
    load,

    /** Holds the ink of just these pages in memory. */
    keepInk(pageIds: readonly string[]) {
      const unwanted = [...reads.keys()].filter((id) => !pageIds.includes(id));
      for (const id of unwanted) reads.delete(id);
      if (unwanted.length > 0) {
        state.setState(({ ink }) => ({
          ink: Object.fromEntries(Object.entries(ink).filter(([id]) => reads.has(id))),
        }));
      }
      return Promise.all(pageIds.filter((id) => !reads.has(id)).map(loadInk)).catch(fail);
    },

    /** Takes in what sync, an import or Trash changes, until the returned function is called. */
    follow: () =>
      changes.subscribe(({ origin, touches }) => {
        if (origin === 'editor') return;
        if (touches('note') || touches('page', noteId)) loadNote().catch(fail);
        for (const id of [...reads.keys()]) if (touches('stroke', id)) loadInk(id).catch(fail);
      }),
  };
}

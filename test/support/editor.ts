import { createCoreStores } from '@/stores/core';
import { createEditorStores } from '@/stores/editor';
import { shownPageIds } from '@/stores/editor/state';
import { strokeThrough } from './notes';

/** Resolves once a zustand store's state passes `check`. */
export const untilState = (store, check) =>
  new Promise((resolve) => {
    if (check(store.getState())) return resolve();
    const stop = store.subscribe((state) => check(state) && resolve(stop()));
  });

/** The real editor on a note, with all its ink loaded, and a hand to work it. */
export async function openEditor(
  services,
  noteId,
  core = createCoreStores(services),
  stores = createEditorStores(services, core)
) {
  const editor = stores.createEditor(noteId);
  const close = editor.open();
  await untilState(editor.state, ({ status }) => status === 'ready');
  const pageIds = () => shownPageIds(editor.state.getState());
  await editor.keepInk(pageIds());

  return {
    editor,
    core,
    stores,
    close,
    pageIds,
    saved: stores.saves.getState().flush,
    ink: (page = 0) => editor.state.getState().ink[pageIds()[page]],
    write(path, page = 0, tool = 'pen') {
      editor.addStroke(
        pageIds()[page],
        { tool, shapeKind: null, width: 2 },
        '#1F2321',
        strokeThrough(path).points
      );
    },
    erase([[x0, y0], [x1, y1]], page = 0) {
      editor.erase(pageIds()[page], { x0, y0, x1, y1, radius: 4 });
      editor.finishErasing();
    },
    lasso: (loop, page = 0) => editor.lasso(pageIds()[page], strokeThrough(loop).points),
  };
}

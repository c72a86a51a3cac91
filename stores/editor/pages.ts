import { MAX_PAGES, PAGE_HEIGHT } from '@/lib/ink/page';
import { placePage } from '@/lib/notes/pageOrder';
import type { Change } from '@/lib/notes/steps';
import { t } from '@/locales';
import type { Commit } from './history';
import type { EditorParts, EditorState } from './state';

/** Ink below this height on the last page brings a blank page after it. */
const NEAR_THE_END = PAGE_HEIGHT * 0.7;

/** The change that puts a page, new or not, at `index`. */
export function pagePlacement({ pages }: EditorState, pageId: string, index: number): Change {
  const after = placePage(
    pages.filter(({ id }) => id !== pageId),
    pageId,
    index
  );
  return {
    kind: 'pages',
    before: after.flatMap((placed) => pages.filter(({ id }) => id === placed.id)),
    after,
  };
}

/** Offers a spare page whenever one is due, until the returned function is called. */
export function offerSparePage({ state, services }: EditorParts) {
  return state.subscribe(({ status, pages, ink, sparePageId }) => {
    if (status !== 'ready') return;
    const last = pages.at(-1);
    const unused = pages.some(({ id }) => id === sparePageId) ? null : sparePageId;
    const nearTheEnd =
      !last || (ink[last.id]?.some(({ box }) => box.y + box.h > NEAR_THE_END) ?? unused !== null);
    const due = nearTheEnd && pages.length < MAX_PAGES ? (unused ?? services.device.newId()) : null;
    if (due !== sparePageId) state.setState({ sparePageId: due });
  });
}

export function createPageCommands({ state, services, core }: EditorParts, commit: Commit) {
  const toast = core.toasts.getState().show;
  const goToPage = (pageId: string) => state.setState({ reveal: { pageId } });

  return {
    goToPage,

    /** Inserts a page at `index`, or at the end. */
    addPage(index = state.getState().pages.length) {
      const now = state.getState();
      if (now.pages.length >= MAX_PAGES) return toast(t('editor.pageLimit', { limit: MAX_PAGES }));
      const pageId = services.device.newId();
      commit(pagePlacement(now, pageId, Math.min(index, now.pages.length)));
      goToPage(pageId);
    },

    movePage(pageId: string, index: number) {
      commit(pagePlacement(state.getState(), pageId, index));
    },

    deletePage(pageId: string) {
      const { pages } = state.getState();
      const before = pages.filter(({ id }) => id === pageId);
      if (pages.length <= 1) return toast(t('editor.lastPage'));
      if (before.length === 0) return toast(t('editor.sparePage'));
      commit({ kind: 'pages', before, after: [] });
      toast(t('editor.pageDeleted'));
    },
  };
}

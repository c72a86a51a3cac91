import { clamp } from '@/lib/clamp';
import { boxOfPoints } from '@/lib/ink/box';
import { type Sweep, strokesSwept } from '@/lib/ink/erasing';
import { strokesLassoed } from '@/lib/ink/lasso';
import type { Nib } from '@/lib/ink/outline';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import type { Points } from '@/lib/ink/points';
import { boxOfStrokes, HIGHLIGHTER_OPACITY, moveStroke, type Stroke } from '@/lib/ink/stroke';
import { stampAfter } from '@/lib/merge/edit';
import type { Commit } from './history';
import { pagePlacement } from './pages';
import type { EditorParts } from './state';

const COPY_OFFSET = 24;

/** What the pen, eraser and lasso do to the note. */
export function createInkCommands({ state, services, core }: EditorParts, commit: Commit) {
  const { now, newId, tick } = services.device;
  let latestStamp: string | undefined;

  /** Strokes sort by this stamp, so no two made here may share one. */
  function newIdentity() {
    latestStamp = stampAfter(latestStamp, now());
    return { id: newId(), createdAt: latestStamp };
  }

  /** Commits what `edit` makes of the selection, and selects the result. */
  function editSelection(edit: (strokes: readonly Stroke[]) => Stroke[], keepOriginal = false) {
    const { selection } = state.getState();
    if (!selection) return;
    const { pageId, strokes } = selection;
    const after = edit(strokes);
    commit({ kind: 'ink', pageId, before: keepOriginal ? [] : strokes, after });
    if (after.length > 0) state.setState({ selection: { pageId, strokes: after } });
  }

  return {
    addStroke(pageId: string, nib: Nib, color: string, points: Points) {
      const opacity = nib.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1;
      const stroke = { ...newIdentity(), ...nib, color, opacity, points, box: boxOfPoints(points) };
      const { pages } = state.getState();
      // The spare page, or one that another tablet deleted while the pen was on it.
      const storePage = pages.some(({ id }) => id === pageId)
        ? []
        : [pagePlacement(state.getState(), pageId, pages.length)];
      commit(...storePage, { kind: 'ink', pageId, before: [], after: [stroke] });
    },

    erase(pageId: string, sweep: Sweep) {
      const { ink, erasing } = state.getState();
      const { eraseHighlightsOnly } = core.writing.getState();
      const crossed = erasing?.strokes ?? [];
      const hit = strokesSwept(ink[pageId] ?? [], sweep).filter(
        (stroke) =>
          (!eraseHighlightsOnly || stroke.tool === 'highlighter') &&
          !crossed.some(({ id }) => id === stroke.id)
      );
      if (hit.length > 0)
        state.setState({ erasing: { pageId, strokes: [...crossed, ...hit] }, selection: null });
    },

    finishErasing() {
      const { erasing } = state.getState();
      if (erasing)
        commit({ kind: 'ink', pageId: erasing.pageId, before: erasing.strokes, after: [] });
    },

    cancelErasing() {
      if (state.getState().erasing) state.setState({ erasing: null });
    },

    lasso(pageId: string, loop: Points) {
      const strokes = strokesLassoed(state.getState().ink[pageId] ?? [], loop);
      state.setState({ selection: strokes.length > 0 ? { pageId, strokes } : null });
      if (strokes.length > 0) tick?.();
    },

    deselect: () => state.setState({ selection: null }),
    deleteSelection: () => editSelection(() => []),
    moveSelection: (dx: number, dy: number) =>
      editSelection((strokes) => strokes.map((stroke) => moveStroke(stroke, dx, dy))),

    duplicateSelection: () =>
      editSelection((strokes) => {
        const { x, y, w, h } = boxOfStrokes(strokes);
        const offset = (before: number, after: number) =>
          after >= COPY_OFFSET ? COPY_OFFSET : -clamp(before, 0, COPY_OFFSET);
        const dx = offset(x, PAGE_WIDTH - x - w);
        const dy = offset(y, PAGE_HEIGHT - y - h);
        return strokes.map((stroke) => ({ ...moveStroke(stroke, dx, dy), ...newIdentity() }));
      }, true),

    /** Highlights and ink have their own palettes, so a colour goes to just one of them. */
    recolorSelection: (color: string, highlights: boolean) =>
      editSelection((strokes) =>
        strokes.map((stroke) =>
          (stroke.tool === 'highlighter') === highlights ? { ...stroke, color } : stroke
        )
      ),
  };
}

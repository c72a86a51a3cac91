import { boxOfStrokes } from '@/lib/ink/stroke';
import { applyChange, type Change, invert, removedBy, type Step } from '@/lib/notes/steps';
import type { EditorParts, EditorState } from './state';

const UNDO_STEPS = 100;

export type Commit = (...step: Change[]) => void;

/** Where to look to see what a step has just done. */
function sceneOf(step: Step, { pages }: EditorState): EditorState['reveal'] {
  for (const change of step) {
    if (change.kind !== 'ink' || !pages.some(({ id }) => id === change.pageId)) continue;
    return {
      pageId: change.pageId,
      box: boxOfStrokes(change.after.length > 0 ? change.after : change.before),
    };
  }
  const change = step.find((each) => each.kind === 'pages');
  if (!change) return null;
  const { position } = change.after[0] ?? change.before[0];
  const page = pages.find((each) => each.position >= position) ?? pages.at(-1);
  return page ? { pageId: page.id } : null;
}

export function createHistory({ noteId, state, services, saves }: EditorParts) {
  /** Pages on which another tablet or an import has written since the note was opened. */
  const inkedElsewhere = new Set<string>();

  function perform(step: Step, history: Pick<EditorState, 'past' | 'future'>) {
    saves.getState().add(noteId, step);
    state.setState((now) => ({
      ...step.reduce(applyChange, now),
      ...history,
      selection: null,
      erasing: null,
    }));
  }

  function replay(step: Step, history: Pick<EditorState, 'past' | 'future'>) {
    const takesOthersInk = (change: Change) =>
      change.kind === 'pages' && removedBy(change).some(({ id }) => inkedElsewhere.has(id));
    perform(
      step.filter((change) => !takesOthersInk(change)),
      history
    );
    state.setState((now) => ({ reveal: sceneOf(step, now) }));
    services.device.tick?.();
  }

  const commit: Commit = (...step) =>
    perform(step, { past: [...state.getState().past, step].slice(-UNDO_STEPS), future: [] });

  return {
    commit,
    undo() {
      const { past, future } = state.getState();
      const step = past.at(-1);
      if (step) replay(invert(step), { past: past.slice(0, -1), future: [...future, step] });
    },
    redo() {
      const { past, future } = state.getState();
      const step = future.at(-1);
      if (step) replay(step, { past: [...past, step], future: future.slice(0, -1) });
    },
    follow: () =>
      services.changes.subscribe(({ origin, touches }) => {
        if (origin === 'editor') return;
        for (const { id } of state.getState().pages)
          if (touches('stroke', id)) inkedElsewhere.add(id);
      }),
  };
}

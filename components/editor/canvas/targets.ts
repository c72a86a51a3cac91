import type { Box } from '@/contract/bodies';

const LONG_PRESS_MS = 500;

/** A button that lies on a page. */
export interface Target {
  pageId: string;
  /** In points from the page's corner: what is drawn, and what a finger may hit. */
  box: Box;
  reach: Box;
  onPress(): void;
  onLongPress?(): void;
  showPressed(pressed: boolean): void;
}

/** The buttons on the paper, and the press on one of them. */
export function createTargets() {
  const targets = new Set<{ current: Target }>();
  let held: { target: Target; timer: ReturnType<typeof setTimeout>; spent: boolean } | null = null;

  function cancel() {
    clearTimeout(held?.timer);
    held?.target.showPressed(false);
    held = null;
  }

  return {
    cancel,

    add(target: { current: Target }): () => void {
      targets.add(target);
      return () => targets.delete(target);
    },

    /** Presses the first target that `isHit`. Returns whether there was one. */
    press(isHit: (target: Target) => boolean): boolean {
      cancel();
      const target = [...targets].find(({ current }) => isHit(current))?.current;
      if (!target) return false;
      const timer = setTimeout(() => {
        if (!held || !target.onLongPress) return;
        held.spent = true;
        target.showPressed(false);
        target.onLongPress();
      }, LONG_PRESS_MS);
      held = { target, timer, spent: false };
      target.showPressed(true);
      return true;
    },

    /** The contact has moved. Returns whether a long press has already used it up. */
    stray(): boolean {
      if (!held?.spent) cancel();
      return held !== null;
    },

    /** The contact has lifted. Returns whether a target used it. */
    release(): boolean {
      const press = held;
      cancel();
      if (press && !press.spent) press.target.onPress();
      return press !== null;
    },
  };
}

export type Targets = ReturnType<typeof createTargets>;

import { createStore } from 'zustand/vanilla';
import type { Pace } from '@/lib/pace';

/** How long after a lift the writer is taken to have paused. */
const PEN_REST_MS = 1500;

/** Background work gives the thread back after this long, well within a 120 Hz frame. */
const SLICE_MS = 5;

interface Pen {
  isDown: boolean;
  /** From pen-down until the writer has paused. */
  isWriting: boolean;
  down(): void;
  lift(): void;
}

export function createPen() {
  let rest: ReturnType<typeof setTimeout> | undefined;
  return createStore<Pen>()((set) => ({
    isDown: false,
    isWriting: false,
    down() {
      clearTimeout(rest);
      set({ isDown: true, isWriting: true });
    },
    lift() {
      clearTimeout(rest);
      rest = setTimeout(() => set({ isWriting: false }), PEN_REST_MS);
      set({ isDown: false });
    },
  }));
}

/** Paces one job: it runs in short slices, and stands still while the pen is down. */
export function paceAround(pen: ReturnType<typeof createPen>, nextTurn: () => Promise<void>): Pace {
  let sliceEnd = performance.now() + SLICE_MS;

  const penChange = () =>
    new Promise<void>((resolve) => {
      const stop = pen.subscribe(() => {
        stop();
        resolve();
      });
    });

  async function giveWay() {
    await nextTurn();
    while (pen.getState().isDown) await penChange().then(nextTurn);
    sliceEnd = performance.now() + SLICE_MS;
  }

  return () => (pen.getState().isDown || performance.now() > sliceEnd ? giveWay() : undefined);
}

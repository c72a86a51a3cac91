import { createStore } from 'zustand/vanilla';
import { type Change, recordEdits, type Step } from '@/lib/notes/steps';
import type { CoreServices } from '@/services/core';

const RETRY_MS = 2000;

interface Save {
  noteId: string;
  step: Step;
}

interface Saves {
  /** Some edits are only in memory, because the last try to save them failed. */
  failing: boolean;
  add(noteId: string, step: Step): void;
  /** Saves what is waiting. Resolves when all is saved or a save has failed. */
  flush(): Promise<void>;
  /** Runs a read, and hands `take` its result with every change to the note that it may lack. */
  readWithUnsaved<Value>(
    noteId: string,
    read: () => Promise<Value>,
    take: (value: Value, unsaved: Change[]) => void
  ): Promise<void>;
}

/** Edits on their way to the database, in order. It outlives the editor, so leaving loses nothing. */
export function createSaves({ records, device }: CoreServices) {
  const waiting: Save[] = [];
  const reads = new Set<Save[]>();
  let running: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let letClose: (() => void) | undefined;

  return createStore<Saves>()((set, get) => {
    async function saveAll() {
      try {
        while (waiting.length > 0) {
          // Usually one step. On slow storage, those that queued up meanwhile go together.
          const { length } = waiting;
          await records.edit(
            waiting.flatMap(({ noteId, step }) => recordEdits(noteId, step)),
            'editor'
          );
          waiting.splice(0, length);
        }
        letClose?.();
        letClose = undefined;
      } catch {
        retry = setTimeout(get().flush, RETRY_MS);
      }
      running = undefined;
      set({ failing: waiting.length > 0 });
    }

    return {
      failing: false,
      add(noteId, step) {
        for (const list of [waiting, ...reads]) list.push({ noteId, step });
        letClose ??= device.holdOpen?.();
        get().flush();
      },
      flush() {
        clearTimeout(retry);
        running ??= Promise.resolve().then(saveAll);
        return running;
      },
      async readWithUnsaved(noteId, read, take) {
        const unsaved = [...waiting];
        reads.add(unsaved);
        try {
          const value = await read();
          take(
            value,
            unsaved.flatMap((save) => (save.noteId === noteId ? save.step : []))
          );
        } finally {
          reads.delete(unsaved);
        }
      },
    };
  });
}

export type SavesStore = ReturnType<typeof createSaves>;

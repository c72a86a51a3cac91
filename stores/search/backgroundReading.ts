import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services';
import { createAlarm } from '../alarm';
import type { CoreStores } from '../core';
import type { Reader } from '../references/reader';

/** Lets a screen finish opening first, and a burst of synced records share one look at the backlog. */
const IDLE_MS = 1000;

/** One bad note must not hold up the rest, but this many in a row mean that nothing can be read. */
const MAX_FAILED_NOTES = 3;

const READ_KINDS = ['note', 'page', 'stroke', 'reference'] as const;

interface State {
  status: 'idle' | 'reading' | 'failed';
  /** Pages that search and the index have not caught up with. */
  pagesLeft: number;
  /** Pages read since there were last none left. */
  pagesRead: number;
  /** Rises whenever there may be more to find. */
  revision: number;
  /** Starts on whatever is unread without waiting for an idle moment. */
  catchUp(): Promise<void>;
}

/**
 * Hands the reader every note that is behind, latest first, and indexes what it reads. The backlog
 * comes from the cache itself, so a restart carries on where the last run stopped.
 */
export function createBackgroundReading(services: Services, core: CoreStores, reader: Reader) {
  const store = createStore<State>()(() => ({
    status: 'idle',
    pagesLeft: 0,
    pagesRead: 0,
    revision: 0,
    catchUp,
  }));
  const { getState: get, setState: set } = store;
  const alarm = createAlarm(() => (core.pen.getState().isWriting ? soon() : catchUp()));
  let mayBeBehind = true;
  let indexing = Promise.resolve(true);

  function soon(): void {
    alarm.within(IDLE_MS);
  }

  /** Resolves to whether every reading so far is in the index. */
  function indexWords() {
    indexing = indexing.then(async () => {
      const pace = core.createPace();
      try {
        while (await services.search.wordIndex.indexNext(pace)) await pace();
        return true;
      } catch {
        mayBeBehind = true;
        return false;
      } finally {
        set({ revision: get().revision + 1 });
      }
    });
    return indexing;
  }

  async function readNote({ noteId, pages }: { noteId: string; pages: number }) {
    const { pagesLeft, pagesRead } = get();
    const report = (done: number) =>
      set({ pagesLeft: pagesLeft - done, pagesRead: pagesRead + done });
    const seen = new Set<string>();
    const stop = reader.subscribe((update) => {
      if (update.noteId === noteId) report(Math.min(seen.add(update.pageId).size, pages - 1));
    });
    const succeeded = (await reader.read(noteId)) && (await indexing);
    stop();
    if (succeeded) report(pages);
    return succeeded;
  }

  /** Stops early when more arrives, since that may be newer. Resolves to whether all went well. */
  async function readBacklog() {
    const backlog = await services.references.readings.backlog();
    set({ pagesLeft: backlog.reduce((sum, { pages }) => sum + pages, 0) });
    let succeeded = await indexWords();
    let failures = 0;
    for (const note of backlog) {
      failures = (await readNote(note)) ? 0 : failures + 1;
      succeeded &&= failures === 0;
      if (failures === MAX_FAILED_NOTES || (succeeded && mayBeBehind)) break;
    }
    return succeeded;
  }

  async function catchUp() {
    if (get().status === 'reading' || !mayBeBehind) return;
    alarm.cancel();
    set({ status: 'reading', pagesRead: 0 });
    let succeeded = true;
    while (mayBeBehind && succeeded) {
      mayBeBehind = false;
      succeeded = await readBacklog().catch(() => false);
    }
    mayBeBehind = !succeeded;
    set({ status: succeeded ? 'idle' : 'failed' });
  }

  core.whenReady(soon);
  reader.subscribe(indexWords);
  services.changes.subscribe(({ origin, touches }) => {
    if (!READ_KINDS.some((kind) => touches(kind))) return;
    mayBeBehind = true;
    // The editor has its own note read.
    if (origin !== 'editor') soon();
  });

  return store;
}

export type BackgroundReading = ReturnType<typeof createBackgroundReading>;

import type { Services } from '@/services';
import type { PageStatus } from '@/services/references/readings';
import type { CoreStores } from '../core';
import { createPageWork, type PageUpdate } from './pageWork';

/** The open note, and those of its pages that are on screen. */
export interface View {
  noteId: string;
  pageIds: readonly string[];
}

interface Job {
  noteId: string;
  /** The one page to read, if not all of them. */
  pageId?: string;
  callers: ((succeeded: boolean) => void)[];
}

/** One bad page must not hold up the rest, but more than this means that nothing can be read. */
const MAX_FAILED_PAGES = 3;

class GaveWay extends Error {}

/** The one queue through which all ink is read. It stands still while the writer is writing. */
export function createReader(services: Services, { pen, createPace }: CoreStores) {
  const listeners = new Set<(update: PageUpdate) => void>();
  const work = createPageWork(services, (update) => {
    for (const listener of listeners) listener(update);
  });
  const waiting: Job[] = [];
  let view: View | null = null;
  let isRunning = false;

  const isOpen = ({ noteId }: Job) => noteId === view?.noteId;
  const isShown = ({ pageId }: PageStatus) => view?.pageIds.includes(pageId) ?? false;
  const rank = (job: Job) => (isOpen(job) ? 0 : 2) + (job.pageId ? 0 : 1);

  /** Pages on screen, then those above them, which their bare verses may need, then the rest. */
  function byUrgency(pages: readonly PageStatus[]) {
    const first = Math.max(0, pages.findIndex(isShown));
    return [...pages.filter(isShown), ...pages.slice(0, first).reverse(), ...pages.slice(first)];
  }

  /** Work that nobody is looking at is dropped as soon as the open note needs the reader. */
  function paceFor(job: Job, page: PageStatus) {
    const pace = createPace();
    return () => {
      const isAwaited = isShown(page) || (isOpen(job) && job.pageId);
      if (!isAwaited && waiting.some(isOpen)) throw new GaveWay();
      return pace();
    };
  }

  async function catchUp(job: Job): Promise<boolean> {
    const failed = new Set<string>();
    const isWanted = ({ pageId, isRead }: PageStatus) =>
      !isRead && !failed.has(pageId) && (job.pageId ?? pageId) === pageId;
    // The writer's verdicts show even on a page that cannot be read.
    const isDue = ({ pageId, isRead }: PageStatus) => isRead === 1 || failed.has(pageId);

    for (;;) {
      if (pen.getState().isWriting) throw new GaveWay();
      const pages = await services.references.readings.status(job.noteId);
      const next = failed.size < MAX_FAILED_PAGES && byUrgency(pages).find(isWanted);
      if (!next || !isShown(next)) await work.choose(pages, isDue, createPace());
      if (!next) return failed.size === 0;
      try {
        await work.read(next, paceFor(job, next));
      } catch (error) {
        if (error instanceof GaveWay) throw error;
        failed.add(next.pageId);
      }
    }
  }

  function enqueue(job: Job) {
    const twin = waiting.find((one) => one.noteId === job.noteId && one.pageId === job.pageId);
    if (twin) twin.callers.push(...job.callers);
    else waiting.push(job);
  }

  const takeJob = () =>
    pen.getState().isWriting ? undefined : waiting.sort((a, b) => rank(a) - rank(b)).shift();

  async function run() {
    if (isRunning) return;
    isRunning = true;
    for (let job = takeJob(); job; job = takeJob()) {
      const outcome = await catchUp(job).catch((error: unknown) => error);
      if (outcome instanceof GaveWay) enqueue(job);
      else for (const answer of job.callers) answer(outcome === true);
    }
    isRunning = false;
  }

  pen.subscribe(run);

  return {
    /**
     * Brings the cache up to date with a note, or with one page of it. The open note goes first.
     * Resolves to false if the model or the database failed.
     */
    read: (noteId: string, pageId?: string) =>
      new Promise<boolean>((answer) => {
        enqueue({ noteId, pageId, callers: [answer] });
        run();
      }),

    /** Tells of each page, in any note, once its new lines or references are in the cache. */
    subscribe(listener: (update: PageUpdate) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    favour(shown: View | null) {
      view = shown;
    },
  };
}

export type Reader = ReturnType<typeof createReader>;

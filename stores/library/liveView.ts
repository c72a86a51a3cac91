import type { ChangeFeed } from '@/services/records/changes';
import { batched } from './batched';

const SHOWN_KINDS = ['note', 'page', 'stroke', 'tag'] as const;

/**
 * Keeps a view of the notes loaded while it is on screen. Loads never overlap, and all the changes
 * that arrive during one share the next. `load` reports its own failures.
 */
export function createLiveView(changes: ChangeFeed, load: () => Promise<void>) {
  const reload = batched<void, void>(load);
  return {
    reload,
    /** Loads now and after each change, until the returned function is called. */
    follow() {
      reload();
      return changes.subscribe(({ touches }) => {
        if (SHOWN_KINDS.some((kind) => touches(kind))) reload();
      });
    },
  };
}

export type LiveView = ReturnType<typeof createLiveView>;

export type LoadStatus = 'loading' | 'ready' | 'failed';

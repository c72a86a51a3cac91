import type { RecordKind, SyncRecord } from '@/contract/record';

/** The open editor, any other part of the app, or another tablet. */
export type ChangeOrigin = 'editor' | 'app' | 'sync';

export interface RecordChange {
  origin: ChangeOrigin;
  /** Whether records of this kind changed, under this parent if one is given. */
  touches(kind: RecordKind, parentId?: string): boolean;
}

/** Tells the stores what has been committed, so that whatever shows it can catch up. */
export function createChangeFeed() {
  const listeners = new Set<(change: RecordChange) => void>();
  return {
    subscribe(listener: (change: RecordChange) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    announce(origin: ChangeOrigin, records: readonly Pick<SyncRecord, 'kind' | 'parentId'>[]) {
      if (records.length === 0) return;
      const touched = new Set<string>();
      for (const { kind, parentId } of records) touched.add(kind).add(`${kind} ${parentId}`);
      const change: RecordChange = {
        origin,
        touches: (kind, parentId) => touched.has(parentId ? `${kind} ${parentId}` : kind),
      };
      for (const listener of listeners) listener(change);
    },
  };
}

export type ChangeFeed = ReturnType<typeof createChangeFeed>;

import type { SyncAdapters } from '.';

export function browserSyncAdapters(): SyncAdapters {
  return {};
}

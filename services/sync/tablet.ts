import type { SyncAdapters } from '.';

export function tabletSyncAdapters(): SyncAdapters {
  return {};
}

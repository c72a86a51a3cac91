import type { SyncAdapters } from '@/services/sync';

export function devSyncAdapters(): SyncAdapters {
  return {};
}

import type { CoreServices } from '../core';

export type SyncAdapters = object;

export function createSyncServices(_core: CoreServices, _adapters: SyncAdapters) {
  return {};
}

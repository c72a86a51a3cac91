import type { CoreServices } from '../core';

export type CleanupAdapters = object;

export function createCleanupServices(_core: CoreServices, _adapters: CleanupAdapters) {
  return {};
}

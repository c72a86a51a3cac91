import type { CoreServices } from '../core';

export type ReferenceAdapters = object;

export function createReferenceServices(_core: CoreServices, _adapters: ReferenceAdapters) {
  return {};
}

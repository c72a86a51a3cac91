import type { CoreServices } from '../core';

export type ExportAdapters = object;

export function createExportServices(_core: CoreServices, _adapters: ExportAdapters) {
  return {};
}

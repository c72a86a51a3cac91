import type { ExportAdapters } from '.';

export function browserExportAdapters(): ExportAdapters {
  return {};
}

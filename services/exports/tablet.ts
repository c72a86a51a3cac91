import type { ExportAdapters } from '.';

export function tabletExportAdapters(): ExportAdapters {
  return {};
}

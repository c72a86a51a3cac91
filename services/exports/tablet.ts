import type { ExportAdapters } from '.';
import { tabletFiles } from './tabletFiles';
import { tabletPrinter } from './tabletPrinter';

export function tabletExportAdapters(): ExportAdapters {
  return { files: tabletFiles, printer: tabletPrinter };
}

import type { ExportAdapters } from '.';
import { browserFiles } from './browserFiles';
import { browserPrinter } from './browserPrinter';

export function browserExportAdapters(): ExportAdapters {
  return { files: browserFiles, printer: browserPrinter };
}

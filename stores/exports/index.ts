import type { Services } from '@/services';
import type { CoreStores } from '../core';
import { createBackup } from './backup';
import { createPdfExport } from './pdf';

export function createExportStores(services: Services, core: CoreStores) {
  return { ...createBackup(services, core), pdfExport: createPdfExport(services, core) };
}

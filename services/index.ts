import { type CleanupAdapters, createCleanupServices } from './cleanup';
import { createCoreServices } from './core';
import type { Connect } from './database/Database';
import type { Device } from './device/Device';
import { createExportServices, type ExportAdapters } from './exports';
import { createLibraryServices } from './library';
import { createReferenceServices, type ReferenceAdapters } from './references';
import { createSearchServices } from './search';
import { createSyncServices, type SyncAdapters } from './sync';

/** All that differs between a tablet, a browser and a test. Entry points hand it in. */
export interface Adapters {
  connect: Connect;
  device: Device;
  references: ReferenceAdapters;
  exports: ExportAdapters;
  sync: SyncAdapters;
  cleanup: CleanupAdapters;
}

export function createServices(adapters: Adapters) {
  const core = createCoreServices(adapters.connect, adapters.device);
  return {
    ...core,
    library: createLibraryServices(core),
    references: createReferenceServices(core, adapters.references),
    search: createSearchServices(core),
    exports: createExportServices(core, adapters.exports),
    sync: createSyncServices(core, adapters.sync),
    cleanup: createCleanupServices(adapters.cleanup),
  };
}

export type Services = ReturnType<typeof createServices>;

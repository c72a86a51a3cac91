import type { Services } from '@/services';
import { createCleanupStores } from './cleanup';
import { createCoreStores } from './core';
import { createEditorStores } from './editor';
import { createExportStores } from './exports';
import { createLibraryStores } from './library';
import { createReferenceStores } from './references';
import { createSearchStores } from './search';
import { createSyncStores } from './sync';

export function createStores(services: Services) {
  const core = createCoreStores(services);
  const references = createReferenceStores(services, core);
  return {
    ...core,
    ...references,
    ...createEditorStores(services, core),
    ...createLibraryStores(services, core),
    ...createSearchStores(services, core, references),
    ...createCleanupStores(services, core, references),
    ...createExportStores(services, core),
    ...createSyncStores(services, core),
    notebook: services.notebook,
    device: services.device,
  };
}

export type Stores = ReturnType<typeof createStores>;

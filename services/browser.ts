import type { Adapters } from '.';
import { browserCleanupAdapters } from './cleanup/browser';
import { connectInBrowser } from './database/expoSqlite';
import { browserDevice } from './device/browserDevice';
import { browserExportAdapters } from './exports/browser';
import { browserReferenceAdapters } from './references/browser';
import { browserSyncAdapters } from './sync/browser';

export function browserAdapters(): Adapters {
  return {
    connect: connectInBrowser,
    device: browserDevice,
    references: browserReferenceAdapters(),
    exports: browserExportAdapters(),
    sync: browserSyncAdapters(),
    cleanup: browserCleanupAdapters(),
  };
}

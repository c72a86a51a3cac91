import type { Adapters } from '.';
import { VENDOR_ORIGINS } from './cleanup';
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
    cleanup: { origins: VENDOR_ORIGINS },
  };
}

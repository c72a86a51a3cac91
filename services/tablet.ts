import type { Adapters } from '.';
import { tabletCleanupAdapters } from './cleanup/tablet';
import { connectOnTablet } from './database/expoSqlite';
import { tabletDevice } from './device/tabletDevice';
import { tabletExportAdapters } from './exports/tablet';
import { tabletReferenceAdapters } from './references/tablet';
import { tabletSyncAdapters } from './sync/tablet';

export function tabletAdapters(): Adapters {
  return {
    connect: connectOnTablet,
    device: tabletDevice,
    references: tabletReferenceAdapters(),
    exports: tabletExportAdapters(),
    sync: tabletSyncAdapters(),
    cleanup: tabletCleanupAdapters(),
  };
}

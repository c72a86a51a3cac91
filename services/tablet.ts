import type { Adapters } from '.';
import { VENDOR_ORIGINS } from './cleanup';
import { findDeviceModel } from './cleanup/deviceModel';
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
    cleanup: { origins: VENDOR_ORIGINS, findDeviceModel },
  };
}

import type { Services } from '@/services';
import type { CoreStores } from '../core';

export function createSyncStores(_services: Services, _core: CoreStores) {
  return {};
}

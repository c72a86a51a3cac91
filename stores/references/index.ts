import type { Services } from '@/services';
import type { CoreStores } from '../core';

export function createReferenceStores(_services: Services, _core: CoreStores) {
  return {};
}

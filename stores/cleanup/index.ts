import type { Services } from '@/services';
import type { CoreStores } from '../core';
import type { createReferenceStores } from '../references';

export function createCleanupStores(
  _services: Services,
  _core: CoreStores,
  _references: ReturnType<typeof createReferenceStores>
) {
  return {};
}

import type { Services } from '@/services';
import type { CoreStores } from '../core';
import type { createReferenceStores } from '../references';
import { createAsking } from './asking';
import { createCleanupSetup } from './setup';

export function createCleanupStores(
  services: Services,
  core: CoreStores,
  references: ReturnType<typeof createReferenceStores>
) {
  const cleanupSetup = createCleanupSetup(services, core);
  return { cleanupSetup, asking: createAsking(services, core, references, cleanupSetup) };
}

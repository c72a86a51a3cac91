import type { Services } from '@/services';
import type { CoreStores } from '../core';
import type { createReferenceStores } from '../references';
import { createBackgroundReading } from './backgroundReading';
import { createQueries } from './queries';

export function createSearchStores(
  services: Services,
  core: CoreStores,
  { reader }: ReturnType<typeof createReferenceStores>
) {
  const backgroundReading = createBackgroundReading(services, core, reader);
  return {
    backgroundReading,
    ...createQueries(services.search, { changes: services.changes, backgroundReading }),
  };
}

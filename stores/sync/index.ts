import type { Services } from '@/services';
import type { CoreStores } from '../core';
import { createSync } from './sync';

export function createSyncStores(services: Services, core: CoreStores) {
  const sync = createSync(services, core);
  // A purge that fails has dropped nothing, and is tried again at the next chance.
  const purge = () => services.sync.purgeWithoutAccount(core.createPace()).catch(() => {});

  core.whenReady(() => {
    sync.getState().resume();
    purge();
    services.sync.surroundings?.onFrontChange((isInFront) => isInFront && purge());
  });
  return { sync };
}

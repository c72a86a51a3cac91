import { createCoreServices } from '@/services/core';
import { createSyncServices } from '@/services/sync';
import { createCoreStores } from '@/stores/core';
import { createSyncStores } from '@/stores/sync';
import { testDevice } from '../../support/device';
import { createFakeServer } from '../../support/fakeSyncServer';
import { nodeSqlite } from '../../support/sqlite';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function createEvent() {
  const listeners = new Set<(value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async fire(value?) {
      for (const listener of listeners) listener(value);
      await pass();
    },
  };
}

/** Starts the app's sync on fake timers. Given an earlier launch, it starts that tablet again. */
export async function launch(earlier = undefined) {
  jest.useFakeTimers({ now: Date.now() });
  const { connect, sqlite, disk } = earlier?.core ?? nodeSqlite();
  const device = earlier?.core.device ?? testDevice({ nextTurn: async () => {} });
  const core = { ...createCoreServices(connect, device), connect, sqlite, disk };
  const server = earlier?.server ?? createFakeServer();
  const provider = { name: 'Google', signIn: jest.fn(), renew: jest.fn() };
  const [network, front] = [createEvent(), createEvent()];
  const services = {
    ...core,
    sync: createSyncServices(core, {
      backend: { reach: server.reach, providers: [provider] },
      surroundings: { onNetworkChange: network.listen, onFrontChange: front.listen },
    }),
  };
  const stores = createCoreStores(services);
  const { sync } = createSyncStores(services, stores);
  await stores.startup.getState().open();
  await pass();

  return {
    ...stores,
    core,
    server,
    provider,
    sync,
    state: sync.getState,
    toast: () => stores.toasts.getState().current?.message,
    changeNetwork: network.fire,
    setInFront: front.fire,
    async signIn(idToken = 'main', renewal = undefined) {
      provider.signIn.mockResolvedValueOnce({ idToken, renewal });
      await sync.getState().signIn('Google');
      await pass();
    },
  };
}

import { createLibraryServices } from '@/services/library';
import { createCoreStores } from '@/stores/core';
import { createLibraryStores } from '@/stores/library';
import { openCore } from '@/test/support/device';

const opened = [];

afterEach(() => {
  for (const { toasts } of opened.splice(0)) toasts.getState().dismiss();
});

/** The real library stores over SQLite, with a clock that ticks once for each reading. */
export async function openLibrary() {
  const clock = { now: Date.UTC(2026, 4, 3) };
  const core = await openCore({ now: () => clock.now++ });
  const services = { ...core, library: createLibraryServices(core) };
  const coreStores = createCoreStores(services);
  const stores = createLibraryStores(services, coreStores);
  opened.push(coreStores);

  async function list() {
    await stores.noteList.getState().reload();
    return stores.noteList.getState();
  }

  return {
    ...services,
    ...coreStores,
    ...stores,
    clock,
    list,
    titles: async () => (await list()).notes.map(({ title }) => title),
    toast: () => coreStores.toasts.getState().current,
  };
}

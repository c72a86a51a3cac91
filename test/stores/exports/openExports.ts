import { createExportServices } from '@/services/exports';
import { createCoreStores } from '@/stores/core';
import { createExportStores } from '@/stores/exports';

const opened = [];

// A toast's timer would keep the process alive.
afterEach(() => {
  for (const { toasts } of opened.splice(0)) toasts.getState().dismiss();
});

/** Starts the real stores over `core`, with the given adapters. */
export async function openExports(core, adapters) {
  const services = { ...core, exports: createExportServices(core, adapters) };
  const coreStores = createCoreStores(services);
  opened.push(coreStores);
  const stores = createExportStores(services, coreStores);
  await coreStores.startup.getState().open();
  return { ...stores, toast: () => coreStores.toasts.getState().current };
}

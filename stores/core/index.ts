import type { ZodType } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '@/locales';
import type { CoreServices } from '@/services/core';
import { createPen, paceAround } from './pen';
import { createSpotlight } from './spotlight';
import { createStartup } from './startup';
import { createToasts } from './toasts';
import { writingSchema } from './writing';

/** The state that every feature's stores build on. */
export function createCoreStores(services: CoreServices) {
  const { preferences, nextTurn } = services.device;
  const loading: unknown[] = [];
  const startup = createStartup(services, loading);
  const toasts = createToasts();
  const pen = createPen();

  const storage = createJSONStorage(() => ({
    ...preferences,
    setItem: (key, value) =>
      preferences.setItem(key, value).catch(() => toasts.getState().show(t('settings.notSaved'))),
  }));

  /** A store of settings kept on this device. `schema` must supply a default for every field. */
  function settings<Values>(name: string, schema: ZodType<Values>): StoreApi<Values> {
    const read = (stored: unknown) => schema.parse(stored ?? {});
    const store = createStore<Values>()(
      persist(() => read({}), { name, version: 1, storage, merge: read, skipHydration: true })
    );
    loading.push(store.persist.rehydrate());
    return store;
  }

  return {
    startup,
    toasts,
    pen,
    spotlight: createSpotlight(),
    writing: settings('writing', writingSchema),
    settings,
    createPace: () => paceAround(pen, nextTurn),
    /** Runs `start` once the database and the settings are loaded. */
    whenReady(start: () => void) {
      startup.subscribe(({ status }) => status === 'ready' && start());
    },
  };
}

export type CoreStores = ReturnType<typeof createCoreStores>;

import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '@/services/core';
import type { OpenOutcome } from '@/services/database/Database';

interface Startup {
  status: 'opening' | 'failed' | OpenOutcome;
  /** The storage engine's own words for a failure. */
  cause: string;
  open(): Promise<void>;
  retry(): void;
}

/** Opens the database, and waits for `loading` too. */
export function createStartup({ database, device }: CoreServices, loading: readonly unknown[]) {
  return createStore<Startup>()((set, get) => ({
    status: 'opening',
    cause: '',
    async open() {
      set({ status: 'opening' });
      try {
        const [status] = await Promise.all([database.open(), ...loading]);
        set({ status });
      } catch (error) {
        set({ status: 'failed', cause: String(error) });
      }
    },
    retry: () => (device.restart ?? get().open)(),
  }));
}

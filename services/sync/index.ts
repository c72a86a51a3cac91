import type { Pace } from '@/lib/pace';
import type { CoreServices } from '../core';
import { rewindCursor } from './cursor';
import { synchronize } from './engine';
import { unpark } from './outbox';
import { purgeWithoutAccount } from './purge';
import type { Surroundings } from './Surroundings';
import type { SyncOptions } from './SyncOptions';
import type { SyncServer } from './SyncServer';
import { createSessions, type SyncBackend } from './session';

export interface SyncAdapters {
  /** Missing where sync is not set up. */
  backend?: SyncBackend | null;
  surroundings?: Surroundings;
}

export function createSyncServices(core: CoreServices, { backend, surroundings }: SyncAdapters) {
  return {
    surroundings,
    sessions: backend ? createSessions(backend, core.device) : null,
    synchronize: (server: SyncServer, options: SyncOptions) => synchronize(core, server, options),
    retryParked: () => unpark(core.database),
    /** The tablet then purges by itself, so its next sign-in has to pull from the start. */
    leaveAccount: () => rewindCursor(core.database),
    purgeWithoutAccount: (pace: Pace) => purgeWithoutAccount(core, pace),
  };
}

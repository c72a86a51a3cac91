import type { ConflictReason } from '@/contract/sync';

/** Why syncing stopped, where waiting may be all that it takes. */
export type Setback = 'unreachable' | 'server' | 'storage';

export class SyncFailure extends Error {
  constructor(
    readonly reason: Setback | ConflictReason | 'refused',
    /** How long the server asked to be left alone. */
    readonly retryAfterMs = 0
  ) {
    super(`Sync stopped: ${reason}`);
  }
}

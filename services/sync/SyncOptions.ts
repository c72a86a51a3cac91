import type { SyncRecord } from '@/contract/record';
import type { Pace } from '@/lib/pace';

export interface SyncOptions {
  /** Awaited between steps. Stopping there, or anywhere else, loses nothing. */
  pace: Pace;
  /** The user agreed to upload these notes to an account that they did not come from. */
  adopt?: boolean;
  /** Told of each page or batch once it has crossed. */
  onTransfer?(direction: 'down' | 'up', records: readonly SyncRecord[]): void;
}

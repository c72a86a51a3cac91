import type { ConflictReason } from '@/contract/sync';
import type { Setback } from '@/lib/sync/failure';

/** "rejected": all is synced but some records that the server turned down. */
export type SyncStatus = 'off' | 'syncing' | 'synced' | 'rejected' | Setback | ConflictReason;

/** A transfer that takes more than one request. */
export interface SyncProgress {
  direction: 'down' | 'up';
  strokes: number;
}

/** Whether nothing more is sent until the user has answered a question. */
export const isQuestion = (status: string): status is ConflictReason =>
  status === 'other-account' || status === 'erased';

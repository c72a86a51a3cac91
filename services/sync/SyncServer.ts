import type { SyncRecord } from '@/contract/record';
import type { PullQuery, PullReply, PushReply } from '@/contract/sync';

export interface PushPart {
  mark: string;
  batchId: string;
  records: SyncRecord[];
}

/** One account on the sync server. Every call that fails rejects with a `SyncFailure`. */
export interface SyncServer {
  /** The most records that one push may carry. */
  readonly pushLimit: number;
  pull(query: PullQuery): Promise<PullReply>;
  push(part: PushPart): Promise<PushReply>;
  eraseAccount(): Promise<void>;
}

/** `signal` abandons whatever call is under way. */
export type ReachServer = (idToken: string, signal: AbortSignal) => SyncServer;

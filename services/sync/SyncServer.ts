import type { SyncRecord } from '@/contract/record';
import type { PullQuery, PullReply, PushReply } from '@/contract/sync';

export interface Push {
  mark: string;
  roundId: string;
  records: SyncRecord[];
}

/** One account on the sync server. Every call that fails rejects with a `SyncFailure`. */
export interface SyncServer {
  /** The most records that one push may carry. */
  readonly batchLimit: number;
  pull(query: PullQuery): Promise<PullReply>;
  push(request: Push): Promise<PushReply>;
  eraseAccount(): Promise<void>;
}

/** `signal` abandons whatever call is under way. */
export type ReachServer = (idToken: string, signal: AbortSignal) => SyncServer;

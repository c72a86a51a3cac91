import type { Body } from '@/contract/bodies';
import type { RecordKind, SyncRecord } from '@/contract/record';

/** A change that the user makes to one record. What it leaves out stays as stored. */
export type RecordEdit = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    parentId: string | null;
    /** Laid over the stored fields, so a new record needs them all. */
    body?: Partial<Body<Kind>>;
    deleted?: boolean;
  };
}[RecordKind];

/** A stamp that beats `previous` whatever this device's clock says. */
export function stampAfter(previous: string | undefined, now: number): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}

export interface EditFacts {
  now: number;
  rev: string;
  /** Stroke rows held under a note or page that the edit deletes. */
  inkSeen: number | null;
}

export function editRecord(
  previous: SyncRecord | undefined,
  { kind, id, parentId, body, deleted }: RecordEdit,
  { now, rev, inkSeen }: EditFacts
): SyncRecord {
  const updatedAt = stampAfter(previous?.updatedAt, now);
  const blank = { id, kind, parentId, generation: 0, deletedAt: null, inkSeen: null, body: null };
  const next: SyncRecord = { ...(previous ?? blank), updatedAt, rev };
  // Fields that a newer release wrote are kept.
  if (body) next.body = JSON.stringify({ ...JSON.parse(next.body ?? '{}'), ...body });
  if (deleted !== undefined && deleted !== (next.deletedAt !== null)) {
    next.deletedAt = deleted ? updatedAt : null;
    next.inkSeen = deleted ? inkSeen : null;
    // Erasing outranks any move, however late, so that a move cannot bring ink back.
    if (kind === 'stroke') next.generation += 1;
  }
  return next;
}

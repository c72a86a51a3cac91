import { idSchema, type SyncRecord } from '@/contract/record';
import { stampAfter } from './edit';

/** Sorts before every other character that a `rev` may hold. */
const LOSES_TIES = '!';

/** Each of the app's versions in a row has one more `~`, which sorts after every other character. */
const AUTOMATIC_PREFIX = /^!~*/;

/**
 * The version that the app writes by itself. It beats `record` by as little as can be, so that
 * whatever a user did to `record` on another tablet still wins.
 */
export function restamp(record: SyncRecord, rev: string): SyncRecord {
  const prefix = AUTOMATIC_PREFIX.exec(record.rev)?.[0];
  const next = `${prefix}~${rev}`;
  // A second millisecond would outrank a user's edit that the first one lost to.
  if (prefix && idSchema.safeParse(next).success) return { ...record, rev: next };
  return { ...record, updatedAt: stampAfter(record.updatedAt, -Infinity), rev: LOSES_TIES + rev };
}

/** Takes back the deletion of a note or page. */
export function revive(record: SyncRecord, rev: string): SyncRecord {
  return { ...restamp(record, rev), deletedAt: null, inkSeen: null };
}

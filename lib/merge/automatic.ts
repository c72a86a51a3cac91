import type { SyncRecord } from '@/contract/record';
import { stampAfter } from './edit';

/** Sorts before every other character that a `rev` may hold. */
const LOSES_TIES = '!';

/**
 * The version that the app writes by itself. It beats `record` by as little as can be, so that
 * whatever a user did to `record` on another tablet still wins.
 */
export function restamp(record: SyncRecord, rev: string): SyncRecord {
  return { ...record, updatedAt: stampAfter(record.updatedAt, -Infinity), rev: LOSES_TIES + rev };
}

/** Takes back the deletion of a note or page. */
export function revive(record: SyncRecord, rev: string): SyncRecord {
  return { ...restamp(record, rev), deletedAt: null, inkSeen: null };
}

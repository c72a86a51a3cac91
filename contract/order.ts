import type { SyncRecord } from './record';

export type Version = Pick<SyncRecord, 'generation' | 'updatedAt' | 'rev'>;

/** Whether `a` wins over `b`, as two versions of one record. */
export function isNewer(a: Version, b: Version): boolean {
  if (a.generation !== b.generation) return a.generation > b.generation;
  return a.updatedAt === b.updatedAt ? a.rev > b.rev : a.updatedAt > b.updatedAt;
}

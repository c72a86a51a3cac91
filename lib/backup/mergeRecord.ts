import { isNewer } from '@/contract/order';
import type { SyncRecord } from '@/contract/record';
import { restamp } from '../merge/automatic';
import { editRecord } from '../merge/edit';
import { InvalidBackup } from './InvalidBackup';

interface Stamps {
  now(): number;
  newId(): string;
}

const differOnlyInRev = (a: SyncRecord, b: SyncRecord) =>
  a.generation === b.generation &&
  a.updatedAt === b.updatedAt &&
  a.deletedAt === b.deletedAt &&
  a.body === b.body;

/** What to store when a backup's live record meets the one held here. Null if nothing changes. */
export function mergeRecord(
  fromFile: SyncRecord,
  held: SyncRecord | undefined,
  { now, newId }: Stamps
): SyncRecord | null {
  if (!held) return fromFile;
  if (held.kind !== fromFile.kind || held.parentId !== fromFile.parentId)
    throw new InvalidBackup({ code: 'idClash' });
  if (isNewer(fromFile, held) && !differOnlyInRev(fromFile, held)) return fromFile;

  if (held.deletedAt === null)
    return held.body === null ? restamp({ ...held, body: fromFile.body }, newId()) : null;
  // Importing is how a deleted note comes back. Erased strokes and deleted pages stay so.
  if (held.kind !== 'note') return null;
  return editRecord(
    { ...held, body: held.body ?? fromFile.body },
    { kind: 'note', id: held.id, parentId: null, deleted: false },
    { now: now(), rev: newId(), inkSeen: null }
  );
}

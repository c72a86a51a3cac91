import MurmurHash3 from 'imurmurhash';
import { type BackupItem, type BackupList, itemSchemas } from '@/contract/backup';
import type { Body } from '@/contract/bodies';
import type { RecordKind, SyncRecord } from '@/contract/record';
import { MAX_BODY_BYTES } from '@/contract/sync';
import { InvalidBackup, type Place } from './InvalidBackup';

export type Item<List extends BackupList> = BackupItem<List> & { place: Place };

const MAX_BYTES_A_CHARACTER = 3;

export function parseItem<List extends BackupList>(
  list: List,
  value: unknown,
  number: number
): Item<List> {
  const place = { list, number };
  const { data, error } = itemSchemas[list].safeParse(value);
  if (data) return Object.assign(data as BackupItem<List>, { place });
  const field = error.issues[0].path.join('.');
  throw new InvalidBackup(
    field ? { code: 'badField', field, ...place } : { code: 'badItem', ...place }
  );
}

const fitsOneRecord = (body: string) =>
  body.length * MAX_BYTES_A_CHARACTER <= MAX_BODY_BYTES ||
  new TextEncoder().encode(body).length <= MAX_BODY_BYTES;

/** A revision that is the same at each import. It sorts before any UUID, so edits win its ties. */
export const revFrom = (facts: string) => `#${facts}`;

interface Envelope {
  id: string;
  parentId: string | null;
  generation?: number;
  updatedAt: string;
  rev?: string | null;
  place: Place;
}

export function recordOf<Kind extends RecordKind>(
  kind: Kind,
  { id, parentId, generation = 0, updatedAt, rev, place }: Envelope,
  fields: Body<Kind>
): SyncRecord {
  const body = JSON.stringify(fields);
  if (!fitsOneRecord(body)) throw new InvalidBackup({ code: 'recordTooLarge', ...place });
  rev ??= revFrom(MurmurHash3(updatedAt).hash(body).result().toString(36));
  return { id, kind, parentId, generation, updatedAt, rev, deletedAt: null, inkSeen: null, body };
}

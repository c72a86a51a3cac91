import type { Version } from '@/contract/order';

export type RecordVersion = Version & { id: string };

/** A condition whose one parameter is `idsOf(records)`. */
export const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

export const idsOf = (records: readonly { id: string }[]) =>
  JSON.stringify(records.map(({ id }) => id));

/** A condition whose one parameter is `versionsOf(records)`. A record edited since fails it. */
export const AMONG_VERSIONS = `(id, generation, updatedAt, rev) IN
  (SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))`;

export const versionsOf = (records: readonly RecordVersion[]) =>
  JSON.stringify(
    records.map(({ id, generation, updatedAt, rev }) => [id, generation, updatedAt, rev])
  );

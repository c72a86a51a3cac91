import type { SyncRecord } from '@/contract/record';
import { textArray } from '../database/text-array';

export type Columns = ReturnType<typeof toColumns>;

type TextField = Exclude<keyof SyncRecord, 'generation' | 'inkSeen'>;

const textColumns = (records: SyncRecord[], fields: TextField[]) =>
  fields.map((field) => textArray(records.map((record) => record[field])));

/** The fields that no edit changes, as one array parameter each. */
export const fixedColumns = (records: SyncRecord[]) =>
  textColumns(records, ['id', 'kind', 'parentId']);

/** Every field, as one array parameter each. */
export const toColumns = (records: SyncRecord[]) => [
  ...fixedColumns(records),
  ...textColumns(records, ['updatedAt', 'rev', 'deletedAt', 'body']),
  records.map(({ generation }) => generation),
  records.map(({ inkSeen }) => inkSeen),
];

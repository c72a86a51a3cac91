import type { SyncRecord } from '@/contract/record';
import { textArray } from '../database/text-array';

export type Columns = ReturnType<typeof toColumns>;

/** Records as one array parameter for each field. */
export function toColumns(records: SyncRecord[]) {
  const column = <Field extends keyof SyncRecord>(field: Field) =>
    records.map((record) => record[field]);
  return {
    fixed: (['id', 'kind', 'parentId'] as const).map(column).map(textArray),
    changing: [
      ...(['updatedAt', 'rev', 'deletedAt', 'body'] as const).map(column).map(textArray),
      column('generation'),
      column('inkSeen'),
    ],
  };
}

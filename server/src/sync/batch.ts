import { PayloadTooLargeException } from '@nestjs/common';
import { z } from 'zod';
import { isNewer } from '@/contract/order';
import { recordSchema, type SyncRecord } from '@/contract/record';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_RECORDS,
  MAX_BODY_BYTES,
  type Rejection,
} from '@/contract/sync';
import { describeFault } from '../http/zod.pipe';

/** PostgreSQL refuses NUL in text, and UTF-8 would alter a lone surrogate. */
const storableBody = z
  .string()
  .refine((body) => Buffer.byteLength(body) <= MAX_BODY_BYTES, `Over ${MAX_BODY_BYTES} bytes`)
  .refine((body) => !body.includes('\0'), 'Holds a NUL character')
  .refine((body) => body.isWellFormed(), 'Holds a lone surrogate');

const storableSchema = z.compile(recordSchema.extend({ body: storableBody.nullable() }), {
  strict: true,
});

const namedSchema = z.object({ id: z.string() }).catch({ id: '' });

/** Of the records that share an id, keeps the one that wins. */
function withoutRepeats(records: SyncRecord[]) {
  const winners = new Map<string, SyncRecord>();
  for (const record of records) {
    const rival = winners.get(record.id);
    if (!rival || isNewer(record, rival)) winners.set(record.id, record);
  }
  return [...winners.values()];
}

/** Parts a push into what can be stored and what cannot. Throws a 413 if it is too large. */
export function screenBatch(batch: unknown[]) {
  if (batch.length > MAX_BATCH_RECORDS) {
    throw new PayloadTooLargeException(`A push may hold up to ${MAX_BATCH_RECORDS} records.`);
  }
  const valid: SyncRecord[] = [];
  const invalid: Rejection[] = [];
  for (const record of batch) {
    const { data, error } = storableSchema.safeParse(record);
    if (error) invalid.push({ id: namedSchema.parse(record).id, reason: describeFault(error) });
    else valid.push(data);
  }
  const bytes = valid.reduce((sum, { body }) => sum + Buffer.byteLength(body ?? ''), 0);
  if (bytes > MAX_BATCH_BYTES) {
    throw new PayloadTooLargeException(`A push may hold up to ${MAX_BATCH_BYTES} bytes of bodies.`);
  }
  return { valid, invalid, winners: withoutRepeats(valid) };
}

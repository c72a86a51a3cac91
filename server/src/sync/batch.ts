import { PayloadTooLargeException } from '@nestjs/common';
import { z } from 'zod';
import { recordSchema, type SyncRecord } from '@/contract/record';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_RECORDS,
  MAX_BODY_BYTES,
  type Rejection,
} from '@/contract/sync';
import { describeFault } from '../http/zod.pipe';

/** PostgreSQL refuses NUL in text, and UTF-8 would alter a lone surrogate. */
const storableSchema = recordSchema.extend({
  body: z
    .string()
    .refine((body) => Buffer.byteLength(body) <= MAX_BODY_BYTES, `Over ${MAX_BODY_BYTES} bytes`)
    .refine((body) => !body.includes('\0'), 'Holds a NUL character')
    .refine((body) => body.isWellFormed(), 'Holds a lone surrogate')
    .nullable(),
});

const namedSchema = z.object({ id: z.string() }).catch({ id: '' });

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
  return { valid, invalid };
}

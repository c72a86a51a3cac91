import { z } from 'zod';

export const RECORD_KINDS = ['note', 'page', 'stroke', 'tag', 'reference'] as const;

/** Printable ASCII, so that JavaScript, SQLite and PostgreSQL's "C" collation order ids alike. */
export const idSchema = z.string().regex(/^[!-~]{1,128}$/);

const CANONICAL_STAMP = /^\d{4}-.{15}\d{3}Z$/;

/** Any ISO time, rewritten as UTC with milliseconds so that stamps compare as strings. */
export const stampSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => (CANONICAL_STAMP.test(time) ? time : new Date(time).toISOString()))
  .refine((stamp) => CANONICAL_STAMP.test(stamp));

const count = z.int32().min(0);

/** The envelope in which every record is stored and sent. */
export const recordSchema = z.object({
  id: idSchema,
  kind: z.enum(RECORD_KINDS),
  /** A stroke's or reference's page, or a page's note. It never changes. */
  parentId: idSchema.nullable(),
  /** How often a stroke was erased or brought back; 0 for other kinds. */
  generation: count,
  updatedAt: stampSchema,
  /** Random per edit; settles ties. */
  rev: idSchema,
  deletedAt: stampSchema.nullable(),
  /** On a deleted note or page, the number of stroke rows that the deleting tablet held under it. */
  inkSeen: count.nullable(),
  /** JSON that only tablets read; null once purged. */
  body: z.string().nullable(),
});

export type RecordKind = (typeof RECORD_KINDS)[number];
export type SyncRecord = z.infer<typeof recordSchema>;

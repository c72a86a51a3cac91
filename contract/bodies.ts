import { z } from 'zod';
import { candidateSchema, passageSchema } from './passage';
import { idSchema, type RecordKind, stampSchema } from './record';

export const MAX_TITLE_LENGTH = 100;
export const MAX_TAG_LENGTH = 30;
export const RULINGS = ['narrow', 'medium', 'wide', 'none'] as const;
export const SHAPE_KINDS = ['rect', 'oval', 'triangle'] as const;

/** Counts code points, so that every script gets the same room. */
const textUpTo = (limit: number) =>
  z.string().refine((text) => text.length > 0 && [...text].length <= limit, {
    error: `Expected 1 to ${limit} characters`,
  });

export const colorSchema = z.string().regex(/^#([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/i);

const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

/** What each kind of record holds in its `body`. */
export const bodySchemas = {
  note: z.object({
    title: textUpTo(MAX_TITLE_LENGTH),
    tagIds: z.array(idSchema),
    ruling: z.enum(RULINGS),
    createdAt: stampSchema,
  }),
  page: z.object({
    /** Pages sort by (position, id). */
    position: z.number(),
  }),
  stroke: z.object({
    tool: z.enum(['pen', 'highlighter', 'shape']),
    shapeKind: z.enum(SHAPE_KINDS).nullable(),
    color: colorSchema,
    width: z.number().positive().max(200),
    opacity: z.number().min(0).max(1),
    createdAt: stampSchema,
    packedPoints: z.string(),
  }),
  tag: z.object({ name: textUpTo(MAX_TAG_LENGTH), color: colorSchema }),
  /** A verdict on some ink: a correction, a dismissal or an AI result. It is never edited. */
  reference: passageSchema.extend({
    strokeIds: z.array(idSchema),
    bbox: boxSchema,
    rawText: z.string(),
    confidence: z.number().min(0).max(1),
    status: z.enum(['confirmed', 'corrected', 'dismissed']),
    source: z.enum(['ai', 'user']),
    candidates: z.array(candidateSchema),
    createdAt: stampSchema,
  }),
};

export type Body<Kind extends RecordKind> = z.infer<(typeof bodySchemas)[Kind]>;
export type Box = z.infer<typeof boxSchema>;
export type Ruling = (typeof RULINGS)[number];
export type ShapeKind = (typeof SHAPE_KINDS)[number];

/** Returns null for a body that is purged or that this release cannot read. */
export function parseBody<Kind extends RecordKind>(kind: Kind, body: string | null) {
  if (body === null) return null;
  try {
    return bodySchemas[kind].parse(JSON.parse(body)) as Body<Kind>;
  } catch {
    return null;
  }
}

import { z } from 'zod';
import { bodySchemas } from './bodies';
import { idSchema, recordSchema, stampSchema } from './record';

export const FORMAT_VERSION = 1;

/** A backup's arrays, in the order in which they are written. */
export const BACKUP_LISTS = ['tags', 'notes', 'pages', 'references', 'strokes'] as const;

/** The most characters that one item of an array may take, white space included. */
export const MAX_ITEM_LENGTH = 8_000_000;

/** How deep arrays and objects may nest, counting the document itself. */
export const MAX_NESTING = 32;

const { tag, note, page, reference, stroke } = bodySchemas;

/** Other writers may know nothing of revisions, so only the id is required. */
const envelope = {
  id: idSchema,
  updatedAt: stampSchema.nullish(),
  rev: idSchema.nullish(),
  deletedAt: z.null().optional(),
};

const sampleSchema = z.object({
  x: z.number(),
  y: z.number(),
  pressure: z.number().nullish(),
  t: z.number().nullish(),
});

/** The live items of each array. */
export const itemSchemas = {
  // A tag's id is only a label within the file, since tags are matched by name.
  tags: tag.extend({ ...envelope, id: z.string() }),
  notes: note.extend({
    ...envelope,
    tagIds: z.array(z.string()),
    pageOrder: z.array(idSchema),
  }),
  pages: page.partial().extend({ ...envelope, noteId: idSchema }),
  references: reference.partial({ createdAt: true }).extend({
    ...envelope,
    pageId: idSchema,
    source: z.enum(['device', 'ai', 'user']),
  }),
  strokes: stroke.partial({ shapeKind: true, createdAt: true, packedPoints: true }).extend({
    ...envelope,
    pageId: idSchema,
    generation: recordSchema.shape.generation.optional(),
    points: z.array(sampleSchema).optional(),
  }),
};

export type BackupList = (typeof BACKUP_LISTS)[number];
export type BackupItem<List extends BackupList> = z.infer<(typeof itemSchemas)[List]>;

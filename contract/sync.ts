import { z } from 'zod';
import { recordSchema } from './record';

/** Limits on one push or one pulled page. Bodies are measured in UTF-8 bytes. */
export const MAX_BATCH_RECORDS = 500;
export const MAX_BATCH_BYTES = 1024 * 1024;
export const MAX_BODY_BYTES = 256 * 1024;

/** A tablet stores this many in about the time that a page of records takes. */
export const MAX_ECHOES = 1000;

/** How long a deleted record keeps its body. */
export const PURGE_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

const markSchema = z.string().max(512);

/** A tablet's random name for the pushes that it makes between two pulls. */
const roundIdSchema = z.guid();

/** Records stay unchecked here, so that one bad record is rejected alone. */
export const pushRequestSchema = z.object({
  mark: markSchema.nullish(),
  roundId: roundIdSchema.optional(),
  records: z.array(z.unknown()),
});

export const pushReplySchema = z.object({
  rejected: z.array(z.object({ id: z.string(), reason: z.string() })),
});

/** An empty value counts as absent. */
export const pullQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).or(z.literal('')).optional(),
  mark: markSchema.optional(),
  roundId: roundIdSchema.optional(),
});

export const pullReplySchema = z.object({
  records: z.array(recordSchema),
  /** In place of `records`, the ids of ones that are just as the query's round sent them. */
  echoes: z.array(z.string()).optional(),
  /** The last receipt time in this page, in microseconds. `Date` would round it. */
  since: z.string(),
  more: z.boolean(),
  mark: markSchema,
  /** The server did not know the mark, so this page starts from the beginning. */
  reset: z.boolean(),
});

/** The body of a 409: the mark is another account's, or from before this one was erased. */
export const conflictReplySchema = z.object({ reason: z.enum(['other-account', 'erased']) });

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type Rejection = PushReply['rejected'][number];
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type ConflictReason = z.infer<typeof conflictReplySchema>['reason'];

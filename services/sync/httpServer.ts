import { type ZodType, z } from 'zod';
import { type RecordKind, recordSchema } from '@/contract/record';
import {
  conflictReplySchema,
  MAX_BATCH_BYTES,
  MAX_BATCH_RECORDS,
  pullReplySchema,
  pushReplySchema,
} from '@/contract/sync';
import { retryAfterMs } from '@/lib/sync/backoff';
import { SyncFailure } from '@/lib/sync/failure';
import type { ReachServer } from './SyncServer';

/** Enough for a full page or push at about 100 kbit/s. */
const TIME_LIMIT_MS = 90_000;

/** A push may share the line with another, so a full one gets twice as long. */
const timeLimitFor = (body = '') => TIME_LIMIT_MS * (1 + body.length / MAX_BATCH_BYTES);

const STATUS = { done: 204, unauthorized: 401, conflict: 409, tooLarge: 413 };

/** Kinds from a newer release are stored unread, so that they are there after an update. */
const pageSchema = pullReplySchema.extend({
  records: z.array(
    recordSchema.extend({ kind: z.custom<RecordKind>((kind) => typeof kind === 'string') })
  ),
});

interface Reply {
  response: Response;
  text: string;
}

async function exchange(
  url: string,
  request: RequestInit & { body?: string },
  stop: AbortSignal
): Promise<Reply> {
  const limit = new AbortController();
  const abandon = () => limit.abort();
  const timer = setTimeout(abandon, timeLimitFor(request.body));
  stop.addEventListener('abort', abandon);
  if (stop.aborted) abandon();
  try {
    const response = await fetch(url, { ...request, credentials: 'omit', signal: limit.signal });
    return { response, text: await response.text() };
  } catch {
    throw new SyncFailure('unreachable');
  } finally {
    clearTimeout(timer);
    stop.removeEventListener('abort', abandon);
  }
}

function parse<Value>(schema: ZodType<Value>, text: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new SyncFailure('server');
  }
}

function failureOf({ response: { status, headers }, text }: Reply) {
  if (status === STATUS.unauthorized) return new SyncFailure('refused');
  if (status === STATUS.conflict) return new SyncFailure(parse(conflictReplySchema, text).reason);
  return new SyncFailure('server', retryAfterMs(headers.get('Retry-After'), Date.now()));
}

function read<Value>(schema: ZodType<Value>, reply: Reply): Value {
  if (!reply.response.ok) throw failureOf(reply);
  return parse(schema, reply.text);
}

export const httpServer =
  (address: string): ReachServer =>
  (idToken, signal) => {
    function send(method: string, path: string, body?: string) {
      const headers = {
        Authorization: `Bearer ${idToken}`,
        ...(body && { 'Content-Type': 'application/json' }),
      };
      return exchange(address.replace(/\/*$/, '/sync/') + path, { method, headers, body }, signal);
    }

    return {
      batchLimit: MAX_BATCH_RECORDS,

      async pull(query) {
        return read(pageSchema, await send('GET', `pull?${new URLSearchParams(query)}`));
      },

      async push(request) {
        const reply = await send('POST', 'push', JSON.stringify(request));
        // Sending it again would never help, and would keep every later edit waiting.
        if (reply.response.status === STATUS.tooLarge)
          return { rejected: request.records.map(({ id }) => ({ id, reason: reply.text })) };
        return read(pushReplySchema, reply);
      },

      async eraseAccount() {
        const reply = await send('DELETE', 'account');
        if (reply.response.status !== STATUS.done) throw failureOf(reply);
      },
    };
  };

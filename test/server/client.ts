import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '@/contract/record';
import type { PullQuery, PullReply, PushReply } from '@/contract/sync';

export const stamp = (second: number) => new Date(Date.UTC(2027, 0, 1, 0, 0, second)).toISOString();

export const record = (fields: Partial<SyncRecord> = {}): SyncRecord => ({
  id: randomUUID(),
  kind: 'stroke',
  parentId: 'page',
  generation: 0,
  updatedAt: stamp(0),
  rev: randomUUID(),
  deletedAt: null,
  inkSeen: null,
  body: 'ink',
  ...fields,
});

export const records = (length: number, fields: Partial<SyncRecord> = {}) =>
  Array.from({ length }, () => record(fields));

export const sortedIds = (list: { id: string }[]) => list.map(({ id }) => id).sort();

/** Speaks the wire format and nothing more. A refusal rejects with `{status, headers, reply}`. */
export function clientOf(url: string, token: string) {
  async function send(method: string, path: string, body?: RequestInit['body']) {
    const response = await fetch(url + path, {
      method,
      body,
      duplex: 'half',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    });
    const { ok, status, headers } = response;
    const reply = status === 204 ? null : await response.json();
    if (ok) return reply;
    const refusal = new Error(`${status} ${reply.message}`);
    throw Object.assign(refusal, { status, headers: Object.fromEntries(headers), reply });
  }

  const pull = ({ since = '', mark = '' }: PullQuery = {}): Promise<PullReply> =>
    send('GET', `/sync/pull?${new URLSearchParams({ since, mark })}`);

  return {
    send,
    pull,
    /** Every page up to the end, as one reply. */
    async pullAll(from?: PullQuery) {
      const pages = [await pull(from)];
      while (pages.at(-1).more) pages.push(await pull(pages.at(-1)));
      return { ...pages.at(-1), records: pages.flatMap((page) => page.records), pages };
    },
    push: (batch: unknown[], mark?: string): Promise<PushReply> =>
      send('POST', '/sync/push', JSON.stringify({ mark, records: batch })),
    erase: () => send('DELETE', '/sync/account'),
  };
}

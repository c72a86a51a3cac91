import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_BODY_BYTES } from '@/contract/sync';
import { record, records } from './client';
import { serverForFile } from './serverForFile';

const REQUESTS_PER_MINUTE = 5;
const { server, signIn } = serverForFile({ REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) });

/** The status of a push that announces a body and never sends it. */
async function statusBeforeBody(token: string, length: number) {
  const push = request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Length': length },
  });
  push.flushHeaders();
  const [response] = await once(push, 'response');
  push.destroy();
  return response.statusCode;
}

const fullBatch = (character: string) => records(4, { body: character.repeat(MAX_BODY_BYTES) });

test('the health check needs no token', async () => {
  const response = await fetch(`${server.url}/health`);
  expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
});

test('a bad token or an oversize request is refused before its body is read', async () => {
  expect(await statusBeforeBody('bad', 100)).toBe(401);
  expect(await statusBeforeBody(await server.token(), 5_000_000)).toBe(413);
});

test('an oversize request of unstated length is refused too', async () => {
  const body = new Blob([' '.repeat(5_000_000)]).stream();
  await expect((await signIn()).send('POST', '/sync/push', body)).rejects.toThrow(/^413.*4194304/);
});

test('a full batch fits, even if every character needs escaping', async () => {
  expect(await (await signIn()).push(fullBatch('"'))).toEqual({ rejected: [] });
});

test.each([
  ['500 records', records(501)],
  ['1048576 bytes', [...fullBatch('a'), record()]],
])('a push past %s is refused whole', async (limit, batch) => {
  const tablet = await signIn();
  await expect(tablet.push(batch)).rejects.toThrow(`413 A push may hold up to ${limit}`);
  expect((await tablet.pull()).records).toEqual([]);
});

test.each([
  ['is empty', undefined],
  ['is cut off', '{"records":[{"id":'],
  ['has no list of records', '{"records":{}}'],
  ['is not UTF-8', Buffer.from(JSON.stringify({ records: [record({ body: 'é' })] }), 'latin1')],
])('a push that %s gets 400', async (_name, body) => {
  await expect((await signIn()).send('POST', '/sync/push', body)).rejects.toThrow(/^400/);
});

test('an account past its rate is told when to return, and others carry on', async () => {
  const tablet = await signIn();
  for (let i = 0; i < REQUESTS_PER_MINUTE; i++) await tablet.pull();
  await expect(tablet.push([])).rejects.toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^[1-9]\d?$/) },
  });
  expect(await (await signIn()).push([])).toEqual({ rejected: [] });
});

test('a browser on another origin may send a token and read a refusal', async () => {
  const preflight = await fetch(`${server.url}/sync/account`, {
    method: 'OPTIONS',
    headers: {
      Origin: 'https://app.test',
      'Access-Control-Request-Method': 'DELETE',
      'Access-Control-Request-Headers': 'authorization',
    },
  });
  expect(preflight.status).toBe(204);
  expect(preflight.headers.has('access-control-allow-credentials')).toBe(false);
  expect(Object.fromEntries(preflight.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
    'access-control-allow-methods': expect.stringContaining('DELETE'),
  });

  const refusal = await fetch(`${server.url}/sync/pull`);
  expect(Object.fromEntries(refusal.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Retry-After',
  });
});

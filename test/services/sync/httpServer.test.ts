import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { httpServer } from '@/services/sync/httpServer';
import { record } from '../../server/client';
import { listen } from '../../support/listen';

const EMPTY_PAGE = { records: [], since: 'then', mark: 'mark', more: false, reset: false };

let stub: Server;
afterEach(() => {
  jest.useRealTimers();
  stub.closeAllConnections();
  stub.close();
});

/** With no status, the stub never answers. */
async function clientOfStub(status?: number, body = '', headers = {}) {
  stub = createServer(
    (_request, response) => status && response.writeHead(status, headers).end(body)
  );
  const stop = new AbortController();
  const address = `http://127.0.0.1:${await listen(stub)}/notes/`;
  return { ...httpServer(address)('token', stop.signal), stop, arrival: once(stub, 'request') };
}

test('a pull carries the token, and `since` to the microsecond', async () => {
  const { pull, arrival } = await clientOfStub(200, JSON.stringify(EMPTY_PAGE));
  await pull({ since: '2027-01-01T00:00:00.000123+00:00', mark: 'a&b' });
  const [{ url, headers }] = await arrival;
  expect(url).toBe('/notes/sync/pull?since=2027-01-01T00%3A00%3A00.000123%2B00%3A00&mark=a%26b');
  expect(headers.authorization).toBe('Bearer token');
});

test('a kind of record from a newer release does not stop a pull', async () => {
  const page = { ...EMPTY_PAGE, records: [record({ kind: 'photo' })] };
  const { pull } = await clientOfStub(200, JSON.stringify(page));
  expect(await pull({})).toEqual(page);
});

test.each([
  [429, { 'Retry-After': '7' }, 7000],
  [500, {}, 0],
  [409, {}, 0],
  [200, {}, 0],
])('a web page with status %i is a server failure', async (status, headers, retryAfterMs) => {
  const { pull, eraseAccount } = await clientOfStub(status, '<html>', headers);
  await expect(pull({})).rejects.toMatchObject({ reason: 'server', retryAfterMs });
  await expect(eraseAccount()).rejects.toMatchObject({ reason: 'server' });
});

test('a push that is too large counts as rejected', async () => {
  const { push } = await clientOfStub(413, 'Too large');
  const reply = await push({ mark: 'mark', records: [record({ id: 'huge' })] });
  expect(reply).toEqual({ rejected: [{ id: 'huge', reason: 'Too large' }] });
});

test.each([
  ['times out', () => jest.advanceTimersByTime(90_000)],
  ['can be abandoned', (stop) => stop.abort()],
])('a request that gets no answer %s', async (_what, end) => {
  const { pull, stop, arrival } = await clientOfStub();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const pulling = pull({});
  await arrival;
  end(stop);
  await expect(pulling).rejects.toMatchObject({ reason: 'unreachable' });
});

import { Client } from 'pg';
import { siblingDatabase } from '@/dev/database';
import { type Deployment, prepareDeployment } from '../support/deployment';
import { spawnServer } from '../support/serverProcess';
import { until } from '../support/until';
import { clientOf, record, records } from './client';
import { startDatabaseProxy } from './databaseProxy';
import { stopAfterEach } from './stopAfterEach';

const running = stopAfterEach();
let deployment: Deployment;
let token: string;

beforeEach(async () => {
  deployment = await running(prepareDeployment());
  token = await deployment.identity.token('studier');
});

const OTHER_CONNECTIONS = `pg_stat_activity WHERE datname = current_database()
  AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;
const [acknowledged, interrupted] = [records(3), records(500)];

async function start(settings = {}) {
  const server = await running(spawnServer({ ...deployment.environment, ...settings }));
  return { server, tablet: clientOf(server.url, token) };
}

/** Lets one push through, and holds a second once it has written its rows but not committed. */
async function pauseMidPush(tablet: ReturnType<typeof clientOf>) {
  await tablet.push(acknowledged);
  const position = await tablet.pull();

  const blocker = new Client(deployment.database.url).on('error', () => {});
  await blocker.connect();
  await blocker.query('BEGIN; LOCK marks IN SHARE MODE');
  const outcome = tablet.push(interrupted, position.mark).catch((error) => error);
  const waiting = `SELECT FROM ${OTHER_CONNECTIONS} AND wait_event_type = 'Lock'`;
  await until(async () => (await deployment.database.query(waiting)).length > 0);
  return { position, outcome, resume: () => blocker.end() };
}

async function expectRetryToLoseNothing(tablet: ReturnType<typeof clientOf>, position) {
  expect((await tablet.pullAll()).records).toEqual(acknowledged);
  await tablet.push(interrupted, position.mark);
  expect((await tablet.pullAll(position)).records).toEqual(interrupted);
}

test('killing the server mid-push loses nothing', async () => {
  const { server, tablet } = await start();
  const { position, outcome, resume } = await pauseMidPush(tablet);
  await server.stop('SIGKILL');
  expect(await outcome).toMatchObject({ message: 'fetch failed' });
  await resume();
  await expectRetryToLoseNothing((await start()).tablet, position);
});

test('losing PostgreSQL mid-push gives 503 until it is back, and loses nothing', async () => {
  const proxy = await running(startDatabaseProxy(deployment.database.url));
  const { tablet } = await start({ DATABASE_URL: proxy.url });
  const { position, outcome, resume } = await pauseMidPush(tablet);
  proxy.cut();
  expect(await outcome).toMatchObject({ status: 503 });
  await expect(tablet.pull()).rejects.toThrow('503');
  await expect(tablet.send('GET', '/health')).rejects.toThrow('503');
  await resume();
  proxy.mend();
  await expectRetryToLoseNothing(tablet, position);
});

test('PostgreSQL ending busy and idle connections mid-push loses nothing', async () => {
  const { server, tablet } = await start();
  const { position, outcome, resume } = await pauseMidPush(tablet);
  await tablet.pull();
  await deployment.database.query(
    `SELECT pg_terminate_backend(pid, timeout => 30000)
     FROM ${OTHER_CONNECTIONS} AND state IN ('active', 'idle')`
  );
  expect(await outcome).toMatchObject({ status: 503 });
  await until(() => server.output().includes('Lost a connection'));
  await resume();
  await expectRetryToLoseNothing(tablet, position);
});

test('on SIGTERM it takes no new request, finishes the push in hand and exits', async () => {
  const { server, tablet } = await start();
  const { outcome, resume } = await pauseMidPush(tablet);
  const exitCode = server.stop('SIGTERM');
  await until(async () => !(await tablet.send('GET', '/health').catch(() => null)));
  await resume();

  expect(await outcome).toEqual({ rejected: [] });
  expect(await exitCode).toBe(0);
  expect(await deployment.database.query('SELECT FROM records')).toHaveLength(503);
});

test('no failure puts a token or content in the log', async () => {
  const { server, tablet } = await start();
  const body = 'a private thought';
  await expect(tablet.send('POST', '/sync/push', body)).rejects.toThrow('400');
  await expect(clientOf(server.url, `${token}x`).pull()).rejects.toThrow('401');
  // PostgreSQL quotes the body in the first fault's detail, and in the second's message.
  for (const [name, check] of Object.entries({ b: "body = ''", a: 'body::int > 0' })) {
    await deployment.database.query(`ALTER TABLE records ADD CONSTRAINT ${name} CHECK (${check})`);
    await expect(tablet.push([record({ body })])).rejects.toThrow('503');
  }
  await server.stop();

  expect(server.output()).toMatch(/PostgreSQL: 23514.*PostgreSQL: 22P02/s);
  expect(server.output()).not.toContain('private');
  expect(server.output()).not.toContain(token);
});

test('it refuses to start without an identity provider', async () => {
  await expect(start({ OIDC_PROVIDERS: '[]' })).rejects.toThrow(/Exited with 1.*OIDC_PROVIDERS/s);
});

test('it refuses to start without its database', async () => {
  const DATABASE_URL = siblingDatabase(deployment.database.url, 'jot_and_tittle_absent');
  await expect(start({ DATABASE_URL })).rejects.toThrow(/Exited with 1.*does not exist/s);
});

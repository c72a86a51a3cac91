import { SyncFailure } from '@/lib/sync/failure';
import { EDIT_DELAY_MS, POLL_MS } from '@/stores/sync/loop';
import { records } from '../../server/client';
import { saveNote } from '../../support/notes';
import { launch, pass } from './launch';

afterEach(() => jest.useRealTimers());

async function signedIn() {
  const app = await launch();
  await app.signIn();
  app.server.requests.length = 0;
  const statuses = [];
  app.sync.subscribe(({ status }) => statuses.push(status));
  const countRows = () => app.core.sqlite.prepare('SELECT count(*) FROM records').pluck().get();
  return { ...app, statuses, countRows };
}

test('an edit is pushed within a second, however steadily more follow', async () => {
  const { core, server, statuses } = await signedIn();
  for (let note = 0; note < 4; note++) {
    await saveNote(core);
    await pass(EDIT_DELAY_MS / 4);
  }
  expect(server.recordsOf('main')).toHaveLength(8);
  expect(statuses).toEqual(['syncing', 'synced']);
});

test("another tablet's ink arrives within seconds, and the icon keeps still", async () => {
  const { server, statuses, countRows } = await signedIn();
  server.push('main', { records: records(3) });
  await pass(POLL_MS);
  expect(countRows()).toBe(3);
  expect(statuses).toEqual([]);
});

test('nothing is stored while the pen is down', async () => {
  const { server, pen, countRows } = await signedIn();
  server.push('main', { records: records(3) });
  pen.getState().down();
  await pass(3 * POLL_MS);
  expect(countRows()).toBe(0);
  pen.getState().lift();
  await pass();
  expect(countRows()).toBe(3);
});

test('leaving the app sends what is waiting at once, then nothing until it returns', async () => {
  const { core, server, setInFront } = await signedIn();
  await saveNote(core);
  await setInFront(false);
  expect(server.recordsOf('main')).toHaveLength(2);
  server.requests.length = 0;
  await pass(10 * POLL_MS);
  expect(server.requests).toEqual([]);
  await setInFront(true);
  expect(server.requests).toHaveLength(1);
});

test('a slow server shows as syncing, and writing goes on', async () => {
  const { core, server, state } = await signedIn();
  server.faults.delayMs = 20_000;
  await pass(POLL_MS + 2000);
  expect(state().status).toBe('syncing');
  await saveNote(core);
  server.faults.delayMs = 0;
  await pass(20_000);
  expect(state().status).toBe('synced');
  expect(server.recordsOf('main')).toHaveLength(2);
});

test('offline edits wait, with ever fewer tries, and go as soon as the network is back', async () => {
  const { core, server, statuses, changeNetwork } = await signedIn();
  server.faults.failure = new SyncFailure('unreachable');
  await changeNetwork();
  for (let second = 0; second < 120; second += 2) {
    await saveNote(core);
    await pass(2000);
  }
  expect(server.requests.length).toBeGreaterThan(4);
  expect(server.requests.length).toBeLessThan(10);
  server.faults.failure = null;
  await changeNetwork();
  expect(server.recordsOf('main')).toHaveLength(120);
  expect(statuses).toEqual(['unreachable', 'synced']);
});

test('Retry-After holds back everything but the Retry button', async () => {
  const { core, server, state, changeNetwork } = await signedIn();
  server.faults.failure = new SyncFailure('server', 30_000);
  await pass(POLL_MS);
  await saveNote(core);
  await changeNetwork();
  await pass(29_000);
  expect([state().status, server.requests.length]).toEqual(['server', 1]);
  await pass(1000);
  expect(server.requests).toHaveLength(2);

  server.faults.failure = null;
  state().syncNow();
  await pass();
  expect(state().status).toBe('synced');
});

test('a full disk shows as an error, and the same records are pulled once it clears', async () => {
  const { core, server, statuses, countRows } = await signedIn();
  server.push('main', { records: records(3) });
  core.disk.full = true;
  await pass(POLL_MS);
  core.disk.full = false;
  await pass(POLL_MS);
  expect(statuses).toEqual(['storage', 'synced']);
  expect(countRows()).toBe(3);
});

test('rejected records show as an error until the next launch sends them', async () => {
  const app = await signedIn();
  app.server.faults.rejects = () => true;
  await saveNote(app.core);
  await pass(POLL_MS);
  app.server.faults.rejects = () => false;
  await pass(POLL_MS);
  expect(app.state().status).toBe('rejected');
  expect((await launch(app)).state().status).toBe('synced');
  expect(app.server.recordsOf('main')).toHaveLength(2);
});

test('a big first pull counts its strokes', async () => {
  const { server, sync, signIn, state } = await launch();
  server.push('main', { records: records(1700) });
  const counts = [];
  sync.subscribe(({ progress }) => progress && counts.push(progress));
  await signIn();
  expect(counts).toEqual([1000, 1500, 1700].map((strokes) => ({ direction: 'down', strokes })));
  expect(state()).toMatchObject({ status: 'synced', progress: undefined });
});

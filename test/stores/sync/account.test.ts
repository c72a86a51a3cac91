import { SyncFailure } from '@/lib/sync/failure';
import { POLL_MS } from '@/stores/sync/loop';
import { saveNote, scribbles } from '../../support/notes';
import { DAY } from '../../sync/samples';
import { launch, pass } from './launch';

afterEach(() => jest.useRealTimers());

async function withSyncedNote(renewal = undefined) {
  const app = await launch();
  const { noteId } = await saveNote(app.core);
  await app.signIn('main', renewal);
  return { ...app, noteId };
}

test('no request is made before a sign-in, or after one that is cancelled or fails', async () => {
  const { core, server, provider, state, toast, changeNetwork } = await launch();
  await saveNote(core);
  provider.signIn.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('No network'));
  await state().signIn('Google');
  expect(toast()).toBeUndefined();
  await state().signIn('Google');
  expect(toast()).toMatch('did not work');
  state().syncNow();
  await changeNetwork();
  await pass(10 * POLL_MS);
  expect(state()).toMatchObject({ status: 'off', signingInWith: null });
  expect(server.requests).toEqual([]);
});

test('a new sign-in that the server refuses is explained', async () => {
  const { server, signIn, state, toast } = await launch();
  server.faults.refuses = () => true;
  await signIn();
  expect([state().status, toast()]).toEqual(['off', expect.stringMatching('did not accept')]);
});

test('a sign-in outlasts a restart, and a sign-out does too', async () => {
  const second = await launch(await withSyncedNote());
  expect(second.state()).toMatchObject({ status: 'synced', provider: 'Google' });
  await second.state().signOut();
  second.server.requests.length = 0;
  await saveNote(second.core);
  await pass(10 * POLL_MS);
  expect((await launch(second)).state()).toMatchObject({ status: 'off', provider: null });
  expect(second.server.requests).toEqual([]);
});

test('a tablet that signs out in the middle of a pull goes on to purge by itself', async () => {
  const { core, server, noteId, state, setInFront } = await withSyncedNote();
  await core.records.edit([{ kind: 'note', id: noteId, parentId: null, deleted: true }]);
  server.faults.delayMs = 10_000;
  await pass(POLL_MS);
  await state().signOut();
  await pass(31 * DAY);
  await setInFront(true);
  expect(await core.database.all('SELECT id FROM records WHERE body NOT NULL')).toEqual([]);
});

describe('a token', () => {
  const renewalIn = (ms) => ({ refreshToken: 'refresh', dueAt: Date.now() + ms });
  const inkPushedWith = ({ requests }, token) =>
    requests.filter((it) => it.token === token && it.request.records?.[0].kind === 'stroke');

  test.each([
    ['when it falls due', 1000, () => false],
    ['when it is refused', DAY, (token) => token === 'main'],
  ])('is renewed once %s, and the new one is kept', async (_when, dueIn, refuses) => {
    const app = await withSyncedNote(renewalIn(dueIn + 60_000));
    app.provider.renew.mockResolvedValue({ idToken: 'main renewed', renewal: renewalIn(DAY) });
    app.server.faults.refuses = refuses;
    await pass(120_000);
    expect(app.provider.renew.mock.calls).toEqual([['refresh']]);
    expect((await launch(app)).state().status).toBe('synced');
    expect(app.server.requests.at(-1).token).toBe('main renewed');
  });

  test('is renewed once when two pushes are refused together', async () => {
    const { core, server, provider, state } = await withSyncedNote(renewalIn(DAY));
    provider.renew.mockResolvedValue({ idToken: 'main renewed', renewal: renewalIn(DAY) });
    Object.assign(server.faults, {
      batchLimit: 1,
      delayMs: 10,
      refuses: (token) => token === 'main' && inkPushedWith(server, token).length > 0,
    });
    await saveNote(core, { pages: [scribbles(2)] });
    await pass(POLL_MS);
    expect(inkPushedWith(server, 'main')).toHaveLength(2);
    expect(provider.renew).toHaveBeenCalledTimes(1);
    expect(state().status).toBe('synced');
  });

  test('is kept while its provider cannot be reached', async () => {
    const { provider, server, state } = await withSyncedNote(renewalIn(DAY));
    provider.renew.mockRejectedValue(new SyncFailure('unreachable'));
    server.faults.refuses = () => true;
    await pass(POLL_MS);
    expect(state().status).toBe('unreachable');
  });

  test('is not stored if its renewal ends after a sign-out', async () => {
    const app = await withSyncedNote(renewalIn(DAY));
    app.server.faults.refuses = (token) => token === 'main';
    app.provider.renew.mockImplementation(async () => {
      await app.state().signOut();
      return { idToken: 'main renewed' };
    });
    await pass(POLL_MS);
    expect((await launch(app)).state().status).toBe('off');
  });

  test('is neither stored nor used after a sign-out by a push that outlived its failed twin', async () => {
    const app = await withSyncedNote(renewalIn(DAY));
    const { core, server, provider } = app;
    let answered = 0;
    function refuses() {
      if (inkPushedWith(server, 'main').length === 0) return false;
      if (answered++ === 0) throw new SyncFailure('server');
      return true;
    }
    Object.assign(server.faults, { batchLimit: 1, delayMs: 10, refuses });
    provider.renew.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      await app.state().signOut();
      return { idToken: 'main renewed' };
    });
    await saveNote(core, { pages: [scribbles(2)] });
    await pass(POLL_MS);
    expect(provider.renew).toHaveBeenCalledTimes(1);
    expect(inkPushedWith(server, 'main renewed')).toEqual([]);
    expect((await launch(app)).state().status).toBe('off');
  });

  test('that cannot be renewed turns sync off, and edits wait for the next sign-in', async () => {
    const app = await withSyncedNote();
    app.server.faults.refuses = (token) => token === 'main';
    await saveNote(app.core);
    await pass(POLL_MS);
    expect(app.state()).toMatchObject({ status: 'off', provider: 'Google' });

    app.server.requests.length = 0;
    const { state, signIn } = await launch(app);
    expect(state()).toMatchObject({ status: 'off', provider: 'Google' });
    await signIn('main again');
    expect(app.server.requests[0].request.since).toBeDefined();
    expect(app.server.recordsOf('main')).toHaveLength(4);
  });
});

test('another account gets nothing, across sign-outs and restarts, until the user agrees', async () => {
  let app = await withSyncedNote();
  for (let round = 0; round < 2; round++) {
    await app.state().signOut();
    app = await launch(app);
    await app.signIn('other');
    await saveNote(app.core);
    await app.changeNetwork();
    await pass(10 * POLL_MS);
    app = await launch(app);
    expect(app.state()).toMatchObject({ status: 'other-account', isSheetOpen: true });
    expect(app.server.recordsOf('other')).toEqual([]);
  }
  app.state().uploadHere();
  await pass();
  expect(app.state()).toMatchObject({ status: 'synced', isSheetOpen: false });
  expect(app.server.recordsOf('other')).toHaveLength(6);
});

test('agreeing to one account while offline is no agreement to the next', async () => {
  const { server, state, signIn } = await withSyncedNote();
  await state().signOut();
  await signIn('other');
  server.faults.failure = new SyncFailure('unreachable');
  state().uploadHere();
  await pass();
  await state().signOut();
  server.faults.failure = null;
  await signIn('third');
  expect(state().status).toBe('other-account');
  expect(server.recordsOf('third')).toEqual([]);
});

describe('erasing the account', () => {
  test('empties the server, signs out, keeps the notes and asks before uploading again', async () => {
    const { core, server, noteId, state, signIn } = await withSyncedNote();
    await state().eraseAccount();
    expect(state()).toMatchObject({ status: 'off', provider: null, isErasing: false });
    expect(await core.notebook.note(noteId)).not.toBeNull();
    await signIn();
    expect(state()).toMatchObject({ status: 'erased', isSheetOpen: true });
    expect(server.recordsOf('main')).toEqual([]);
  });

  test('says so when it fails, and sync carries on', async () => {
    const { server, state, toast } = await withSyncedNote();
    server.faults.failure = new SyncFailure('unreachable');
    await state().eraseAccount();
    expect(toast()).toMatch('did not confirm');
    server.faults.failure = null;
    await pass(POLL_MS);
    expect(state().status).toBe('synced');
  });

  test('on another tablet stops this one, without putting a question under the pen', async () => {
    const { core, server, state } = await withSyncedNote();
    server.eraseAccount('main');
    await saveNote(core);
    await pass(10 * POLL_MS);
    expect(state()).toMatchObject({ status: 'erased', isSheetOpen: false });
    expect(server.recordsOf('main')).toEqual([]);
  });
});

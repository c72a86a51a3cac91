import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { startIdentityProvider } from '../support/identityProvider';
import { startServerWith } from '../support/syncServer';
import { clientOf, records } from './client';
import { serverForFile } from './serverForFile';
import { stopAfterEach } from './stopAfterEach';

const { server, signIn } = serverForFile();
const running = stopAfterEach();

const inSeconds = (seconds: number) => Math.floor(Date.now() / 1000) + seconds;
const tokenWith = (claims: object) => server.identity.token('studier', claims);
const validClaims = async () => decodeJwt(await server.token());
const serverTrusting = (...providers: object[]) =>
  running(startServerWith({ ...server.environment, OIDC_PROVIDERS: JSON.stringify(providers) }));

test.each([
  ['is missing', () => ''],
  ['is not a token', () => 'a.b.c'],
  ['has expired', () => tokenWith({ exp: inSeconds(-120) })],
  ['never expires', () => tokenWith({ exp: undefined })],
  ['is not valid yet', () => tokenWith({ nbf: inSeconds(600) })],
  ['is for another app', () => tokenWith({ aud: 'another-app' })],
  ['has no audience', () => tokenWith({ aud: undefined })],
  ['has an unknown issuer', () => tokenWith({ iss: 'https://other.test' })],
  ['has no issuer', () => tokenWith({ iss: undefined })],
  ['has no subject', () => tokenWith({ sub: undefined })],
  ['has an empty subject', () => tokenWith({ sub: '' })],
  ['is unsigned', async () => new UnsecuredJWT(await validClaims()).encode()],
  ['has an unknown key', async () => (await running(startIdentityProvider())).token('studier')],
  [
    'is signed with a shared secret',
    async () =>
      new SignJWT(await validClaims())
        .setProtectedHeader({ alg: 'HS256' })
        .sign(new Uint8Array(32)),
  ],
  [
    "carries another token's signature",
    async () => (await server.token()).replace(/[^.]+$/, (await server.token()).split('.')[2]),
  ],
])('every call answers 401 when the token %s', async (_name, makeToken) => {
  const tablet = clientOf(server.url, await makeToken());
  const refusal = { status: 401, headers: { 'www-authenticate': 'Bearer' } };
  await expect(tablet.pull()).rejects.toMatchObject(refusal);
  await expect(tablet.push([])).rejects.toMatchObject(refusal);
  await expect(tablet.erase()).rejects.toMatchObject(refusal);
});

test('clocks may differ a little', async () => {
  const tablet = clientOf(server.url, await tokenWith({ nbf: inSeconds(50) }));
  expect((await tablet.pull()).records).toEqual([]);
});

test('a token that was accepted is refused once it has expired', async () => {
  const tablet = clientOf(server.url, await tokenWith({ exp: inSeconds(5) }));
  await tablet.pull();
  const clock = jest.useFakeTimers({
    now: Date.now() + 120_000,
    advanceTimers: true,
    doNotFake: ['performance'],
  });
  await expect(tablet.pull().finally(clock.useRealTimers)).rejects.toThrow('401');
});

test('accounts that use the same ids keep their own records', async () => {
  const [tablet, other] = [await signIn(), await signIn()];
  const mine = records(1, { id: 'same' });
  const theirs = records(1, { id: 'same', kind: 'tag', generation: 1 });
  await tablet.push(mine);
  await other.push(theirs);
  expect((await tablet.pull()).records).toEqual(mine);
  expect((await other.pull()).records).toEqual(theirs);
});

test("an account is an issuer and a subject, with Google's two spellings as one", async () => {
  const google = await running(startIdentityProvider('https://accounts.google.com'));
  const { url } = await serverTrusting(server.identity.settings, {
    ...google.settings,
    audience: ['ios', 'android'],
  });
  const pullWith = async (token: Promise<string>) => clientOf(url, await token).pull();
  const batch = records(1);
  await clientOf(url, await google.token('1', { aud: 'ios' })).push(batch);

  const asAndroid = { iss: 'accounts.google.com', aud: 'android' };
  expect((await pullWith(google.token('1', asAndroid))).records).toEqual(batch);
  expect((await pullWith(server.token('1'))).records).toEqual([]);
  await expect(pullWith(server.identity.token('1', asAndroid))).rejects.toThrow('401');
});

describe("when a provider's keys cannot be had", () => {
  const unavailable = { status: 503, headers: { 'retry-after': '5' } };

  async function signInWithNewProvider() {
    const provider = await running(startIdentityProvider());
    const { url } = await serverTrusting(provider.settings);
    return { provider, tablet: clientOf(url, await provider.token('studier')) };
  }

  test.each([{ status: 500 }, { body: '<html>' }, { body: '{}' }])(
    'a reply of %j gives 503 until it mends',
    async (fault) => {
      const { provider, tablet } = await signInWithNewProvider();
      const healthy = { ...provider.reply };
      Object.assign(provider.reply, fault);
      await expect(tablet.pull()).rejects.toMatchObject(unavailable);
      Object.assign(provider.reply, healthy);
      expect((await tablet.pull()).records).toEqual([]);
    }
  );

  test('no reply gives 503', async () => {
    const { provider, tablet } = await signInWithNewProvider();
    await provider.stop();
    await expect(tablet.pull()).rejects.toMatchObject(unavailable);
  });
});

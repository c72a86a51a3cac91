import { createHash } from 'node:crypto';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { tabletSyncAdapters } from '@/services/sync/tablet';

// Only native modules are replaced: expo-auth-session itself runs.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'app.jotandtittle.notebook' }));
jest.mock('expo-crypto', () => {
  const node = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: node.randomUUID,
    getRandomValues: node.randomFillSync,
    digestStringAsync: async (hash, text, { encoding }) =>
      node.createHash(hash).update(text).digest(encoding),
  };
});

const SETTINGS = {
  EXPO_PUBLIC_SYNC_URL: 'https://sync.example.test',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'google-ios',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'google-android',
  EXPO_PUBLIC_APPLE_SERVICES_ID: 'apple-services',
  EXPO_PUBLIC_APPLE_REDIRECT_URI: 'https://example.test/signed-in',
};

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(process.env, SETTINGS);
  globalThis.fetch = jest.fn();
});

const provider = (name) => tabletSyncAdapters().backend.providers.find((it) => it.name === name);
const fieldsOf = (query) => Object.fromEntries(new URLSearchParams(query));
const pageRequest = () => fieldsOf(openAuthSessionAsync.mock.lastCall[0].split('?')[1]);
const tokenRequest = () => fieldsOf(fetch.mock.lastCall[1].body);
const tokenEndpointSays = (reply) =>
  fetch.mockResolvedValue({ headers: new Map(), json: async () => reply });

const pageReturns = (answer) =>
  openAuthSessionAsync.mockImplementation(async (_page, redirect) => ({
    type: 'success',
    url: `${redirect}${answer.replace('STATE', pageRequest().state)}`,
  }));

test.each([
  { EXPO_PUBLIC_SYNC_URL: '' },
  { EXPO_PUBLIC_SYNC_URL: 'http://sync.example.test' },
  { EXPO_PUBLIC_SYNC_URL: 'http://localhost.example.test' },
  {
    [`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`]: '',
    EXPO_PUBLIC_APPLE_REDIRECT_URI: '',
  },
])('sync is not set up with %j', (settings) => {
  Object.assign(process.env, settings);
  expect(tabletSyncAdapters().backend).toBeNull();
});

test('Google signs in with a code and PKCE, and is asked for no profile', async () => {
  pageReturns('?code=granted&state=STATE');
  tokenEndpointSays({
    id_token: 'id',
    refresh_token: 'refresh',
    expires_in: 3600,
    issued_at: 1000,
  });
  expect(await provider('Google').signIn()).toEqual({
    idToken: 'id',
    renewal: { refreshToken: 'refresh', dueAt: 4_000_000 },
  });

  const client = {
    client_id: `google-${Platform.OS}`,
    redirect_uri: 'app.jotandtittle.notebook:/oauthredirect',
  };
  const { code_verifier, ...exchange } = tokenRequest();
  expect(fetch.mock.lastCall[0]).toBe('https://oauth2.googleapis.com/token');
  expect(exchange).toEqual({ ...client, grant_type: 'authorization_code', code: 'granted' });
  expect(pageRequest()).toMatchObject({
    ...client,
    response_type: 'code',
    scope: 'openid',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(code_verifier).digest('base64url'),
  });
});

test('Apple signs in from the fragment, with a nonce and no scopes, PKCE or token call', async () => {
  pageReturns('#code=unused&id_token=id&state=STATE');
  expect(await provider('Apple').signIn()).toEqual({ idToken: 'id' });
  expect(pageRequest()).toEqual({
    client_id: 'apple-services',
    redirect_uri: 'https://example.test/signed-in',
    response_type: 'code id_token',
    response_mode: 'fragment',
    nonce: expect.any(String),
    state: expect.any(String),
  });
  expect(openAuthSessionAsync.mock.lastCall[2]).toEqual({ preferUniversalLinks: true });
  expect(fetch).not.toHaveBeenCalled();
});

test.each(['Google', 'Apple'])(
  'backing out of %s is no error, but a stray answer is',
  async (name) => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await provider(name).signIn()).toBeNull();
    pageReturns('?error=access_denied&state=STATE');
    expect(await provider(name).signIn()).toBeNull();
    pageReturns('?code=granted&id_token=id&state=another');
    await expect(provider(name).signIn()).rejects.toMatchObject({ code: 'state_mismatch' });
    expect(fetch).not.toHaveBeenCalled();
  }
);

test('renewal keeps the refresh token, and gives it up only when the grant is withdrawn', async () => {
  const { renew } = provider('Google');
  tokenEndpointSays({ id_token: 'newer', expires_in: 3600 });
  expect(await renew('kept')).toMatchObject({
    idToken: 'newer',
    renewal: { refreshToken: 'kept' },
  });
  expect(tokenRequest()).toMatchObject({ grant_type: 'refresh_token', refresh_token: 'kept' });

  tokenEndpointSays({ error: 'invalid_grant' });
  expect(await renew('kept')).toBeNull();
  tokenEndpointSays({ error: 'temporarily_unavailable' });
  await expect(renew('kept')).rejects.toMatchObject({ reason: 'server' });
  fetch.mockRejectedValue(new Error('No network'));
  await expect(renew('kept')).rejects.toMatchObject({ reason: 'unreachable' });
});

test('netinfo never probes the internet, and only a real change of network is passed on', () => {
  const listener = jest.fn();
  tabletSyncAdapters().surroundings.onNetworkChange(listener);
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0]
  );

  const [report] = addEventListener.mock.lastCall;
  for (const type of ['wifi', 'wifi', 'none', 'cellular'])
    report({ type, isConnected: type !== 'none' });
  expect(listener).toHaveBeenCalledTimes(2);
});

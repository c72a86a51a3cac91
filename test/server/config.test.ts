import { Config } from '@/server/src/config';

const provider = { issuer: 'https://id.test', audience: 'app', jwksUri: 'https://id.test/keys' };
const providers = (change: object) => JSON.stringify([{ ...provider, ...change }]);
const configWith = (settings: object) =>
  new Config({ DATABASE_URL: 'postgres://db.test/a', OIDC_PROVIDERS: providers({}), ...settings });

test('a setting left empty takes its default', () => {
  expect(configWith({ PORT: '' }).port).toBe(3000);
});

test.each(['localhost:9000', '127.0.0.1', '[::1]:9000'])(
  'keys may come by http from %s',
  (host) => {
    const jwksUri = `http://${host}/keys`;
    expect(configWith({ OIDC_PROVIDERS: providers({ jwksUri }) }).providers).toEqual([
      { ...provider, audience: ['app'], jwksUri },
    ]);
  }
);

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://db.test/a'],
  ['PORT', 'eighty'],
  ['OIDC_PROVIDERS', undefined],
  ['OIDC_PROVIDERS', '[]'],
  ['OIDC_PROVIDERS', '[{'],
  ['OIDC_PROVIDERS', providers({ audience: undefined })],
  ['OIDC_PROVIDERS', providers({ audience: [] })],
  ['OIDC_PROVIDERS', providers({ issuer: '' })],
  ['OIDC_PROVIDERS', providers({ jwksUri: 'http://localhost.id.test/keys' })],
])('refuses %s=%s by name', (name, value) => {
  expect(() => configWith({ [name]: value })).toThrow(name);
});

import { startIdentityProvider } from './identityProvider';
import { createTestDatabase } from './postgres';

export type Deployment = Awaited<ReturnType<typeof prepareDeployment>>;

/** What servers need around them: a database, an identity provider and settings that name both. */
export async function prepareDeployment() {
  const database = await createTestDatabase();
  const identity = await startIdentityProvider();
  return {
    database,
    identity,
    environment: {
      DATABASE_URL: database.url,
      OIDC_PROVIDERS: JSON.stringify([identity.settings]),
      LISTEN_HOST: '127.0.0.1',
      PORT: '0',
    },
    stop: () => Promise.all([database.drop(), identity.stop()]),
  };
}

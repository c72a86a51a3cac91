import { spawnServer } from '@/test/support/serverProcess';
import type { Companion } from '../companion';
import { DATABASE_URL, ensureDatabase } from '../database';
import { startSignInStandIn } from './signInStandIn';

/** A refused connection has only a code, and a server that cannot start ends with its reason. */
function causeOf({ message, code }: NodeJS.ErrnoException) {
  return message.trim().split('\n').at(-1) || code;
}

/** Starts the real sync server, and a stand-in for Google and Apple that it trusts. */
export async function startSync(): Promise<Companion> {
  const identity = await startSignInStandIn();
  const server = await ensureDatabase(DATABASE_URL)
    .then(() =>
      spawnServer({
        DATABASE_URL,
        OIDC_PROVIDERS: JSON.stringify([identity.settings]),
        LISTEN_HOST: '127.0.0.1',
        PORT: '0',
      })
    )
    .catch((error) => {
      console.log(
        `Sync is off (${causeOf(error)}). Start PostgreSQL or set DATABASE_URL, then run this again.`
      );
    });
  return {
    env: {
      EXPO_PUBLIC_DEV_SYNC_URL: server?.url ?? '',
      EXPO_PUBLIC_DEV_SIGN_IN_URL: identity.url,
    },
    stop() {
      server?.stop();
      identity.stop();
    },
  };
}

import type { SyncAdapters } from '@/services/sync';
import { appSurroundings } from '@/services/sync/appSurroundings';
import { httpServer } from '@/services/sync/httpServer';
import { codeFlow } from '@/services/sync/oauth';
import { CLIENT_ID } from './client';

/** The real sign-in code and the real client, pointed at what `startSync` started. */
export function devSyncAdapters(): SyncAdapters {
  const server = process.env.EXPO_PUBLIC_DEV_SYNC_URL;
  const identity = process.env.EXPO_PUBLIC_DEV_SIGN_IN_URL;
  const testLogin = codeFlow({
    name: 'Test login',
    clientId: CLIENT_ID,
    redirectUri: window.location.origin,
    authorizationEndpoint: `${identity}/logins`,
    tokenEndpoint: `${identity}/token`,
    scopes: ['openid'],
  });
  return {
    backend: server ? { reach: httpServer(server), providers: [testLogin] } : null,
    surroundings: appSurroundings(),
  };
}

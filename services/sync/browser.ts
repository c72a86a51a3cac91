import { ResponseType } from 'expo-auth-session';
import type { SyncAdapters } from '.';
import { appSurroundings } from './appSurroundings';
import { backendFromSettings, GOOGLE } from './backend';
import { idTokenFlow } from './oauth';

export function browserSyncAdapters(): SyncAdapters {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const redirectUri = window.location.origin;
  const google = clientId
    ? idTokenFlow({ ...GOOGLE, clientId, redirectUri, responseType: ResponseType.IdToken })
    : null;
  return { backend: backendFromSettings(google, redirectUri), surroundings: appSurroundings() };
}

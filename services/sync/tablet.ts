import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import type { SyncAdapters } from '.';
import { appSurroundings } from './appSurroundings';
import { backendFromSettings, GOOGLE } from './backend';
import { codeFlow } from './oauth';

export function tabletSyncAdapters(): SyncAdapters {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  const redirectUri = `${applicationId}:/oauthredirect`;
  const google = clientId ? codeFlow({ ...GOOGLE, clientId, redirectUri }) : null;
  return {
    backend: backendFromSettings(google, process.env.EXPO_PUBLIC_APPLE_REDIRECT_URI),
    surroundings: appSurroundings(),
  };
}

import { Prompt } from 'expo-auth-session';
import { httpServer } from './httpServer';
import type { IdentityProvider } from './IdentityProvider';
import { idTokenFlow } from './oauth';
import type { SyncBackend } from './session';

/** Tokens and notes never cross a network unencrypted. */
const PRIVATE_ADDRESS = /^(https:\/\/.|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

/** No name or email address is asked for, of Google or of Apple. */
export const GOOGLE = {
  name: 'Google',
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
  scopes: ['openid'],
  prompt: Prompt.SelectAccount,
};

function appleFromSettings(redirectUri: string | undefined) {
  const clientId = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;
  if (!clientId || !redirectUri) return null;
  return idTokenFlow({
    name: 'Apple',
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
    extraParams: { response_mode: 'fragment' },
    clientId,
    redirectUri,
  });
}

/** Null unless this build was given a server and at least one way to sign in. */
export function backendFromSettings(
  google: IdentityProvider | null,
  appleRedirectUri: string | undefined
): SyncBackend | null {
  const address = process.env.EXPO_PUBLIC_SYNC_URL ?? '';
  const providers = [appleFromSettings(appleRedirectUri), google].filter((each) => each !== null);
  if (!PRIVATE_ADDRESS.test(address) || providers.length === 0) return null;
  return { reach: httpServer(address), providers };
}

import {
  AuthRequest,
  type AuthRequestConfig,
  exchangeCodeAsync,
  refreshAsync,
  TokenError,
  type TokenResponse,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { SyncFailure } from '@/lib/sync/failure';
import type { IdentityProvider, Tokens } from './IdentityProvider';

const RENEW_EARLY_SECONDS = 600;
const TOKEN_TIME_LIMIT_MS = 30_000;

/** How Google and Apple say that the user backed out on their page. */
const DECLINED = ['access_denied', 'user_cancelled_authorize'];

export interface OAuthClient extends AuthRequestConfig {
  name: string;
  authorizationEndpoint: string;
}

/** Shows the provider's page, and returns its answer or null. */
async function authorize(request: AuthRequest, client: OAuthClient) {
  // The option applies only to an https redirect, which is all that Apple allows.
  const result = await request.promptAsync(client, { preferUniversalLinks: true });
  if (result.type === 'error' && !DECLINED.includes(result.params.error)) throw result.error;
  return result.type === 'success' ? result.params : null;
}

/** The library's token calls take no signal, and a tablet's fetch may wait for ever. */
function inTime<Reply>(call: Promise<Reply>): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), TOKEN_TIME_LIMIT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function required(idToken: string | undefined): string {
  if (!idToken) throw new Error('The provider sent no ID token');
  return idToken;
}

function tokensOf(reply: TokenResponse, earlierRefreshToken?: string): Tokens {
  const { issuedAt, expiresIn = 3600, refreshToken = earlierRefreshToken } = reply;
  const dueAt = (issuedAt + expiresIn - RENEW_EARLY_SECONDS) * 1000;
  return {
    idToken: required(reply.idToken),
    renewal: refreshToken ? { refreshToken, dueAt } : undefined,
  };
}

/** An authorization code with PKCE, which needs no client secret and can be renewed. */
export function codeFlow(client: OAuthClient & { tokenEndpoint: string }): IdentityProvider {
  const { name, clientId, redirectUri } = client;
  return {
    name,
    async signIn() {
      const request = new AuthRequest(client);
      const answer = await authorize(request, client);
      if (!answer) return null;
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const exchange = { clientId, redirectUri, code: answer.code, extraParams };
      return tokensOf(await inTime(exchangeCodeAsync(exchange, client)));
    },
    async renew(refreshToken) {
      try {
        const reply = await inTime(refreshAsync({ clientId, refreshToken }, client));
        return tokensOf(reply, refreshToken);
      } catch (error) {
        if (!(error instanceof TokenError)) throw new SyncFailure('unreachable');
        if (error.code === 'invalid_grant') return null;
        throw new SyncFailure('server');
      }
    },
  };
}

/** The ID token straight from the redirect, where exchanging a code would take a client secret. */
export function idTokenFlow(client: OAuthClient): IdentityProvider {
  return {
    name: client.name,
    async signIn() {
      const extraParams = { ...client.extraParams, nonce: randomUUID() };
      const request = new AuthRequest({ ...client, extraParams, usePKCE: false });
      const answer = await authorize(request, client);
      return answer && { idToken: required(answer.id_token) };
    },
  };
}

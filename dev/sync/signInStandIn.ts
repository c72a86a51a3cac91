import { createServer } from 'node:http';
import express from 'express';
import {
  type MutableRedirectUri,
  type MutableResponse,
  type MutableToken,
  OAuth2Issuer,
  OAuth2Service,
} from 'oauth2-mock-server';
import { listen } from '@/test/support/listen';
import { CLIENT_ID } from './client';
import { LOGINS_PAGE } from './loginsPage';

/** An account is an issuer and a subject, so this must not change with the port. */
const ISSUER = 'https://test-logins.invalid';

/** An OpenID provider that signs in whoever is chosen on its page. */
export async function startSignInStandIn() {
  const issuer = new OAuth2Issuer();
  issuer.url = ISSUER;
  await issuer.keys.generate('RS256');

  /** By authorization code or refresh token. */
  const logins = new Map<unknown, unknown>();
  const loginOf = ({ body }: express.Request) => logins.get(body.code ?? body.refresh_token);

  const provider = new OAuth2Service(issuer)
    .on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: express.Request) => {
      logins.set(url.searchParams.get('code'), request.query.login_hint);
    })
    .on('beforeTokenSigning', ({ payload }: MutableToken, request: express.Request) => {
      payload.sub = loginOf(request);
    })
    .on('beforeResponse', ({ body }: MutableResponse, request: express.Request) => {
      if (body) logins.set(body.refresh_token, loginOf(request));
    });

  const app = express()
    .get('/logins', (_request, response) => response.send(LOGINS_PAGE))
    .post('/logins', express.urlencoded(), ({ url, body }, response) => {
      const hint = new URLSearchParams({ login_hint: body.login });
      response.redirect(303, `${url.replace('/logins', '/authorize')}&${hint}`);
    })
    .use(provider.requestHandler);

  const server = createServer(app);
  const url = `http://127.0.0.1:${await listen(server)}`;
  return {
    url,
    /** Its entry in the sync server's `OIDC_PROVIDERS`. */
    settings: { issuer: ISSUER, audience: CLIENT_ID, jwksUri: `${url}/jwks` },
    stop: () => server.close(),
  };
}

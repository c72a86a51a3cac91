import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { listen } from './listen';

export type TestIdentityProvider = Awaited<ReturnType<typeof startIdentityProvider>>;

/** Serves a key set on loopback, and signs ID tokens with it. */
export async function startIdentityProvider(issuer = 'https://identity.test') {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const kid = randomUUID();
  const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(publicKey)), kid }] });
  const reply = { status: 200, body: keySet };
  const server = createServer((_request, response) => {
    response.writeHead(reply.status, { Connection: 'close' }).end(reply.body);
  });
  const audience = 'jot-and-tittle';

  return {
    /** Its entry in `OIDC_PROVIDERS`. */
    settings: { issuer, audience, jwksUri: `http://127.0.0.1:${await listen(server)}/keys` },
    /** How the key set's address answers. Change it to stage a fault. */
    reply,
    token(subject: string, claims = {}) {
      const exp = Math.floor(Date.now() / 1000) + 3600;
      return new SignJWT({ iss: issuer, aud: audience, sub: subject, exp, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(privateKey);
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { createRemoteJWKSet, decodeJwt, errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { Config, type IdentityProvider } from '../config';
import { Outage } from '../outage';

const CLOCK_TOLERANCE_SECONDS = 60;

/** A tablet shows the same token every few seconds, so its signature is checked once a minute. */
const REMEMBERED = { max: 10_000, ttl: 60_000 };

/** The errors by which jose blames the key set. Its others blame the token. */
const KEY_SET_FAULTS = [errors.JOSEError.code, errors.JWKSInvalid.code, errors.JWKSTimeout.code];

/** Google writes its issuer both with and without the scheme. */
const foldIssuer = (issuer: string) =>
  issuer === 'accounts.google.com' ? `https://${issuer}` : issuer;

/** 128 bits of a hash: the same after a restore, and no name or address is stored. */
const accountOf = (issuer: string, subject: string) =>
  createHash('sha256')
    .update(JSON.stringify([foldIssuer(issuer), subject]))
    .digest('hex')
    .slice(0, 32);

/** A provider's outage must not look like a bad token, which would sign tablets out. */
function remoteKeys(jwksUri: string): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(jwksUri));
  return (header, token) =>
    findKey(header, token).catch((error: Error) => {
      if (error instanceof errors.JOSEError && !KEY_SET_FAULTS.includes(error.code)) throw error;
      throw new Outage(`No signing keys from ${jwksUri}: ${error.message}`);
    });
}

@Injectable()
export class TokenService {
  private readonly providers: (IdentityProvider & { keys: JWTVerifyGetKey })[];
  private readonly proven = new LRUCache<string, { account: string; until: number }>(REMEMBERED);

  constructor({ providers }: Config) {
    this.providers = providers.map((each) => ({ ...each, keys: remoteKeys(each.jwksUri) }));
  }

  /** The account that an ID token proves, or null if the token is not valid. */
  async findAccount(token: string): Promise<string | null> {
    const known = this.proven.get(token);
    if (known && Date.now() < known.until) return known.account;
    try {
      return await this.verify(token);
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  private async verify(token: string) {
    // These claims only choose the keys. They are trusted once the signature holds.
    const { iss = '', aud } = decodeJwt(token);
    const provider = this.providers.find(
      ({ issuer, audience }) =>
        foldIssuer(issuer) === foldIssuer(iss) && audience.some((id) => [aud].flat().includes(id))
    );
    if (!provider) return null;

    const { payload } = await jwtVerify(token, provider.keys, {
      audience: provider.audience,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    const { sub, exp = 0 } = payload;
    if (typeof sub !== 'string' || !sub) return null;
    const account = accountOf(iss, sub);
    this.proven.set(token, { account, until: exp * 1000 });
    return account;
  }
}

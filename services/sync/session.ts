import { z } from 'zod';
import { SyncFailure } from '@/lib/sync/failure';
import type { Device } from '../device/Device';
import { type IdentityProvider, type Tokens, tokensSchema } from './IdentityProvider';
import type { ReachServer, SyncServer } from './SyncServer';

const SECRET_KEY = 'sync.session';

const storedSchema = z.object({ version: z.literal(1), name: z.string(), tokens: tokensSchema });

export interface SyncBackend {
  reach: ReachServer;
  providers: IdentityProvider[];
}

/** One sign-in, from the provider's page until it is ended. */
export interface Session {
  readonly providerName: string;
  /** Renews the token as it needs to. Nothing is sent or stored once `signal` has aborted. */
  server(signal: AbortSignal): SyncServer;
  end(): Promise<void>;
}

export function createSessions({ reach, providers }: SyncBackend, { secrets, now }: Device) {
  const keep = ({ name }: IdentityProvider, tokens: Tokens) =>
    secrets.setItem(SECRET_KEY, JSON.stringify({ version: 1, name, tokens }));

  function open(provider: IdentityProvider, first: Tokens): Session {
    let tokens = first;

    async function renew(signal: AbortSignal) {
      const renewed = tokens.renewal && (await provider.renew?.(tokens.renewal.refreshToken));
      if (!renewed || signal.aborted) throw new SyncFailure('refused');
      tokens = renewed;
      await keep(provider, tokens);
    }

    async function call<Reply>(signal: AbortSignal, send: (to: SyncServer) => Promise<Reply>) {
      if (tokens.renewal && now() >= tokens.renewal.dueAt) await renew(signal);
      try {
        return await send(reach(tokens.idToken, signal));
      } catch (error) {
        if (!(error instanceof SyncFailure && error.reason === 'refused')) throw error;
        await renew(signal);
        return send(reach(tokens.idToken, signal));
      }
    }

    return {
      providerName: provider.name,
      server: (signal) => ({
        batchLimit: reach(tokens.idToken, signal).batchLimit,
        pull: (query) => call(signal, (server) => server.pull(query)),
        push: (request) => call(signal, (server) => server.push(request)),
        eraseAccount: () => call(signal, (server) => server.eraseAccount()),
      }),
      end: () => secrets.removeItem(SECRET_KEY),
    };
  }

  const named = (name: string) => providers.find((provider) => provider.name === name);

  return {
    providerNames: providers.map(({ name }) => name),

    /** Resolves to null when the user backs out. */
    async signIn(name: string): Promise<Session | null> {
      const provider = named(name);
      const tokens = await provider?.signIn();
      if (!provider || !tokens) return null;
      await keep(provider, tokens);
      return open(provider, tokens);
    },

    /** The session of an earlier launch. One that cannot be read only means signing in again. */
    async resume(): Promise<Session | null> {
      try {
        const stored = await secrets.getItem(SECRET_KEY);
        const { name, tokens } = storedSchema.parse(JSON.parse(stored ?? ''));
        const provider = named(name);
        return provider ? open(provider, tokens) : null;
      } catch {
        return null;
      }
    },
  };
}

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

    function server(signal: AbortSignal): SyncServer {
      // Calls that overlap share one renewal, as a provider may honour a refresh token only once.
      let renewal: { of: Tokens; done: Promise<void> } | undefined;
      function replace(stale: Tokens) {
        if (renewal?.of !== stale) renewal = { of: stale, done: renew(signal) };
        return renewal.done;
      }

      async function call<Reply>(send: (to: SyncServer) => Promise<Reply>) {
        if (tokens.renewal && now() >= tokens.renewal.dueAt) await replace(tokens);
        const shown = tokens;
        try {
          return await send(reach(shown.idToken, signal));
        } catch (error) {
          if (!(error instanceof SyncFailure && error.reason === 'refused')) throw error;
          await replace(shown);
          return send(reach(tokens.idToken, signal));
        }
      }

      return {
        batchLimit: reach(tokens.idToken, signal).batchLimit,
        pull: (query) => call((to) => to.pull(query)),
        push: (request) => call((to) => to.push(request)),
        eraseAccount: () => call((to) => to.eraseAccount()),
      };
    }

    return {
      providerName: provider.name,
      server,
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

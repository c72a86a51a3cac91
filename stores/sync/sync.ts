import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { Session } from '@/services/sync/session';
import type { CoreStores } from '../core';
import { type SyncLoop, type SyncReport, startSyncLoop } from './loop';
import { isQuestion, type SyncProgress, type SyncStatus } from './status';

/** The provider of a sign-in that the user never ended, so that one tap can renew it. */
const lastSignInSchema = z.object({ provider: z.string().nullable().catch(null) });

interface Sync {
  /** Empty where sync is not set up. */
  providers: string[];
  /** The one in use or, while sync is off, the one whose sign-in has lapsed. */
  provider: string | null;
  /** False where a sign-in is forgotten when the app closes. */
  staysSignedIn: boolean;
  status: SyncStatus;
  progress?: SyncProgress;
  /** The provider whose page is open. */
  signingInWith: string | null;
  isErasing: boolean;
  isSheetOpen: boolean;
  resume(): Promise<void>;
  signIn(provider: string): Promise<void>;
  signOut(): Promise<void>;
  syncNow(): void;
  /** Answers the question with yes. */
  uploadHere(): void;
  eraseAccount(): Promise<void>;
}

export function createSync(
  services: Pick<Services, 'sync' | 'changes' | 'device'>,
  core: CoreStores
) {
  const { sessions, retryParked, leaveAccount } = services.sync;
  const lastSignIn = core.settings('lastSignIn', lastSignInSchema);
  const { show: toast } = core.toasts.getState();
  let session: Session | null = null;
  let loop: SyncLoop | null = null;

  return createStore<Sync>()((set, get) => {
    function begin(opened: Session, onRefusedAtOnce?: () => void) {
      let hasSettled = false;
      const report: SyncReport = (status, progress) => {
        if (status === 'refused') {
          if (!hasSettled) onRefusedAtOnce?.();
          return lapse();
        }
        // Later on, a question waits on the note list, so that it never springs up under the pen.
        if (isQuestion(status) && !hasSettled) set({ isSheetOpen: true });
        hasSettled ||= status !== 'syncing';
        if (status !== get().status || progress !== get().progress) set({ status, progress });
      };
      session = opened;
      set({ status: 'syncing', provider: opened.providerName });
      loop = startSyncLoop(services, core, opened, report);
    }

    function stopLoop() {
      loop?.stop();
      loop = null;
    }

    async function end() {
      const ended = session;
      session = null;
      stopLoop();
      set({ status: 'off', progress: undefined });
      await ended?.end();
    }

    function lapse() {
      // Tokens that stay behind are only refused again.
      end().catch(() => {});
    }

    return {
      providers: sessions?.providerNames ?? [],
      provider: null,
      staysSignedIn: services.device.secrets.lasting,
      status: sessions ? 'syncing' : 'off',
      signingInWith: null,
      isErasing: false,
      isSheetOpen: false,

      async resume() {
        // Records that stay parked still show as an error.
        await retryParked().catch(() => {});
        const resumed = await sessions?.resume();
        if (resumed) return begin(resumed);
        const lapsed = get().providers.find((name) => name === lastSignIn.getState().provider);
        set({ status: 'off', provider: lapsed ?? null });
      },

      async signIn(provider) {
        if (session || get().signingInWith) return;
        set({ signingInWith: provider });
        try {
          const opened = await sessions?.signIn(provider);
          if (!opened) return;
          lastSignIn.setState({ provider });
          set({ isSheetOpen: false });
          begin(opened, () => toast(t('sync.signInRefused')));
        } catch {
          toast(t('sync.signInFailed'));
        } finally {
          set({ signingInWith: null });
        }
      },

      async signOut() {
        lastSignIn.setState({ provider: null });
        set({ provider: null, isSheetOpen: false });
        await Promise.all([end(), leaveAccount()]).catch(() => toast(t('sync.signOutFailed')));
      },

      syncNow() {
        retryParked().catch(() => {});
        loop?.runNow();
      },

      uploadHere() {
        loop?.consent();
        set({ isSheetOpen: false });
        get().syncNow();
      },

      async eraseAccount() {
        const erased = session;
        if (!erased || get().isErasing) return;
        stopLoop();
        set({ isErasing: true });
        try {
          await erased.server(new AbortController().signal).eraseAccount();
          await get().signOut();
          toast(t('sync.erase.done'));
        } catch {
          toast(t('sync.erase.failed'));
          if (session === erased) begin(erased);
        } finally {
          set({ isErasing: false });
        }
      },
    };
  });
}

import { z } from 'zod';
import { CleanupFailure } from '@/lib/cleanup/failure';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { Vendor } from '@/services/cleanup';
import type { CoreStores } from '../core';

const PROVIDERS = ['device', 'openai', 'anthropic'] as const;

export type ProviderName = (typeof PROVIDERS)[number];

export const DEFAULT_MODELS = { openai: 'gpt-6-luna', anthropic: 'claude-haiku-5-5' };

const cleanupSchema = z.object({
  /** The provider that the user has agreed to, or null while AI cleanup is off. */
  provider: z.enum(PROVIDERS).nullable().catch(null),
  /** Empty for the default, so that an update can replace a retired one. */
  models: z
    .object({ openai: z.string(), anthropic: z.string() })
    .catch({ openai: '', anthropic: '' }),
});

const secretName = (vendor: Vendor) => `cleanup.${vendor}`;

/** Which AI the user has chosen, and how to reach it. Keys live only in the secure store. */
export function createCleanupSetup({ cleanup, device }: Services, core: CoreStores) {
  const { secrets } = device;
  const settings = core.settings('cleanup', cleanupSchema);

  /** A key restored from another device's backup cannot be decrypted, and counts as missing. */
  const readKey = async (vendor: Vendor) =>
    (await secrets.getItem(secretName(vendor)).catch(() => null)) ?? '';

  async function reach(name: ProviderName) {
    if (name === 'device')
      return cleanup.onDevice() ?? Promise.reject(new CleanupFailure('deviceUnavailable'));
    const model = settings.getState().models[name].trim() || DEFAULT_MODELS[name];
    return cleanup.hosted(name, { key: await readKey(name), model });
  }

  return {
    settings,
    readKey,
    reach,
    offered: () => PROVIDERS.filter((name) => name !== 'device' || cleanup.onDevice()),

    async saveKey(vendor: Vendor, typed: string) {
      const key = typed.trim();
      const saving = key
        ? secrets.setItem(secretName(vendor), key)
        : secrets.removeItem(secretName(vendor));
      await saving.catch(() => core.toasts.getState().show(t('cleanup.keyNotSaved')));
    },
  };
}

export type CleanupSetup = ReturnType<typeof createCleanupSetup>;

/** What went wrong with a provider, and what to do about it. */
export function explainFailure(name: ProviderName, error: unknown): string {
  const problem = error instanceof CleanupFailure ? error.problem : 'unreadable';
  return t(`cleanup.problems.${problem}`, { provider: t(`cleanup.providers.${name}`) });
}

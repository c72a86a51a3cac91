import { anthropic } from './anthropic';
import type { Account, CleanupProvider } from './CleanupProvider';
import { hostedProvider } from './hostedProvider';
import { openai } from './openai';

const WIRES = { openai, anthropic };

export type Vendor = keyof typeof WIRES;

export const VENDOR_ORIGINS = {
  openai: 'https://api.openai.com',
  anthropic: 'https://api.anthropic.com',
};

export interface CleanupAdapters {
  origins: Record<Vendor, string>;
  /** The device's own model, while it has one that is turned on. */
  findDeviceModel?(): CleanupProvider | null;
}

export function createCleanupServices({ origins, findDeviceModel }: CleanupAdapters) {
  return {
    onDevice: () => findDeviceModel?.() ?? null,
    hosted: (vendor: Vendor, account: Account) =>
      hostedProvider(WIRES[vendor], origins[vendor], account),
  };
}

import type { CleanupAdapters } from '@/services/cleanup';

/** The real providers' code, pointed at what `startCleanup` started. */
export function devCleanupAdapters(): CleanupAdapters {
  const standIn = process.env.EXPO_PUBLIC_DEV_AI_URL ?? '';
  return { origins: { openai: standIn, anthropic: standIn } };
}

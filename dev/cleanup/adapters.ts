import type { CleanupAdapters } from '@/services/cleanup';

export function devCleanupAdapters(): CleanupAdapters {
  return {};
}

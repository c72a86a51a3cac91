import type { CleanupAdapters } from '.';

export function tabletCleanupAdapters(): CleanupAdapters {
  return {};
}

import type { CleanupAdapters } from '.';

export function browserCleanupAdapters(): CleanupAdapters {
  return {};
}

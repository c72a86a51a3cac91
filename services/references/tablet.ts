import type { ReferenceAdapters } from '.';

export function tabletReferenceAdapters(): ReferenceAdapters {
  return {};
}

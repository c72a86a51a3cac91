import type { ReferenceAdapters } from '.';

export function browserReferenceAdapters(): ReferenceAdapters {
  return {};
}

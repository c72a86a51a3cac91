import type { CoreServices } from '../core';

export function createSearchServices(_core: CoreServices) {
  return {};
}

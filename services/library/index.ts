import type { CoreServices } from '../core';

export function createLibraryServices(_core: CoreServices) {
  return {};
}

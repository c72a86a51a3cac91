import type { CoreServices } from '../core';
import { createNotes } from './notes';

export function createLibraryServices(core: CoreServices) {
  return { notes: createNotes(core) };
}

import type { CoreServices } from '../core';
import { createHandwritingSearch } from './handwriting';
import { createMentions } from './mentions';
import { createNoteSearch } from './notes';
import { createWordIndex } from './wordIndex';

export function createSearchServices(core: CoreServices) {
  return {
    notes: createNoteSearch(core),
    mentions: createMentions(core.database),
    handwriting: createHandwritingSearch(core.database),
    wordIndex: createWordIndex(core.database),
  };
}

import type { CoreServices } from '../core';
import { createListing } from './listing';
import { createNoteEdits } from './noteEdits';
import { createThumbnailCache } from './thumbnailCache';
import { createTrash } from './trash';

export function createLibraryServices(core: CoreServices) {
  return {
    listing: createListing(core.database),
    notes: createNoteEdits(core),
    thumbnails: createThumbnailCache(core.database),
    trash: createTrash(core),
  };
}

import { z } from 'zod';
import type { EditorParts } from './state';

const SAVE_AFTER_MS = 400;

const placeSchema = z.object({ pageId: z.string(), y: z.number() });

export type Place = z.infer<typeof placeSchema>;

/** Where the note was left on this device. It is a convenience, so failures pass in silence. */
export function createBookmark({ noteId, services }: EditorParts) {
  const { preferences } = services.device;
  const key = `place.${noteId}`;
  let place: Place | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save() {
    clearTimeout(timer);
    if (place) preferences.setItem(key, JSON.stringify(place)).catch(() => {});
  }

  return {
    save,
    get: () => place,
    set(to: Place) {
      place = to;
      clearTimeout(timer);
      timer = setTimeout(save, SAVE_AFTER_MS);
    },
    async load() {
      place = await preferences
        .getItem(key)
        .then((stored) => placeSchema.parse(JSON.parse(stored ?? '')))
        .catch(() => null);
    },
  };
}

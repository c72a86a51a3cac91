import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './Files';

/** A browser gives no sign that a download has begun, and needs its address until then. */
const DOWNLOAD_START_MS = 60_000;

export const browserFiles: Files = {
  async pick() {
    // By default the picker reads the whole file into a string.
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    return {
      name: file.name,
      size: file.size,
      read: async (at, length) => new Uint8Array(await file.slice(at, at + length).arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  createJson(name) {
    // The browser keeps a Blob outside the page's heap, on disk if need be.
    const pieces: Blob[] = [];
    return {
      write: (text) => pieces.push(new Blob([text])),
      async deliver() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
        link.download = `${name}.json`;
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
      },
      discard: () => pieces.splice(0),
    };
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { Files } from './Files';
import { createOutgoingFile } from './outbox';

export const tabletFiles: Files = {
  async pick() {
    // Any type, since storage providers disagree on JSON's. What comes back is our own copy.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return {
      name: assets[0].name,
      size: copy.size,
      async read(offset, length) {
        const handle = copy.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
      release: () => copy.exists && copy.delete(),
    };
  },

  createJson(name) {
    const { append, deliver, discard } = createOutgoingFile(name, 'json');
    return { write: (text) => append(new TextEncoder().encode(text)), deliver, discard };
  },
};

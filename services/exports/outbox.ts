import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** Android copies each write into its small Java heap. */
const WRITE_BYTES = 4 * 1024 * 1024;

/**
 * An empty file for the share sheet. The receiving app may read it long after the sheet has closed,
 * so it stays in the cache until the next file of its type is made.
 */
export function createOutgoingFile(name: string, extension: keyof typeof TYPES) {
  const folder = new Directory(Paths.cache, 'outbox', extension);
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const file = new File(folder, `${name}.${extension}`);
  file.create();
  return {
    // Appending with `File.write` would crash on iOS when storage is full. A handle throws.
    append(bytes: Uint8Array) {
      const handle = file.open(FileMode.Append);
      try {
        for (let at = 0; at < bytes.length; at += WRITE_BYTES)
          handle.writeBytes(bytes.slice(at, at + WRITE_BYTES));
      } finally {
        handle.close();
      }
    },
    deliver: () => shareAsync(file.uri, { ...TYPES[extension], dialogTitle: name }),
    discard: () => file.delete(),
  };
}

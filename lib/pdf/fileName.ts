import { tidyText } from '../library/text';

/** File systems allow 255 bytes. This leaves room for an extension and a copy's number. */
const MAX_BYTES = 200;

/** Barred on some system or in a file's address, or able to disguise the extension. */
const UNSAFE = /[*?<>^\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that any system can store and that still reads as the title. It may be empty. */
export function fileNameFor(title: string): string {
  const safe = title
    .replace(/(\d):(?=\d)/g, '$1.')
    .replace(/:(?=\s)/g, ' -')
    .replace(/[:/\\|]/g, '-')
    .replaceAll('"', "'")
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(UNSAFE, '');
  const characters = [...tidyText(safe)];
  while (new TextEncoder().encode(characters.join('')).length > MAX_BYTES) characters.pop();
  return characters
    .join('')
    .replace(/^[\s.-]+|[\s.-]+$/g, '')
    .replace(RESERVED_ON_WINDOWS, '$1_');
}

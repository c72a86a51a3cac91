import { types } from 'pg';

const INT_BYTES = 4;
const NULL_LENGTH = -1;

/**
 * A `text[]` parameter in PostgreSQL's binary form. Given a list, pg would escape every quote in
 * every body, only for PostgreSQL to unescape it.
 */
export function textArray(texts: (string | null)[]): Buffer {
  const header = Object.values({
    dimensions: 1,
    mayHoldNulls: 1,
    elementType: types.builtins.TEXT,
    length: texts.length,
    firstIndex: 1,
  });
  const textBytes = texts.reduce((sum, text) => sum + Buffer.byteLength(text ?? ''), 0);
  const array = Buffer.alloc(INT_BYTES * (header.length + texts.length) + textBytes);

  let at = 0;
  for (const field of header) at = array.writeInt32BE(field, at);
  for (const text of texts) {
    const length = array.write(text ?? '', at + INT_BYTES);
    at = array.writeInt32BE(text === null ? NULL_LENGTH : length, at) + length;
  }
  return array;
}

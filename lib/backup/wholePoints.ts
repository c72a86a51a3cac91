import { POINT_SIZE } from '../ink/points';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const PADDING = /^[A-Za-z0-9+/]+(={0,2})$/;
const BITS_OF_CHARACTER = Uint8Array.from({ length: 128 }, (_, code) =>
  ALPHABET.indexOf(String.fromCharCode(code))
);
/** In each group of four characters, the bit of each of the first three that begins a byte. */
const TOP_BITS = [0b100000, 0b001000, 0b000010];
const MAX_CONTINUED_BYTES = 4;

/**
 * Whether `unpackPoints` would take the text. A backup asks this of every stroke, and the top bit
 * of each byte is enough to tell, at a fraction of the cost of unpacking.
 */
export function holdsWholePoints(packed: string): boolean {
  const padding = packed.length % 4 === 0 && PADDING.exec(packed);
  if (!padding) return false;
  const last = packed.length - padding[1].length - 1;
  let values = 0;
  let continued = 0;
  for (let at = 0; at < last; at += (at & 3) === 2 ? 2 : 1) {
    if ((BITS_OF_CHARACTER[packed.charCodeAt(at)] & TOP_BITS[at & 3]) === 0) {
      values++;
      continued = 0;
    } else if (++continued > MAX_CONTINUED_BYTES) return false;
  }
  return continued === 0 && values % POINT_SIZE === 0;
}

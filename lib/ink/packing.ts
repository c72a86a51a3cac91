import { fromByteArray, toByteArray } from 'base64-js';
import { POINT_SIZE, type Points } from './points';

/** Stored steps per unit of x, y, pressure and time. */
const STEPS = [10, 10, 100, 1];
/** Keeps every delta within the 32 bits that the zigzag code can carry. */
const MAX_STEPS = 2 ** 30 - 1;
const MAX_VARINT_BYTES = 5;
const BASE64 = /^[A-Za-z0-9+/]+={0,2}$/;

/** Base64 of zigzag varints: each value's change since the point before. */
export function packPoints(points: Points): string {
  const bytes = new Uint8Array(points.length * MAX_VARINT_BYTES);
  const previous = [0, 0, 0, 0];
  let length = 0;
  for (let i = 0; i < points.length; i++) {
    const field = i % POINT_SIZE;
    const steps = Math.max(-MAX_STEPS, Math.min(MAX_STEPS, Math.round(points[i] * STEPS[field])));
    const delta = (steps - previous[field]) | 0;
    previous[field] += delta;
    let code = ((delta << 1) ^ (delta >> 31)) >>> 0;
    for (; code > 0x7f; code >>>= 7) bytes[length++] = code | 0x80;
    bytes[length++] = code;
  }
  return fromByteArray(bytes.subarray(0, length));
}

/** Returns null unless the text holds one or more whole points. */
export function unpackPoints(packed: string): Points | null {
  if (packed.length % 4 !== 0 || !BASE64.test(packed)) return null;
  const bytes = toByteArray(packed);
  const values = new Float32Array(bytes.length);
  const previous = [0, 0, 0, 0];
  let count = 0;
  let code = 0;
  let shift = 0;
  for (let i = 0; i < bytes.length; i++) {
    const byte = bytes[i];
    code |= (byte & 0x7f) << shift;
    if (byte > 0x7f) {
      shift += 7;
      if (shift >= 7 * MAX_VARINT_BYTES) return null;
      continue;
    }
    const field = count % POINT_SIZE;
    previous[field] += (code >>> 1) ^ -(code & 1);
    values[count++] = previous[field] / STEPS[field];
    code = 0;
    shift = 0;
  }
  return shift === 0 && count % POINT_SIZE === 0 ? values.subarray(0, count) : null;
}

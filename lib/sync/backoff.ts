const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;
/** A mistaken header, or a wrong clock, must not stop sync for days. */
const LONGEST_RETRY_AFTER_MS = 15 * 60_000;

/** `luck` runs from 0 to 1, and keeps tablets from all returning at once after an outage. */
export function backoffMs(failuresInARow: number, luck: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failuresInARow - 1), LONGEST_WAIT_MS) * (1 - luck / 2);
}

/** Reads a Retry-After header, which holds seconds or a date. */
export function retryAfterMs(header: string | null, now: number): number {
  if (header === null) return 0;
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return wait > 0 ? Math.min(wait, LONGEST_RETRY_AFTER_MS) : 0;
}

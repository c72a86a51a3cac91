/** When the server took a row, in microseconds since 1970. Unique and rising in an account. */
export type Receipt = number;

/** Before every row: the newest receipt of an account that has never been written. */
export const BEGINNING: Receipt = 0;

export const toMicroseconds = (milliseconds: number) => milliseconds * 1000;

/**
 * The first receipt of a write. It passes the account's newest on any clock. Starting on the next
 * whole millisecond lets a client that rounds `since` down repeat rows, but never miss one.
 */
export const receiptAfter = (newest: Receipt): Receipt =>
  Math.max(newest + 1, toMicroseconds(Date.now() + 1));

const FRACTION = /\.(\d+)/;

/** `Date` keeps only milliseconds, so it is given the whole seconds alone. */
export function receiptFromIso(time: string): Receipt {
  const fraction = FRACTION.exec(time)?.[1] ?? '';
  const wholeSeconds = Date.parse(time.replace(FRACTION, ''));
  return toMicroseconds(wholeSeconds) + Number(fraction.padEnd(6, '0').slice(0, 6));
}

export function receiptToIso(receipt: Receipt): string {
  const microseconds = receipt % 1000;
  const time = new Date((receipt - microseconds) / 1000).toISOString();
  return time.replace('Z', `${String(microseconds).padStart(3, '0')}Z`);
}

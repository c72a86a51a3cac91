import fc from 'fast-check';
import { receiptAfter, receiptFromIso, receiptToIso } from '@/server/src/sync/receipt';

test('a receipt survives the wire to the microsecond', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (receipt) => receiptFromIso(receiptToIso(receipt)) === receipt),
    { seed: 1, numRuns: 1000 }
  );
});

test.each([
  ['1970-01-01T00:00:01Z', 1_000_000],
  ['1970-01-01T00:00:01.5Z', 1_500_000],
  ['1970-01-01T00:00:01.002Z', 1_002_000],
  ['1970-01-01T00:00:01.000003999Z', 1_000_003],
  ['1970-01-01T02:00:01.000003+02:00', 1_000_003],
])('reads %s', (time, receipt) => {
  expect(receiptFromIso(time)).toBe(receipt);
});

test('receipts keep rising when the clock falls behind', () => {
  const tomorrow = (Date.now() + 86_400_000) * 1000;
  expect(receiptAfter(tomorrow)).toBe(tomorrow + 1);
});

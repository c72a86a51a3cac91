import fc from 'fast-check';
import { holdsWholePoints } from '@/lib/backup/wholePoints';
import { unpackPoints } from '@/lib/ink/packing';

test('agrees with unpacking on any text', () => {
  const verdicts = new Set();
  const texts = fc.oneof(
    fc.uint8Array({ maxLength: 24 }).map((bytes) => Buffer.from(bytes).toString('base64')),
    fc.base64String({ maxLength: 24 }),
    fc.string({ unit: fc.constantFrom(...'AAAg/=é '), maxLength: 12 })
  );
  fc.assert(
    fc.property(texts, (text) => {
      verdicts.add(holdsWholePoints(text));
      return holdsWholePoints(text) === (unpackPoints(text) !== null);
    }),
    { seed: 1, numRuns: 20_000 }
  );
  expect(verdicts.size).toBe(2);
});

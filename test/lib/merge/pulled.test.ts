import fc from 'fast-check';
import { isNewer } from '@/contract/order';
import { recordSchema } from '@/contract/record';
import { restamp } from '@/lib/merge/automatic';
import { editRecord } from '@/lib/merge/edit';
import { mergePulled } from '@/lib/merge/pulled';
import { record, stamp } from '../../server/client';

const version = fc
  .record({
    generation: fc.nat(1),
    updatedAt: fc.nat(1).map(stamp),
    rev: fc.constantFrom('a', 'b'),
    body: fc.constantFrom(null, 'ink', 'moved ink'),
  })
  .map((fields) => record({ id: 'stroke', ...fields }));

const holds = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 500 });

test('a pull leaves the newer version, with a body if either side had one', () => {
  holds(version, version, (ours, theirs) => {
    const { taken, refilled, confirmed } = mergePulled([theirs], new Map([[ours.id, ours]]));
    const [kept = ours] = [...taken, ...refilled];
    const [newer, older] = isNewer(ours, theirs) ? [ours, theirs] : [theirs, ours];
    expect(kept).toEqual({ ...newer, body: newer.body ?? older.body });
    expect(taken.length + confirmed.length).toBe(newer === theirs ? 1 : 0);
  });
});

test("each automatic write beats the last, and loses to a user's edit of the original on any clock", () => {
  holds(
    version,
    fc.nat(),
    fc.uuid(),
    fc.array(fc.uuid()),
    (original, seconds, rev, automaticRevs) => {
      const edit = { kind: 'stroke', id: original.id, parentId: 'page' };
      const edited = editRecord(original, edit, { now: seconds * 1000, rev, inkSeen: null });
      let last = original;
      for (const automaticRev of automaticRevs) {
        const next = restamp(last, automaticRev);
        expect([isNewer(next, last), isNewer(edited, next)]).toEqual([true, true]);
        last = next;
      }
    }
  );
});

test('automatic writes stay valid records, however many follow each other', () => {
  let last = record();
  for (const rev of fc.sample(fc.uuid(), { seed: 1, numRuns: 300 })) {
    const next = recordSchema.parse(restamp(last, rev));
    expect(isNewer(next, last)).toBe(true);
    last = next;
  }
});

import fc from 'fast-check';
import { isNewer } from '@/contract/order';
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

test("an automatic write beats its original, and loses to a user's edit of it on any clock", () => {
  holds(version, fc.nat(), fc.uuid(), fc.uuid(), (original, seconds, rev, automaticRev) => {
    const automatic = restamp(original, automaticRev);
    const edit = { kind: 'stroke', id: original.id, parentId: 'page' };
    const edited = editRecord(original, edit, { now: seconds * 1000, rev, inkSeen: null });
    expect([isNewer(automatic, original), isNewer(edited, automatic)]).toEqual([true, true]);
  });
});

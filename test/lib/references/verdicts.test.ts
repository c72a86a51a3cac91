import fc from 'fast-check';
import { shareInk } from '@/lib/recognition/pageMentions';
import { chooseReferences } from '@/lib/references/choose';
import { dateVerdict, standingVerdicts, verdictOn } from '@/lib/references/verdicts';
import { typedLines } from '@/scripts/typedLines';
import { anyPassage } from '../scripture/passages';

const RUNS = { seed: 11, numRuns: 300 };

const lines = typedLines('Ps 23 Jude 3:5\nsee\nJob 1');
const STROKE_IDS = lines.flatMap(({ strokeIds }) => strokeIds);
const box = { x: 0, y: 0, w: 10, h: 10 };
const stamp = (time) => new Date(time).toISOString();

const anyRuling = fc
  .tuple(
    fc.subarray(STROKE_IDS, { minLength: 1, maxLength: 4 }),
    anyPassage,
    fc.constantFrom('confirmed', 'corrected', 'dismissed')
  )
  .map(([strokeIds, passage, status]) =>
    verdictOn({ strokeIds, box, rawText: '', candidates: [] }, passage, status)
  );

const anyVerdicts = fc
  .array(fc.tuple(anyRuling, fc.integer({ min: 1, max: 3 })), { maxLength: 6 })
  .map((all) => all.map(([one, time], at) => ({ ...one, id: `v${at}`, createdAt: stamp(time) })));

const anyVisible = fc
  .subarray(STROKE_IDS, { maxLength: 6 })
  .map((erased) => new Set(STROKE_IDS.filter((id) => !erased.includes(id))));

function choose(verdicts, visible) {
  const strokes = [...visible].map((id) => ({ id, box, createdAt: stamp(0) }));
  return chooseReferences({ strokes, lines, verdicts, above: [] }).references;
}

test('tablets choose alike, in whatever order the verdicts reached them', () => {
  fc.assert(
    fc.property(anyVerdicts, anyVisible, (verdicts, visible) => {
      expect(choose([...verdicts].reverse(), visible)).toEqual(choose(verdicts, visible));
    }),
    RUNS
  );
});

test('every chip has visible ink of its own, none of it dismissed', () => {
  fc.assert(
    fc.property(anyVerdicts, anyVisible, (verdicts, visible) => {
      const references = choose(verdicts, visible);
      const dismissals = standingVerdicts(verdicts, visible).filter(
        (v) => v.status === 'dismissed'
      );
      const claimed = [...references, ...dismissals].flatMap(({ strokeIds }) => strokeIds);
      expect(claimed).toEqual([...new Set(claimed)].filter((id) => visible.has(id)));
      expect(references.every(({ id, strokeIds }) => strokeIds.includes(id))).toBe(true);
    }),
    RUNS
  );
});

test("the writer's verdict yields only to one of theirs that is no older", () => {
  fc.assert(
    fc.property(anyVerdicts, anyVisible, (verdicts, visible) => {
      const standing = standingVerdicts(verdicts, visible).filter((v) => v.source === 'user');
      for (const one of verdicts) {
        if (one.source !== 'user' || !one.strokeIds.some((id) => visible.has(id))) continue;
        expect(standing.some((v) => shareInk(v, one) && v.createdAt >= one.createdAt)).toBe(true);
      }
    }),
    RUNS
  );
});

test("a new verdict stands on any clock, unless it is the AI's on the writer's ink", () => {
  fc.assert(
    fc.property(anyVerdicts, anyRuling, fc.nat(5), (verdicts, ruling, now) => {
      const dated = dateVerdict(ruling, verdicts, now);
      const isRuledOn = verdicts.some((v) => v.source === 'user' && shareInk(v, ruling));
      expect(dated === null).toBe(ruling.source === 'ai' && isRuledOn);
      if (!dated) return;
      const standing = standingVerdicts([...verdicts, { ...dated, id: 'z' }], new Set(STROKE_IDS));
      expect(standing.map(({ id }) => id)).toContain('z');
    }),
    RUNS
  );
});

test('a reading shows exactly when its ink is whole and free of verdicts', () => {
  fc.assert(
    fc.property(anyVerdicts, anyVisible, (verdicts, visible) => {
      const standing = standingVerdicts(verdicts, visible);
      const free = lines
        .flatMap(({ mentions }) => mentions)
        .filter((one) => one.strokeIds.every((id) => visible.has(id)))
        .filter((one) => !standing.some((verdict) => shareInk(verdict, one)));
      const shown = choose(verdicts, visible).filter(({ source }) => source === 'device');
      expect(shown.map(({ rawText }) => rawText)).toEqual(free.map(({ rawText }) => rawText));
    }),
    RUNS
  );
});

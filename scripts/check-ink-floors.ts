// Reads the scorer's JSON from standard input, and fails when recognition has got worse.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

type Figures = Record<string, number>;

/** Each limit is a little short of what the bundled model reaches. */
const LIMITS: Record<string, { atLeast?: Figures; atMost: Figures }> = {
  acceptance: { atLeast: { rightPct: 94, flaggedPct: 96 }, atMost: { wrongLinks: 0 } },
  references: { atLeast: { rightPct: 94, oneTapPct: 98.8 }, atMost: { wrongLinks: 6 } },
  amended: { atLeast: { rightPct: 94 }, atMost: { wrongLinks: 1 } },
  pages: { atLeast: { rightPct: 95 }, atMost: { wrongLinks: 1, strayAmber: 2 } },
  invalid: { atLeast: { flaggedPct: 97 }, atMost: { wrongLinks: 3 } },
  lookalikes: { atMost: { wrongLinks: 0, strayAmber: 2 } },
  prose: { atMost: { wrongLinks: 0, strayAmber: 2, charErrorPct: 3.6 } },
  words: { atMost: { wrongLinks: 0, charErrorPct: 5 } },
  'real-pages': { atMost: { wrongLinks: 0, strayAmber: 0 } },
  written: {
    atLeast: { rightPct: 100, flaggedPct: 100 },
    atMost: { wrongLinks: 0, strayAmber: 0 },
  },
};

const scoresSchema = z.record(z.string(), z.record(z.string(), z.number()));

function readScores() {
  try {
    return scoresSchema.parse(JSON.parse(readFileSync(0, 'utf8')));
  } catch {
    console.error('Expected JSON on standard input, with a table of figures for each set of ink.');
    process.exit(2);
  }
}

const scores = readScores();
console.table(scores);
for (const [set, { atLeast = {}, atMost }] of Object.entries(LIMITS)) {
  for (const [figure, limit] of Object.entries({ ...atLeast, ...atMost })) {
    const value = scores[set]?.[figure];
    const isFloor = figure in atLeast;
    if (isFloor ? value >= limit : value <= limit) continue;
    console.error(
      `${set}: ${figure} is ${value ?? 'missing'}, and must be at ${isFloor ? 'least' : 'most'} ${limit}`
    );
    process.exitCode = 1;
  }
}

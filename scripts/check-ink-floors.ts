// Reads the scorer's JSON from standard input, and fails when recognition has got worse.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

type Figures = Record<string, number>;

/** Each limit is a little short of what the bundled model reaches. */
const LIMITS: Record<string, { atLeast?: Figures; atMost: Figures }> = {
  acceptance: { atLeast: { rightPct: 96, flaggedPct: 96 }, atMost: { wrongLinks: 0 } },
  references: { atLeast: { rightPct: 97, oneTapPct: 99.3 }, atMost: { wrongLinks: 2 } },
  amended: { atLeast: { rightPct: 97.5 }, atMost: { wrongLinks: 1 } },
  pages: { atLeast: { rightPct: 97.5 }, atMost: { wrongLinks: 2, strayAmber: 1 } },
  invalid: { atLeast: { flaggedPct: 98 }, atMost: { wrongLinks: 1 } },
  lookalikes: { atMost: { wrongLinks: 0, strayAmber: 1 } },
  prose: { atMost: { wrongLinks: 0, strayAmber: 1, charErrorPct: 2.9 } },
  words: { atMost: { wrongLinks: 0, charErrorPct: 3.5 } },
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

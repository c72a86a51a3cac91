// Reads the scorer's JSON from standard input, and fails when recognition has got worse.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Each limit is a little short of what the bundled model reaches. */
const LIMITS: Record<string, { atLeast?: Record<string, number>; atMost: Record<string, number> }> =
  {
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

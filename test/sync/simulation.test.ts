import { simulate } from './simulation/simulate';

const seeds = Array.from({ length: Number(process.env.SEEDS ?? 100) }, (_, seed) => seed);

test.each(seeds)('three tablets under faults keep every invariant, with seed %i', async (seed) => {
  await expect(simulate(seed)).resolves.toBeDefined();
});

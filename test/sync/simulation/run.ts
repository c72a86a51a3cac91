import { simulate } from './simulate';

/** The long run. `SEEDS` says how many, from `FIRST_SEED` on; a single one prints its steps. */
async function run() {
  const first = Number(process.env.FIRST_SEED ?? 0);
  const seeds = Number(process.env.SEEDS ?? 10_000);
  const trace = (action, tablet) => seeds === 1 && console.log(`Tablet ${tablet}: ${action}`);
  let violations = 0;
  let masked = 0;
  for (let done = 1; done <= seeds; done++) {
    const seed = first + done - 1;
    try {
      if ((await simulate(seed, trace)).wasMasked) masked++;
    } catch (error) {
      violations++;
      process.exitCode = 1;
      console.log(`Seed ${seed}: ${error.message}`);
    }
    if (done % 500 === 0 || done === seeds)
      console.log(`${done} seeds, ${violations} violations, ${masked} with a masked deletion`);
  }
}

run();

import { setImmediate } from 'node:timers/promises';

const STOPPED = new Error('Stopped');

/** Runs `work` one `pause` at a time. Where its calls overlap, the dice choose which goes on. */
export function inSteps(dice, work) {
  const paused = [];
  let outcome = null;
  const pause = () => new Promise((resolve, reject) => paused.push({ resolve, reject }));
  pause()
    .then(() => work(pause))
    .then(
      () => ({}),
      (error) => ({ error })
    )
    .then((end) => {
      outcome = end;
    });

  async function settle() {
    // Only pauses wait on anything but other promises, so one turn runs all that can run.
    await setImmediate();
    if (outcome?.error && outcome.error !== STOPPED) throw outcome.error;
    return outcome ? 'done' : 'paused';
  }

  return {
    step() {
      paused.splice(dice.below(paused.length), 1)[0].resolve();
      return settle();
    },
    stop() {
      for (const { reject } of paused.splice(0)) reject(STOPPED);
      return settle();
    },
  };
}

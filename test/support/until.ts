import { setTimeout as pause } from 'node:timers/promises';

/** Waits for a condition that sends no event. */
export async function until(condition: () => unknown) {
  const deadline = performance.now() + 45_000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await pause(20);
  }
}

import type { Pace } from '@/lib/pace';

/** Without a JIT, awaiting after every small step would cost more than the steps. */
const STEPS_PER_PAUSE = 8;

export async function eachPaced<T>(
  items: readonly T[],
  pace: Pace,
  step: (item: T, index: number) => void
) {
  for (let i = 0; i < items.length; i++) {
    if (i % STEPS_PER_PAUSE === 0) await pace();
    step(items[i], i);
  }
}

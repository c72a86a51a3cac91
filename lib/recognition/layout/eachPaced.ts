import type { Pace } from '@/lib/pace';

export async function eachPaced<T>(
  items: readonly T[],
  pace: Pace,
  step: (item: T, index: number) => void
) {
  for (let i = 0; i < items.length; i++) {
    // Without a JIT, awaiting nothing would cost as much as a small step.
    const pause = pace();
    if (pause) await pause;
    step(items[i], i);
  }
}

import type { Pace } from '@/lib/pace';
import { ALPHABET } from '@/lib/recognition/alphabet';
import { drawWindow } from '@/lib/recognition/features';
import type { PlacedLine } from '@/lib/recognition/featuresPlacement';
import { MARGIN_STEPS, WINDOW_STEPS } from '@/lib/recognition/featuresShape';
import type { InkNetwork } from './InkNetwork';

const CLASSES = ALPHABET.length;

/**
 * The probability of every class at every step of a line, step by step. Tablets cannot resize the
 * network's input, so a long line is read through overlapping windows.
 */
export async function scoreLine(
  network: InkNetwork,
  line: PlacedLine,
  pace: Pace
): Promise<Float32Array> {
  const scores = new Float32Array(line.steps * CLASSES);
  const lastStart = Math.max(0, line.steps - WINDOW_STEPS);
  for (let from = 0; from < line.steps;) {
    const start = Math.min(Math.max(0, from - MARGIN_STEPS), lastStart);
    const to = start === lastStart ? line.steps : start + WINDOW_STEPS - MARGIN_STEPS;
    await pace();
    const window = await network.run(drawWindow(line, start));
    scores.set(window.subarray((from - start) * CLASSES, (to - start) * CLASSES), from * CLASSES);
    from = to;
  }
  return scores;
}

import { unpaced } from '@/lib/pace';
import { ALPHABET } from '@/lib/recognition/alphabet';
import { drawWindow } from '@/lib/recognition/features';
import { placeLine } from '@/lib/recognition/featuresPlacement';
import { MARGIN_STEPS, VALUES_PER_STEP } from '@/lib/recognition/featuresShape';
import { scoreLine } from '@/services/recognition/scoreLine';
import { handwrite, tracesOf } from '@/test/support/handwriting';

/** Like a convolution, scores each step by the ink within a margin of it. */
async function sumNearbyInk(picture: Float32Array) {
  const scores = new Float32Array((picture.length / VALUES_PER_STEP) * ALPHABET.length);
  for (let step = 0; step * VALUES_PER_STEP < picture.length; step++) {
    const from = Math.max(0, step - MARGIN_STEPS + 1) * VALUES_PER_STEP;
    const nearby = picture.subarray(from, (step + MARGIN_STEPS) * VALUES_PER_STEP);
    scores[step * ALPHABET.length] = nearby.reduce((sum, value) => sum + value);
  }
  return scores;
}

const place = (text: string) => placeLine(tracesOf(handwrite(text)));

it.each([1, 2, 3, 4, 7])('scores %i references through windows as if in one piece', async (n) => {
  const line = place('Romans 8:28; '.repeat(n));
  const whole = drawWindow(line, 0, new Float32Array(line.steps * VALUES_PER_STEP));
  expect(await scoreLine({ run: sumNearbyInk }, line, unpaced)).toEqual(await sumNearbyInk(whole));
});

it('runs one window for a short line', async () => {
  const run = jest.fn(sumNearbyInk);
  await scoreLine({ run }, place('John 3:16'), unpaced);
  expect(run).toHaveBeenCalledTimes(1);
});

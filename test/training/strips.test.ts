import { ALPHABET } from '@/lib/recognition/alphabet';
import { VALUES_PER_STEP } from '@/lib/recognition/featuresShape';
import { typeset } from '@/training/composed/fonts';
import { phrase } from '@/training/composed/phrases';
import { distort } from '@/training/distortion';
import { seedRandom } from '@/training/random';
import { packStrips, SHAPE } from '@/training/strips';

function firstStrip(seed: string) {
  seedRandom(seed);
  const text = 'Jude 3:5';
  return packStrips(() => ({ text, ink: distort(typeset(text).ink) })).next().value;
}

describe('what the trainer is fed', () => {
  it('is a picture followed by the label of every line in it', () => {
    const label = firstStrip('a').slice(SHAPE.strip_steps * VALUES_PER_STEP);
    expect(label).toHaveLength(SHAPE.label_length);
    expect([...label].map((index) => ALPHABET[index]).join('')).toMatch(/^Jude 3:5( Jude 3:5)*$/);
  });

  it('depends on the seed alone', () => {
    expect(Buffer.compare(firstStrip('a'), firstStrip('a'))).toBe(0);
    expect(Buffer.compare(firstStrip('a'), firstStrip('b'))).not.toBe(0);
  });

  it('uses the whole alphabet and nothing else', () => {
    seedRandom('phrases');
    const used = new Set(Array.from({ length: 5000 }, phrase).join(''));
    expect(used).toEqual(new Set(ALPHABET.join('')));
  });
});

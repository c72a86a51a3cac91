import { createHash } from 'node:crypto';

const state = new Uint32Array(4);

const digest = (text: string) => createHash('md5').update(text).digest();

/** A number from 0 to 1 that depends only on the text. */
export const fractionOf = (text: string) => digest(text).readUInt32LE() / 2 ** 32;

export function seedRandom(seed: string) {
  digest(seed).copy(new Uint8Array(state.buffer));
}

/** Xorshift128, since `Math.random` cannot be seeded. */
function random() {
  const mixed = state[0] ^ (state[0] << 11);
  state[0] = state[1];
  state[1] = state[2];
  state[2] = state[3];
  state[3] ^= (state[3] >>> 19) ^ mixed ^ (mixed >>> 8);
  return state[3] / 2 ** 32;
}

export const chance = (probability: number) => random() < probability;

export const between = (low: number, high: number) => low + random() * (high - low);

export const integer = (low: number, high: number) => Math.floor(between(low, high + 1));

/** Bell-shaped around zero, and never past three deviations. */
export const noise = (deviation: number) => (random() + random() + random() - 1.5) * 2 * deviation;

/** A multiplier around one. */
export const factor = (deviation: number) => Math.exp(noise(deviation));

export const pick = <T>(items: ArrayLike<T>): T => items[integer(0, items.length - 1)];

/** Runs one of the makers, each as often as its weight says. */
export function oneOf<T>(...choices: [weight: number, make: () => T][]): T {
  let left = random() * choices.reduce((sum, [weight]) => sum + weight, 0);
  for (const [weight, make] of choices) {
    left -= weight;
    if (left < 0) return make();
  }
  return choices[0][1]();
}

export const several = <T>(low: number, high: number, make: () => T): T[] =>
  Array.from({ length: integer(low, high) }, make);

seedRandom('');

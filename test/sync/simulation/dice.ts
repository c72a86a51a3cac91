/** Seeded chance, from a 32-bit counter run through MurmurHash3's finalizer. */
export function createDice(seed: number) {
  let counter = Math.imul(seed, 0x2c1b3c6d);
  function fraction() {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (odds: number) => fraction() < odds,
    pick: (items) => items[below(items.length)],
    id: () => below(2 ** 32).toString(36),
    shuffled: (items) =>
      items
        .map((item) => [fraction(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
    /** One of the keys, with odds in proportion to its value. */
    weighted(weights: Record<string, number>) {
      let left = fraction() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((key) => {
        left -= weights[key];
        return left < 0;
      });
    },
  };
}

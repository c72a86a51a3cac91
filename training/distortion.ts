import { boundsOf, type Ink, mapInk, type Point, type Stroke, thin } from './ink';
import { between, chance, factor, integer, noise } from './random';

/** A smooth ripple across the plane, in a random direction. */
function ripple(amplitude: number, wavelength: number) {
  const angle = between(0, 2 * Math.PI);
  const perX = (2 * Math.PI * Math.cos(angle)) / wavelength;
  const perY = (2 * Math.PI * Math.sin(angle)) / wavelength;
  const phase = between(0, 2 * Math.PI);
  return (x: number, y: number) => amplitude * Math.sin(x * perX + y * perY + phase);
}

/** The same character as it might come out another time. `amount` is from 0 to 1. */
export function reshape(ink: Ink, amount: number): Ink {
  const { size } = boundsOf(ink);
  const stretch = factor(0.16 * amount);
  const slant = noise(0.12 * amount);
  const tilt = noise(0.1 * amount);
  const across = ripple(0.07 * amount * size, between(0.9, 2) * size);
  const down = ripple(0.07 * amount * size, between(0.9, 2) * size);
  return ink.map((stroke) => {
    const slipX = noise(0.035 * amount * size);
    const slipY = noise(0.03 * amount * size);
    return stroke.map(({ x, y }) => ({
      x: (x + across(x, y)) * stretch + y * slant + slipX,
      y: y + down(x, y) + x * tilt + slipY,
    }));
  });
}

/** Slants, stretches, bends and slopes a line that is about one unit high. */
function warp(ink: Ink): Ink {
  const amount = between(0, 1);
  const stretch = factor(0.17);
  const slant = noise(0.2) - 0.04;
  const slope = noise(chance(0.2) ? 0.2 : 0.04);
  const across = ripple(0.1 * amount, between(1.2, 3));
  const down = ripple(0.08 * amount, between(1.2, 3));
  const wander = ripple(0.16 * amount, between(5, 16));
  const swell = ripple(0.2 * amount, between(2, 10));
  return ink.map((stroke) => {
    const slipX = noise(0.02 * amount);
    const slipY = noise(0.025 * amount);
    return stroke.map(({ x, y }) => {
      const along = (x + across(x, y) + slipX) * stretch + y * slant;
      const below = y * (1 + swell(x, 0)) + down(x, y) + wander(x, 0) + slipY;
      return { x: along - below * slope, y: below + along * slope };
    });
  });
}

const near = ({ x, y }: Point, spread: number) => ({ x: x + noise(spread), y: y + noise(spread) });

/** A character from a pen that drags as it lands and lifts. */
export function addHooks(ink: Ink): Ink {
  const reach = 0.075 * boundsOf(ink).size;
  return ink.map((stroke) => [
    near(stroke[0], reach),
    ...stroke,
    near(stroke[stroke.length - 1], reach),
  ]);
}

/** Now and then a pen drags as it lands or lifts, skips, or draws a stroke from its other end. */
function fumble(stroke: Stroke): Ink {
  if (stroke.length < 4) return [stroke];
  if (chance(0.08)) return [stroke.toReversed()];
  if (chance(0.15)) return [[near(stroke[0], 0.06), ...stroke]];
  if (chance(0.15)) return [[...stroke, near(stroke[stroke.length - 1], 0.08)]];
  const skip = integer(2, stroke.length - 2);
  return chance(0.1) ? [stroke.slice(0, skip), stroke.slice(skip)] : [stroke];
}

/** An underline, or a speck from a neighbouring line. */
function strayMark(ink: Ink): Stroke {
  const { left, right, top, bottom } = boundsOf(ink);
  const start = { x: between(left, right), y: bottom + between(-0.05, 0.25) };
  if (chance(0.5)) return [start, near({ x: Math.min(start.x + 5, right) + 1, y: start.y }, 0.06)];
  const speck = chance(0.5) ? { x: start.x, y: bottom + 0.3 } : { x: start.x, y: top - 0.15 };
  return [speck, near(speck, 0.08)];
}

/** What another person, pen and tablet might have made of a line that is about one unit high. */
export function distort(original: Ink): Ink {
  let ink = chance(0.04) ? [...original, strayMark(original)] : original;
  if (chance(0.25)) ink = ink.flatMap(fumble);
  ink = warp(ink);
  if (chance(0.25)) {
    // Fast writing, sampled slowly.
    const stride = between(0.08, 0.3);
    ink = ink.map((stroke) => thin(stroke, () => stride * between(0.4, 1.3)));
  }
  if (chance(0.08)) {
    // Tiny writing, on a coarse grid.
    const cell = between(0.03, 0.11);
    const snap = (value: number) => Math.round(value / cell) * cell;
    ink = mapInk(ink, ({ x, y }) => ({ x: snap(x), y: snap(y) }));
  }
  return ink;
}

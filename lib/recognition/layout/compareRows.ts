import type { Box } from '@/contract/bodies';
import type { Row } from './row';

/** The steepest slope allowed for in writing that is too short to show its own. */
const UNSEEN_SLOPE = 0.3;

/** How two rows lie where they meet. Distances are in heights of the taller. */
interface Comparison {
  /** Along the writing; negative where one lies over the other. */
  gap: number;
  /** Across the writing, from middle to middle. */
  offset: number;
  /** How much of the offset may be only a slope. */
  leeway: number;
  /** The taller's height over the other's tallest letter, since "Ja" is followed by "mes". */
  sizeRatio: number;
}

export const gapBetween = (a: Box, b: Box) => Math.max(a.x, b.x) - Math.min(a.x + a.w, b.x + b.w);

export function compareRows(a: Row, b: Row): Comparison {
  const gap = gapBetween(a.box, b.box);
  const x = Math.max(a.box.x, b.box.x) - gap / 2;
  const bandA = a.bandAt(x);
  const bandB = b.bandAt(x);
  const height = Math.max(bandA.height, bandB.height);
  const lower = bandA.height < bandB.height ? a : b;
  const { slope, trust } = bandA.trust > bandB.trust ? bandA : bandB;
  const apart = bandB.x - bandA.x;
  return {
    gap: gap / height,
    offset: Math.abs(bandB.y - bandA.y - slope * apart) / height,
    leeway: (UNSEEN_SLOPE * (1 - trust) * Math.abs(apart)) / height,
    sizeRatio: height / Math.max(...lower.piecesAround(x).map(({ box }) => box.h)),
  };
}

import type { Ruling } from '@/contract/bodies';

/** Every page has this size, in page units. */
export const PAGE_WIDTH = 1024;
export const PAGE_HEIGHT = 1366;

export const MAX_PAGES = 200;

export const RULE_THICKNESS = 1;

const RULE_SPACING = { narrow: 32, medium: 44, wide: 56 };
const FIRST_RULE = 112;
const LAST_RULE = PAGE_HEIGHT - 40;

/** The y of each ruled line. */
export function ruleHeights(ruling: Ruling): number[] {
  if (ruling === 'none') return [];
  const spacing = RULE_SPACING[ruling];
  const length = Math.floor((LAST_RULE - FIRST_RULE) / spacing) + 1;
  return Array.from({ length }, (_, i) => FIRST_RULE + i * spacing);
}

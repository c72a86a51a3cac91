import { PURGE_AFTER_MS } from '@/contract/sync';
import { clamp } from '../clamp';

const DAY_MS = 24 * 60 * 60 * 1000;

export const DAYS_IN_TRASH = PURGE_AFTER_MS / DAY_MS;

/** From 1 to `DAYS_IN_TRASH`, even if the deleting tablet's clock was wrong or the purge is late. */
export function daysLeft(deletedAt: string, now: number): number {
  const daysGone = Math.floor((now - Date.parse(deletedAt)) / DAY_MS);
  return clamp(DAYS_IN_TRASH - daysGone, 1, DAYS_IN_TRASH);
}

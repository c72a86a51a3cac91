import { backoffMs, retryAfterMs } from '@/lib/sync/backoff';

test('waits double up to a minute, and luck takes off at most half', () => {
  expect([1, 2, 3, 6, 5000].map((failures) => backoffMs(failures, 0))).toEqual([
    2000, 4000, 8000, 60_000, 60_000,
  ]);
  expect(backoffMs(3, 1)).toBe(4000);
});

test.each([
  [null, 0],
  ['30', 30_000],
  ['Fri, 01 Jan 2027 00:02:00 GMT', 120_000],
  ['Thu, 01 Jan 2026 00:00:00 GMT', 0],
  ['soon', 0],
  ['99999999999', 900_000],
])('Retry-After %j asks for %i ms', (header, wait) => {
  expect(retryAfterMs(header, Date.UTC(2027, 0, 1))).toBe(wait);
});

import { test as base, expect } from '@playwright/test';
import { handOn } from './hand';

/** Fails a test in which the app throws, and offers a `hand` on the page. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const thrown = [];
    page.on('pageerror', (error) => thrown.push(error.stack || String(error)));
    await run(page);
    expect(thrown).toEqual([]);
  },
  hand: async ({ page }, run) => run(await handOn(page)),
});

export { expect };

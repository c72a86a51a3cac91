import { setTimeout as pause } from 'node:timers/promises';
import type { Page } from '@playwright/test';

/** Samples the page's heap after collections. `stop` resolves to the most bytes that it grew by. */
export async function watchHeap(page: Page, everyMs = 1000) {
  const cdp = await page.context().newCDPSession(page);
  async function used() {
    await cdp.send('HeapProfiler.collectGarbage');
    return (await cdp.send('Runtime.getHeapUsage')).usedSize;
  }

  const before = await used();
  let watching = true;
  const growth = (async () => {
    let most = before;
    for (; watching; await pause(everyMs)) most = Math.max(most, await used());
    return most - before;
  })();

  return {
    stop() {
      watching = false;
      return growth;
    },
  };
}

import type { Page } from '@playwright/test';

/** The address that `act` opens in a new tab. The tab is answered here, so no request goes out. */
export async function linkOpenedBy(page: Page, act: () => Promise<unknown>) {
  const context = page.context();
  const isElsewhere = (url: URL) => url.origin !== new URL(page.url()).origin;
  await context.route(isElsewhere, (route) => route.fulfill({ contentType: 'text/html' }));
  const [tab] = await Promise.all([context.waitForEvent('page'), act()]);
  await tab.waitForURL(/^http/);
  const address = tab.url();
  await tab.close();
  await context.unroute(isElsewhere);
  return address;
}

import type { Page } from '@playwright/test';
import { button } from './hand';

/** From the note list and back to it. */
export async function turnOnAi(page: Page, provider: string, key: string) {
  await button(page, 'More').click();
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'AI cleanup' }).click();
  await page.getByRole('radio', { name: provider }).click();
  await page.getByText(`Use ${provider} for AI cleanup?`).waitFor();
  await button(page, 'Turn on').click();
  await page.getByLabel('API key').fill(key);
  await button(page, 'Back').click();
}

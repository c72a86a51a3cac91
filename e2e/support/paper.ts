import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { PAGE_WIDTH } from '@/lib/ink/page';
import { sheetOfPaper } from './hand';

/** The darkest colour on screen within a few pixels of a place on a page, as `#RRGGBB`. */
export async function colorAt(page: Page, [x, y], number = 1) {
  const box = await sheetOfPaper(page, number).boundingBox();
  const scale = box.width / PAGE_WIDTH;
  const clip = { x: box.x + x * scale - 3, y: box.y + y * scale - 3, width: 7, height: 7 };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  const pixels = Array.from({ length: data.length / 4 }, (_, i) => data.subarray(4 * i, 4 * i + 3));
  const brightness = ([red, green, blue]) => red + green + blue;
  const [darkest] = pixels.sort((a, b) => brightness(a) - brightness(b));
  return `#${darkest.toString('hex').toUpperCase()}`;
}

export const expectColor = (page: Page, place, color: string, number = 1) =>
  expect.poll(() => colorAt(page, place, number)).toBe(color);

/** Makes the browser refuse every write to the database's file, or accept them again. */
export function setDiskFull(page: Page, full: boolean) {
  const patch = (refuse) => {
    const file = FileSystemSyncAccessHandle.prototype;
    self.realWrite ??= file.write;
    const fail = () => {
      throw new DOMException('No space', 'QuotaExceededError');
    };
    file.write = refuse ? fail : self.realWrite;
  };
  return Promise.all(page.workers().map((worker) => worker.evaluate(patch, full)));
}

/** The app objects to being closed for as long as an edit is unsaved. */
export const untilSaved = (page: Page) =>
  page.waitForFunction(() => dispatchEvent(new Event('beforeunload', { cancelable: true })));

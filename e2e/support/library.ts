import type { Locator, Page } from '@playwright/test';

const OPTIONS = 'Options for ';

const buttonsStarting = (page: Page, name: string) =>
  page.locator(`button[aria-label^=${JSON.stringify(name)}]:visible`);

export const card = (page: Page, title: string) => buttonsStarting(page, `${title}, `);

/** The titles of the mounted cards, in order. */
export async function listedTitles(page: Page) {
  const labels = await buttonsStarting(page, OPTIONS).evaluateAll((buttons) =>
    buttons.map(({ ariaLabel }) => ariaLabel)
  );
  return labels.map((label) => label.slice(OPTIONS.length));
}

const inkIn = (page: Page, uri: string) =>
  page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return data.some((level) => level < 160) ? 'ink' : 'no ink';
  }, uri);

/** What the thumbnail shows in each button in the window whose name starts with `name`. */
export async function inkInView(page: Page, name: string) {
  const uris = await buttonsStarting(page, name).evaluateAll((buttons) =>
    buttons
      .filter((button) => {
        const { top, bottom } = button.getBoundingClientRect();
        return bottom > 0 && top < window.innerHeight;
      })
      .map((button) => button.querySelector('img')?.src)
  );
  return Promise.all(uris.map((uri) => (uri ? inkIn(page, uri) : 'no picture')));
}

/** Looks at the middle of a page in the editor, clear of the desk and of anything that floats. */
export async function inkOnScreen(sheet: Locator) {
  const { x, y, width, height } = await sheet.boundingBox();
  const clip = { x: x + width / 4, y: y + height / 4, width: width / 2, height: height / 4 };
  const png = await sheet.page().screenshot({ clip });
  return inkIn(sheet.page(), `data:image/png;base64,${png.toString('base64')}`);
}

import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { WINDOWS } from './support/browser';
import { expect, test } from './support/fixtures';
import { button } from './support/hand';

/** Set `SCREENSHOTS` to a folder to tour every window in both themes, and keep a picture of each stop. */
const SCREENSHOTS = process.env.SCREENSHOTS;
const LOOKS = SCREENSHOTS
  ? Object.keys(WINDOWS).flatMap((window) => ['light', 'dark'].map((theme) => [window, theme]))
  : [
      ['portrait', 'light'],
      ['phone', 'dark'],
    ];

const CONTROLS = 'button, input, [role="switch"], [role="radio"], [role="slider"], [role="tab"]';

const tooSmall = (controls) =>
  controls
    .filter(
      ({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44
    )
    .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent);

for (const [window, colorScheme] of LOOKS) {
  test.describe(`${window}, ${colorScheme}`, () => {
    test.use({
      viewport: WINDOWS[window],
      colorScheme,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('every screen has thumb-sized controls and nothing that axe finds serious', async ({
      page,
    }) => {
      async function stop(name, ...buttons) {
        for (const label of buttons) await button(page, label).last().click();
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical'
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name
          )
          .toEqual([]);
        expect.soft(await page.locator(CONTROLS).evaluateAll(tooSmall), name).toEqual([]);
        if (SCREENSHOTS)
          await page.screenshot({
            path: join(SCREENSHOTS, `${window}-${colorScheme}-${name}.png`),
          });
      }
      test.slow();

      await page.goto('/');
      await button(page, 'New note').waitFor();
      await stop('no-notes');
      await stop('no-passages', 'Scripture index');
      await stop('no-query', 'Back', 'Search');

      await page.goto('/?samples');
      await button(page, /^No condemnation/).click();
      await button(page, /^Romans/)
        .first()
        .waitFor();
      await stop('editor');
      await stop('drawer', 'References');
      await stop('correction', /^Correct Romans/);
      await stop('menu', 'Close', 'Close', 'Page menu');
      await stop('ruling', 'Ruling');
      await stop('pages', 'Close', ...(window === 'phone' ? ['Page menu'] : []), 'All pages');
      await stop('rename', 'Close', /, rename$/);
      await stop('notes', 'Close', 'Back');
      await stop('tags', 'Options for No condemnation', 'Edit tags');
      await stop('index', 'Done', 'Scripture index');

      await button(page, 'Back').click();
      await button(page, 'Search').click();
      await page.getByRole('textbox').fill('grace');
      await button(page, /Word study/)
        .first()
        .waitFor();
      await stop('search');

      await stop('delete', 'Back', 'Options for No condemnation', 'Delete');
      await stop('trash', 'Delete', 'More', 'Trash');
      await stop('backup', 'Back', 'More', 'Backup');
      await stop('settings', 'Back', 'More', 'Settings');
      await page.getByRole('radio', { name: 'Custom template' }).click();
      await stop('template');
      await page.getByRole('switch', { name: 'AI cleanup' }).click();
      await stop('consent');
      await stop('ai', 'Turn on');
      await stop('about', 'About Jot & Tittle');
    });
  });
}

import AxeBuilder from '@axe-core/playwright';
import { denseNotes, writeBackupFile } from '@/test/support/backupFile';
import { handwrite } from '@/test/support/handwriting';
import { importBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, sheetOfPaper } from './support/hand';
import { card, inkInView, inkOnScreen, listedTitles } from './support/library';

async function openWith(page, notes) {
  const file = test.info().outputPath('notes.json');
  await writeBackupFile(file, notes);
  await page.goto('/');
  await importBackup(page, file);
}

async function chooseFor(page, title, action) {
  await button(page, `Options for ${title}`).click();
  await button(page, action).click();
}

const expectTitles = (page, titles) => expect.poll(() => listedTitles(page)).toEqual(titles);

async function expectAccessible(page) {
  // Contrast has its own test, and would be misjudged during a fade.
  const { violations } = await new AxeBuilder({ page }).disableRules('color-contrast').analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}

test('a double tap makes one note, whose card shows its ink on coming back', async ({
  page,
  hand,
}) => {
  await page.goto('/');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await button(page, 'New note').evaluate((newNote) => {
    newNote.click();
    newNote.click();
  });
  await button(page, 'Back').click();
  await expectTitles(page, ['Untitled']);
  await expect.poll(() => inkInView(page, 'Untitled')).toEqual(['no ink']);

  await card(page, 'Untitled').click();
  await sheetOfPaper(page).waitFor();
  await hand.draw(handwrite('Hi', { size: 120 }));
  await button(page, 'Back').click();
  await expect.poll(() => inkInView(page, 'Untitled')).toEqual(['ink']);
});

test('selecting the Psalms filter lists only the note tagged Psalms', async ({ page, hand }) => {
  await openWith(page, [{ title: 'Romans' }, { title: 'Shepherd' }]);
  const { x, y } = await card(page, 'Shepherd').boundingBox();
  await hand.touch('touchStart', [[x + 50, y + 50]]);
  await button(page, 'Edit tags').waitFor();
  await hand.touch('touchEnd');
  await button(page, 'Edit tags').tap();
  await page.getByLabel('Add a tag').fill('Psalms');
  await button(page, 'Create “Psalms”').click();
  await button(page, 'Color of Psalms').click();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await button(page, 'Psalms').click();
  await expectTitles(page, ['Shepherd']);
  await expectAccessible(page);

  await chooseFor(page, 'Shepherd', 'Edit tags');
  await button(page, 'Remove Psalms').click();
  await button(page, 'Done').click();
  await expect(page.getByText('No notes with this tag')).toBeVisible();
  await button(page, 'All').click();
  await expectTitles(page, ['Shepherd', 'Romans']);
});

test('a renamed, deleted and restored note survives a reload', async ({ page }) => {
  const title = '<b>מזמור</b> 23 & {{days}}';
  await openWith(page, [{ title: 'Shepherd', pages: [handwrite('Hi', { size: 120 })] }]);
  await chooseFor(page, 'Shepherd', 'Rename');
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.keyboard.press('Enter');

  await chooseFor(page, title, 'Delete');
  await expect(page.getByText(`Delete “${title}”?`)).toBeVisible();
  await button(page, 'Cancel').click();
  await chooseFor(page, title, 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await page.reload();
  await button(page, 'More').click();
  await button(page, 'Trash').click();
  await expect(page.getByText('30 days left')).toBeVisible();
  await expectAccessible(page);
  await button(page, `Restore ${title}`).click();
  await button(page, 'Go to notes').click();
  await expect.poll(() => inkInView(page, title)).toEqual(['ink']);
});

test('after 500 cards and the pages of a 200-page note, no thumbnail or page is blank', async ({
  page,
}) => {
  const [long] = denseNotes(1, 200, 2);
  await openWith(page, [...denseNotes(499, 1, 2), { ...long, title: 'Note 500' }]);

  async function scrollThrough(name, last) {
    await page.mouse.move(512, 700);
    const allInked = () =>
      expect.poll(async () => [...new Set(await inkInView(page, name))]).toEqual(['ink']);
    await allInked();
    while (!(await last.isVisible())) {
      await page.mouse.wheel(0, 5000);
      await allInked();
    }
    await last.click();
  }

  await scrollThrough('Note ', card(page, 'Note 500'));
  await button(page, 'All pages').click();
  await scrollThrough('Go to page ', button(page, 'Go to page 200'));
  await expect.poll(() => inkOnScreen(sheetOfPaper(page, 200))).toBe('ink');

  await button(page, 'Back').click();
  await expect(card(page, 'Note 500')).toBeInViewport();
  expect((await listedTitles(page)).length).toBeLessThan(50);
});

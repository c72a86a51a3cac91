import { handwrite, penStroke } from '@/test/support/handwriting';
import { exportBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, newNote, sheetOfPaper } from './support/hand';
import { linkOpenedBy } from './support/links';

const chips = (page) => sheetOfPaper(page).getByRole('button', { name: /\d/ });

async function expectChips(page, ...names: string[]) {
  const shown = () => chips(page).evaluateAll((all) => all.map((chip) => chip.ariaLabel));
  await expect.poll(shown).toEqual(names);
}

async function middleOf(page, name: string) {
  const { x, y, width, height } = await button(page, name).boundingBox();
  return [x + width / 2, y + height / 2];
}

async function press(page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page.getByRole('dialog'), name).click();
}

const loop = (left, top, right, bottom) =>
  penStroke(
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
      [left, top],
    ],
    20
  );

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('a clear reference gets a chip beside its ink, which a pen opens', async ({ page, hand }) => {
  await newNote(page);
  await hand.draw(handwrite('John 3:16', { x: 300, y: 400 }));
  await expectChips(page, 'John 3:16');

  const chip = await middleOf(page, 'John 3:16');
  const ink = (await hand.onPage())([380, 386]);
  expect(Math.hypot(chip[0] - ink[0], chip[1] - ink[1])).toBeLessThan(80);
  const tap = () => hand.pen('mousePressed', chip).then(() => hand.pen('mouseReleased', chip));
  expect(await linkOpenedBy(page, tap)).toBe('https://www.bible.com/bible/1/JHN.3.16');
});

test('tapped dots are read, and survive a reload with their chip', async ({ page, hand }) => {
  const ink = handwrite('Phil 4:13');
  expect(ink.filter((stroke) => stroke.length === 1)).toHaveLength(3);
  await newNote(page);
  await hand.draw(ink);
  await expectChips(page, 'Philippians 4:13');
  await page.reload();
  await expectChips(page, 'Philippians 4:13');
  await button(page, 'Back').click();
  expect((await exportBackup(page)).strokes).toHaveLength(ink.length);
});

test('an invalid reference is amber until it is corrected', async ({ page, hand }) => {
  await newNote(page);
  await hand.draw(handwrite('Jude 3:5'));
  await button(page, 'Check Jude 3:5').click();
  await expect(page.getByText('Jude has 1 chapter')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await press(page, '1', 'Confirm');
  await expectChips(page, 'Jude 1:5');

  await button(page, 'Lasso').click();
  await hand.draw([loop(60, 120, 400, 240)]);
  await button(page, 'Delete').click();
  await expectChips(page);
  await button(page, 'Undo').click();
  await expectChips(page, 'Jude 1:5');

  await button(page, 'Back').click();
  expect((await exportBackup(page)).references).toMatchObject([
    { book: 'JUD', chapter: 1, verseStart: 5, status: 'corrected', source: 'user' },
  ]);
});

test('a custom template is checked, previewed and opened', async ({ page, hand }) => {
  await button(page, 'More').click();
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Custom template' }).click();
  await page.getByLabel('Link template').fill('example.test/{ref}');
  await expect(page.getByText('Start with a scheme')).toBeVisible();
  await page.getByLabel('Link template').fill('https://example.test/{abbr}.{chapter}.{verse}');
  await expect(page.getByText('https://example.test/JHN.3.16')).toBeVisible();
  await expect(page.getByText('https://example.test/ROM.8.28')).toBeVisible();
  await button(page, 'Back').click();

  await newNote(page);
  await hand.draw(handwrite('Romans 8:28'));
  await expectChips(page, 'Romans 8:28');
  const link = await linkOpenedBy(page, () => button(page, 'Romans 8:28').tap());
  expect(link).toBe('https://example.test/ROM.8.28');
});

test('a long press corrects a plain chip, and the drawer dismisses it', async ({ page, hand }) => {
  await newNote(page);
  await hand.draw(handwrite('John 3:16'));
  await expectChips(page, 'John 3:16');
  const chip = await middleOf(page, 'John 3:16');
  await hand.pen('mousePressed', chip);
  await button(page, 'Confirm').waitFor();
  await hand.pen('mouseReleased', chip);

  await press(page, /^Book/, 'Old Testament', 'Genesis', '5', '1');
  await expect(page.getByText('Genesis has 50 chapters')).toBeVisible();
  await press(page, /^Chapter/, '1', /^To/, '2', 'Colon', '3', 'Confirm');
  await expectChips(page, 'Genesis 1:16-2:3');

  await button(page, 'References').click();
  await button(page, 'Correct Genesis 1:16-2:3').click();
  await press(page, 'Dismiss');
  await expect(page.getByText('No references yet')).toBeVisible();
  await button(page, 'Undo dismissal').click();
  await expectChips(page, 'Genesis 1:16-2:3');
});

test('lassoed ink can be linked to any passage', async ({ page, hand }) => {
  await newNote(page);
  await hand.draw(handwrite('shepherd'));
  await button(page, 'Lasso').click();
  await hand.draw([loop(60, 120, 400, 240)]);
  await button(page, 'Link a passage').click();
  await press(page, /^Book/, 'Old Testament', 'Psalms', '2', '3', /^From/, '1', 'Confirm');
  await expectChips(page, 'Psalm 23:1');
});

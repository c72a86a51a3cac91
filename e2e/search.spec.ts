import AxeBuilder from '@axe-core/playwright';
import { writeBackupFile } from '@/test/support/backupFile';
import { handwrite } from '@/test/support/handwriting';
import { importBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, newNote, sheetOfPaper } from './support/hand';

const NOTES = [
  { title: 'Morning', passage: 'Romans 8:28', words: 'steadfast promise' },
  { title: 'Evening', passage: 'Romans 8', words: 'adoption' },
  { title: 'Midweek', passage: 'John 3:16', words: 'eternal promise' },
];

const hits = (page) => page.getByRole('button', { name: /^(Morning|Evening|Midweek),/ });

const expectHits = (page, titles: string[]) =>
  expect(hits(page)).toHaveText(titles.map((title) => new RegExp(title)));

const expectAccessible = async (page) =>
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations
  ).toEqual([]);

test('three handwritten notes are found by passage and by word', async ({ page, hand }) => {
  await page.goto('/');
  for (const { title, passage, words } of NOTES) {
    await newNote(page);
    await button(page, /Untitled/).click();
    await page.getByRole('textbox').fill(title);
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await hand.draw(handwrite(`${passage}\n${words}`, { step: 8 }));
    await expect(button(page, passage)).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Search').click();
  const field = page.getByRole('textbox');
  await expect(field).toBeFocused();
  await field.pressSequentially('rom 8');
  await expectHits(page, ['Evening', 'Morning']);
  await field.fill('PROMISE');
  await expectHits(page, ['Midweek', 'Morning']);
  await expect(hits(page).first().locator('path').first()).toBeAttached();
  await expectAccessible(page);
  await field.fill('%');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await field.fill('steadfast');
  await expectHits(page, ['Morning']);
  await hits(page).click();
  await button(page, /^References/).click();
  await button(page, 'Also in 1 other note').click();
  await button(page, /^Evening, Romans 8,/).click();
  await expect(button(page, 'Romans 8')).toBeVisible();
  await button(page, 'Back').click();

  await expect(button(page, 'Romans 8:28')).toBeVisible();
  await button(page, 'Eraser').click();
  await hand.draw(
    [235, 245, 254].map((y) => [
      [90, y],
      [600, y],
    ])
  );
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('imported notes are read unopened, and the index opens them at their ink', async ({
  page,
}) => {
  await page.goto('/scripture');
  await expect(page.getByText('No passages yet')).toBeVisible();
  await button(page, 'Go to notes').click();
  const file = test.info().outputPath('notes.json');
  await writeBackupFile(
    file,
    NOTES.map(({ title, passage }) => ({ title, pages: [[], [], handwrite(passage, { y: 700 })] }))
  );
  await importBackup(page, file);

  await button(page, 'Scripture index').click();
  await expect(button(page, 'John, 1 mention')).toBeVisible();
  await button(page, 'Romans, 2 mentions').click();
  await button(page, 'Romans 8, 2 mentions').click();
  await expect(page).toHaveURL(/scripture\/ROM\/8$/);
  await expectHits(page, ['Evening', 'Morning']);
  await expectAccessible(page);
  await hits(page).last().click();
  await expect(sheetOfPaper(page, 3)).toBeInViewport();
  await expect(button(page, 'Romans 8:28')).toBeInViewport();

  await page.goto('/scripture/ROM/99');
  await expectHits(page, ['Evening', 'Morning']);
  await page.goto('/scripture/nowhere/x');
  await expectHits(page, ['Midweek']);
});

import { readFileSync } from 'node:fs';
import { denseNotes, writeBackupFile } from '@/test/support/backupFile';
import { handwrite } from '@/test/support/handwriting';
import { chooseFile, downloadBackup, exportBackup, mergeFile, openBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, newNote } from './support/hand';

const parsed = (file) => JSON.parse(readFileSync(file, 'utf8'));

const summary = (page) => page.getByRole('status').filter({ hasText: 'skipped' });

test('a deleted note comes back from a backup, with its strokes', async ({ page, hand }) => {
  const ink = handwrite('Amen');
  await page.goto('/');
  await newNote(page);
  await hand.draw(ink);
  await button(page, 'Back').click();
  await openBackup(page);
  await expect(page.getByText('No backup has been made')).toBeVisible();
  const file = await downloadBackup(page);
  await expect(page.getByText('Last backup: ')).toBeVisible();
  expect(parsed(file).strokes).toHaveLength(ink.length);

  await button(page, 'Back').click();
  await button(page, 'Options for Untitled').click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').waitFor();
  await button(page, 'Delete').click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await openBackup(page);
  for (const counts of ['1 new 0 updated 0 skipped', '0 new 0 updated 1 skipped']) {
    await chooseFile(page, file);
    await expect(summary(page)).toHaveText(counts);
    await expect(button(page, 'Import')).toBeDisabled();
    await button(page, 'Merge').click();
    await expect(button(page, 'Import')).toBeEnabled();
  }
  await button(page, 'Back').click();
  await expect(button(page, /^Untitled/)).toBeVisible();
  expect((await exportBackup(page)).strokes).toEqual(parsed(file).strokes);
});

test('neither a cut-off file nor a merge cut short by a reload changes anything', async ({
  page,
}) => {
  const file = test.info().outputPath('backup.json');
  await writeBackupFile(file, denseNotes(3, 5));
  await page.goto('/backup');
  const buffer = readFileSync(file).subarray(0, 2_500_000);
  await chooseFile(page, { name: 'cut.json', mimeType: 'application/json', buffer });
  await expect(page.getByRole('alert')).toContainText(/This file isn't a valid backup.*cut off/);

  await chooseFile(page, file);
  await button(page, 'Merge').waitFor();
  await page.evaluate(() => {
    const partWay = '[aria-label="Merging"]:not([aria-valuenow="0"])';
    const watch = new MutationObserver(() => {
      if (!document.querySelector(partWay)) return;
      // The database hears nothing more, however long the reload takes.
      Worker.prototype.postMessage = () => {};
      window.cutOff = true;
    });
    watch.observe(document.body, { subtree: true, attributes: true });
  });
  await button(page, 'Merge').click();
  await page.waitForFunction(() => window.cutOff);
  await page.reload();
  expect(parsed(await downloadBackup(page))).toMatchObject({ notes: [], pages: [], strokes: [] });

  await mergeFile(page, file);
  const inkOf = (backup) => parsed(backup).strokes.map(({ id, packedPoints }) => id + packedPoints);
  expect(inkOf(await downloadBackup(page)).sort()).toEqual(inkOf(file).sort());
});

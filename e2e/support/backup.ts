import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button } from './hand';

/** Large files take minutes, so only the test's own limit applies. */
const PATIENT = { timeout: 0 };

/** From the note list. */
export async function openBackup(page: Page) {
  await button(page, 'More').click();
  await button(page, 'Backup').click();
}

/** On the Backup screen. `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page: Page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await chooser).setFiles(file);
}

/** On the Backup screen. Resolves once the merge has committed. */
export async function mergeFile(page: Page, file) {
  await chooseFile(page, file);
  await button(page, 'Merge').click(PATIENT);
  await page.getByRole('button', { name: 'Import', exact: true, disabled: false }).waitFor(PATIENT);
}

/** On the Backup screen. Resolves to the downloaded file's path. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download', PATIENT);
  await button(page, 'Export all notes').click();
  return (await download).path();
}

/** From the note list and back to it. */
export async function importBackup(page: Page, file) {
  await openBackup(page);
  await mergeFile(page, file);
  await button(page, 'Back').click();
}

/** From the note list and back to it. Resolves to the parsed file. */
export async function exportBackup(page: Page) {
  await openBackup(page);
  const file = await downloadBackup(page);
  await button(page, 'Back').click();
  return JSON.parse(readFileSync(file, 'utf8'));
}

import { unpackPoints } from '@/lib/ink/packing';
import { writeBackupFile } from '@/test/support/backupFile';
import { path } from '@/test/support/stage';
import { inkColors, paper } from '@/theme/paper';
import { exportBackup, importBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, newNote, sheetOfPaper } from './support/hand';
import { colorAt, expectColor, setDiskFull, untilSaved } from './support/paper';

const LINE = path(100, 310, 200, 310, 300, 310);
const ON_LINE = [200, 310];
const LOWER_LINE = path(100, 530, 200, 530, 300, 530);
const ON_LOWER_LINE = [200, 530];

const topOf = async (page, number = 1) => (await sheetOfPaper(page, number).boundingBox()).y;

async function storedStrokes(page) {
  await button(page, 'Back').click();
  return (await exportBackup(page)).strokes;
}

async function openLongNote(page, pageCount) {
  const file = test.info().outputPath('long.json');
  await writeBackupFile(file, [{ title: 'Long', pages: Array(pageCount).fill([LINE]) }]);
  await importBackup(page, file);
  await button(page, /^Long/).click();
  await sheetOfPaper(page).waitFor();
}

test.beforeEach(({ page }) => page.goto('/'));

test('a title changed in the header shows in the list at once', async ({ page }) => {
  await newNote(page);
  await button(page, 'Untitled, rename').click();
  await page.getByRole('textbox').fill('Advent sermon');
  await page.keyboard.press('Enter');
  await button(page, 'Back').click();
  await expect(button(page, 'New note')).toBeVisible();
  await expect(button(page, /^Advent sermon/)).toBeVisible();
});

test('a finger scrolls, and draws only once that is turned on', async ({ page, hand }) => {
  await newNote(page);
  const top = await topOf(page);
  await hand.slide([[500, 900]], [[500, 600]]);
  await expect.poll(() => topOf(page)).toBeLessThan(top - 100);
  expect(await storedStrokes(page)).toEqual([]);

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Finger drawing' }).click();
  await button(page, 'Back').click();
  await newNote(page);
  await hand.slide([[500, 900]], [[500, 600]]);
  expect(await topOf(page)).toBe(top);
  expect(await storedStrokes(page)).toHaveLength(1);
});

test('a palm, resting first or landing mid-stroke, leaves the ink and the page alone', async ({
  page,
  hand,
}) => {
  await newNote(page);
  const top = await topOf(page);
  await hand.touch('touchStart', [[500, 700]]);
  await hand.draw([LINE]);
  await hand.touch('touchMove', [[500, 670]]);
  await hand.draw([LOWER_LINE]);
  await hand.touch('touchEnd');

  await hand.pen('mousePressed', [100, 800]);
  await hand.touch('touchStart', [[300, 900]]);
  await hand.pen('mouseMoved', [120, 810]);
  await hand.touch('touchMove', [[330, 830]]);
  await hand.touch('touchCancel');
  await hand.pen('mouseMoved', [140, 800]);
  await hand.pen('mouseReleased', [140, 800]);

  expect(await topOf(page)).toBe(top);
  const strokes = await storedStrokes(page);
  expect(strokes.map(({ packedPoints }) => unpackPoints(packedPoints).length / 4)).toEqual([
    3, 3, 3,
  ]);
});

test('ink added to a long note outlives leaving at once, and a reload', async ({ page, hand }) => {
  await openLongNote(page, 50);
  await hand.draw([LOWER_LINE]);
  await button(page, 'Back').click();
  await button(page, /^Long/).click();
  await hand.draw([path(600, 310)]);
  await untilSaved(page);
  await page.reload();
  for (const place of [ON_LINE, ON_LOWER_LINE, [600, 310]])
    await expectColor(page, place, inkColors.black);
});

test('a full disk shows a lasting warning, and the ink is saved once there is room', async ({
  page,
  hand,
}) => {
  await openLongNote(page, 1);
  await setDiskFull(page, true);
  await hand.draw([LOWER_LINE]);
  const warning = page.getByText('Your latest changes are not saved yet');
  await expect(warning).toBeVisible();
  await expectColor(page, ON_LOWER_LINE, inkColors.black);
  await button(page, 'Back').click();
  await expect(warning).toBeVisible();

  await setDiskFull(page, false);
  await expect(warning).toBeHidden();
  await page.reload();
  expect((await exportBackup(page)).strokes).toHaveLength(2);
});

test('a second tab explains itself, and works once the first has closed', async ({
  page,
  context,
}) => {
  await newNote(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Retry').click();
  await expect(button(second, /^Untitled/)).toBeVisible();
});

test('highlights lie evenly under the ink, and can be erased without it', async ({
  page,
  hand,
}) => {
  await newNote(page);
  await hand.draw([LINE]);
  await button(page, 'Highlighter').click();
  const highlight = path(100, 310, 500, 310);
  await hand.draw([highlight, highlight, highlight, LOWER_LINE]);
  await expect.poll(() => colorAt(page, ON_LOWER_LINE)).not.toBe(paper.sheet);
  await expect(async () =>
    expect(await colorAt(page, [450, 310])).toBe(await colorAt(page, ON_LOWER_LINE))
  ).toPass();
  await expectColor(page, ON_LINE, inkColors.black);

  await button(page, 'Eraser').click();
  await button(page, 'Highlights only').click();
  await hand.draw([path(200, 250, 200, 350)]);
  await expectColor(page, [450, 310], paper.sheet);
  await expectColor(page, ON_LINE, inkColors.black);
});

test('lassoed ink can be moved, recoloured, duplicated and deleted, and all of it undone', async ({
  page,
  hand,
}) => {
  await newNote(page);
  await hand.draw([LINE]);
  await page.keyboard.press('l');
  await hand.draw([path(60, 260, 340, 260, 340, 360, 60, 360), [ON_LINE, ON_LOWER_LINE]]);
  await button(page, 'Recolor').click();
  await button(page.getByLabel('Selected ink'), 'Red').click();
  await button(page, 'Duplicate').click();
  await expectColor(page, [224, 554], inkColors.red);
  await button(page, 'Delete').click();
  await expectColor(page, ON_LOWER_LINE, inkColors.red);
  await expectColor(page, ON_LINE, paper.sheet);

  for (let step = 0; step < 4; step++) await page.keyboard.press('Control+z');
  await expectColor(page, ON_LINE, inkColors.black);
  await expectColor(page, ON_LOWER_LINE, paper.sheet);
});

test('each tool keeps its own width and colour across a restart', async ({ page, hand }) => {
  await newNote(page);
  await button(page, 'Purple').click();
  await page.getByRole('slider', { name: 'Width' }).press('ArrowRight');
  await button(page, 'Shape').click();
  await button(page, 'Oval').click();
  await button(page, 'Green').click();
  await page.reload();
  await hand.draw([LINE]);
  await button(page, 'Shape').click();
  await hand.draw([path(400, 400, 600, 500)]);
  expect(await storedStrokes(page)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ tool: 'pen', color: inkColors.purple, width: 3 }),
      expect.objectContaining({ shapeKind: 'oval', color: inkColors.green, width: 2.5 }),
    ])
  );
});

test('a 200-page note shows every page, takes no more, and reopens where it was left', async ({
  page,
  hand,
}) => {
  await openLongNote(page, 200);
  await hand.draw([LOWER_LINE]);
  await page.mouse.move(500, 700);
  for (const number of [41, 81, 121, 161]) {
    await page.mouse.wheel(0, 40 * 1326);
    await expectColor(page, ON_LINE, inkColors.black, number);
  }
  await button(page, 'Page menu').click();
  await button(page, 'Add page').click();
  await expect(page.getByText('A note can have up to 200 pages')).toBeVisible();

  await button(page, 'Undo').click();
  await expectColor(page, ON_LOWER_LINE, paper.sheet, 1);

  await page.keyboard.press('End');
  await sheetOfPaper(page, 200).waitFor();
  await button(page, 'Back').click();
  await page.reload();
  await button(page, /^Long/).click();
  await expect(sheetOfPaper(page, 200)).toBeVisible();
});

test('the page grid inserts, reorders, deletes and jumps', async ({ page }) => {
  await openLongNote(page, 1);
  await button(page, 'All pages').click();
  for (const [number, action] of [
    [1, 'Insert page after'],
    [1, 'Insert page before'],
    [1, 'Delete page'],
    [1, 'Move'],
  ]) {
    await button(page, `Options for page ${number}`).click();
    await button(page, action).click();
  }
  await button(page, 'Move to place 2').click();
  await expect(button(page, /^Go to page/)).toHaveCount(2);
  await button(page, 'Go to page 2').click();
  await expectColor(page, ON_LINE, inkColors.black, 2);
});

test('a pinch zooms to four times, where a hairline is still full black', async ({
  page,
  hand,
}) => {
  await newNote(page);
  for (let step = 0; step < 3; step++) await page.getByRole('slider').press('ArrowLeft');
  await hand.draw([path(400, 620, 600, 620)]);
  await hand.slide(path(450, 730, 570, 730), path(100, 730, 920, 730));
  await expect
    .poll(async () => (await sheetOfPaper(page).boundingBox()).width)
    .toBeCloseTo(4 * 976, 0);
  await expectColor(page, [500, 620], inkColors.black);
});

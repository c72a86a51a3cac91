import { PNG } from 'pngjs';
import { createDice } from '@/test/sync/simulation/dice';
import { downloadBackup, importBackup, openBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, newNote, sheetOfPaper } from './support/hand';
import { setDiskFull, untilSaved } from './support/paper';

const ACTIONS = Number(process.env.STRESS_ACTIONS ?? 100);
const CELL = 40;
/** Storing a point rounds it, which can tip a few pixels of a cell. */
const PIXELS_OF_ROUNDING = 30;

/** The number of inked pixels in each cell of the first page, as a fresh load would frame it. */
async function inkOnFirstPage(page) {
  await page.keyboard.press('0');
  await page.keyboard.press('Home');
  const clip = await sheetOfPaper(page).boundingBox();
  const { data, width } = PNG.sync.read(
    await page.screenshot({ clip, style: '[role="group"], [role="alert"] { opacity: 0 }' })
  );
  const cells = [];
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    const cell =
      Math.floor(pixel / width / CELL) * Math.ceil(width / CELL) +
      Math.floor((pixel % width) / CELL);
    cells[cell] = (cells[cell] ?? 0) + (255 - data[4 * pixel + 2]) / 255;
  }
  return cells;
}

async function expectSameInk(page, expected) {
  const difference = async () =>
    Math.max(...(await inkOnFirstPage(page)).map((ink, cell) => Math.abs(ink - expected[cell])));
  await sheetOfPaper(page).waitFor();
  await expect.poll(difference).toBeLessThan(PIXELS_OF_ROUNDING);
}

test.use({ viewport: { width: 620, height: 960 } });

test('after random use, the screen, the database and a backup show the same ink', async ({
  page,
  hand,
  context,
  browser,
}) => {
  test.setTimeout(120_000 + 3000 * ACTIONS);
  const { below, pick, weighted, chance } = createDice(Number(process.env.STRESS_SEED ?? 1));
  const somewhere = () => [below(620), 120 + below(660)];

  async function drag(tool, corners) {
    await page.keyboard.press(tool);
    const points = Array.from({ length: corners }, somewhere);
    await Promise.all([
      ...points.map((point, i) => hand.pen(i ? 'mouseMoved' : 'mousePressed', point)),
      hand.pen('mouseReleased', points.at(-1)),
    ]);
  }

  async function recover() {
    await Promise.all([setDiskFull(page, false), context.setOffline(false)]);
    await untilSaved(page);
  }

  const actions = {
    write: () => drag(pick(['p', 'p', 'h', 's']), 1 + below(4)),
    erase: () => drag('e', 1),
    lasso: () => drag('l', 5).then(() => drag('l', 2)),
    key: () =>
      page.keyboard.press(
        pick(['Control+z', 'Control+y', 'Control+d', 'Delete', '+', '0', 'Home'])
      ),
    scroll: () =>
      hand.slide([somewhere()], [somewhere()], 2).then(() => page.keyboard.press('PageUp')),
    disk: () => setDiskFull(page, chance(0.5)),
    network: () => context.setOffline(chance(0.5)),
    reopen: () =>
      setDiskFull(page, false)
        .then(() => button(page, 'Back').click())
        .then(() => button(page, /^Untitled/).click()),
    reload: () => recover().then(() => page.reload()),
  };
  const weights = {
    write: 40,
    erase: 8,
    lasso: 12,
    key: 20,
    scroll: 4,
    disk: 7,
    network: 4,
    reopen: 3,
    reload: 2,
  };

  // A stray tap on a chip or the selection's bar opens a sheet.
  await page.addLocatorHandler(page.getByRole('dialog'), () => page.keyboard.press('Escape'));
  await page.goto('/');
  await newNote(page);
  for (let done = 0; done < ACTIONS; done++) {
    await page
      .getByLabel(/^Page \d+$/)
      .first()
      .waitFor();
    await actions[weighted(weights)]();
  }
  await button(page, 'Pen').click();
  await recover();
  let shown = [];
  await expect(async () => {
    const before = shown;
    shown = await inkOnFirstPage(page);
    expect(shown).toEqual(before);
  }).toPass({ intervals: [1500] });
  expect(Math.max(...shown) - Math.min(...shown)).toBeGreaterThan(3 * PIXELS_OF_ROUNDING);

  await page.removeLocatorHandler(page.getByRole('dialog'));
  await page.reload();
  await expectSameInk(page, shown);

  await button(page, 'Back').click();
  await openBackup(page);
  const restored = await browser.newPage();
  await restored.goto('/');
  await importBackup(restored, await downloadBackup(page));
  await button(restored, /^Untitled/).click();
  await expectSameInk(restored, shown);
  await restored.close();
});

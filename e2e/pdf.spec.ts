import { createCanvas, loadImage } from '@napi-rs/canvas';
import { PAGE_HEIGHT, PAGE_WIDTH, ruleHeights } from '@/lib/ink/page';
import { writeBackupFile } from '@/test/support/backupFile';
import { handwrite } from '@/test/support/handwriting';
import { strokeThrough } from '@/test/support/notes';
import { mergeFile } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, sheetOfPaper } from './support/hand';
import { printDialogOn } from './support/pdf';

/** Imports the note and opens it. Resolves to a function that exports it. */
async function openNote(page, note) {
  const dialog = await printDialogOn(page);
  const file = test.info().outputPath('note.json');
  const [{ noteId }] = await writeBackupFile(file, [note]);
  await page.goto('/backup');
  await mergeFile(page, file);
  await page.goto(`/note/${noteId}`);
  return async () => {
    await button(page, 'Page menu').click();
    await button(page, 'Export PDF').click();
    return dialog.save();
  };
}

/** The `[x, y]` of the pixels whose colour passes `wanted`. */
function pixelsOf(picture, wanted, [left, top, width, height] = [0, 0, PAGE_WIDTH, PAGE_HEIGHT]) {
  const { data } = picture.getImageData(left, top, width, height);
  const found = [];
  for (let at = 0; at < width * height; at++)
    if (wanted(data[4 * at], data[4 * at + 1], data[4 * at + 2]))
      found.push([left + (at % width), top + Math.floor(at / width)]);
  return found;
}

const isInk = (...channels) => Math.max(...channels) < 150;
const isYellow = (red, _green, blue) => red > 230 && blue < 210;
const isNotWhite = (...channels) => Math.min(...channels) < 250;
const nearRule = (ruling, y) => ruleHeights(ruling).find((rule) => Math.abs(rule - y) <= 2);

function centreOfInk(picture, area?) {
  const pixels = pixelsOf(picture, isInk, area);
  return [0, 1].map((axis) => pixels.reduce((sum, at) => sum + at[axis] + 0.5, 0) / pixels.length);
}

const distance = ([ax, ay], [bx, by]) => Math.hypot(ax - bx, ay - by);

function expectRuling(picture, ruling) {
  const margin = pixelsOf(picture, isNotWhite, [10, 0, 1, PAGE_HEIGHT]);
  expect([...new Set(margin.map(([, y]) => nearRule(ruling, y)))]).toEqual(ruleHeights(ruling));
}

/** The whole of a page that is in view, at one pixel to the page unit. */
async function onScreen(page, number) {
  const clip = await sheetOfPaper(page, number).boundingBox();
  const picture = createCanvas(PAGE_WIDTH, PAGE_HEIGHT).getContext('2d');
  picture.drawImage(
    await loadImage(await page.screenshot({ clip })),
    0,
    0,
    PAGE_WIDTH,
    PAGE_HEIGHT
  );
  return picture;
}

test('three pages give three sheets with ink and ruling as on screen, and no chips', async ({
  page,
}) => {
  // biome-ignore format: a colon a line
  const colons = [
    [[300, 400], [300, 414]],
    [[900, 1240], [900, 1254]],
  ];
  // biome-ignore format: two points
  const highlight = strokeThrough([[100, 186], [280, 186]], {
    tool: 'highlighter', color: '#F5EB4B', width: 20, opacity: 0.35,
  });
  const exportPdf = await openNote(page, {
    title: 'John 3:16 / 5 May',
    pages: [
      [...handwrite('John 3:16'), highlight],
      ...colons.map((dots) => dots.map((dot) => [dot])),
    ],
  });
  await expect(button(page, /John 3:16$/)).toBeVisible();

  const pdf = await exportPdf();
  expect(pdf).toMatchObject({ pageCount: 3, fileName: 'John 3.16 - 5 May' });
  expect(pdf.bytes.includes('/Subtype /Image')).toBe(false);
  await expect(page.locator('iframe')).toHaveCount(0);

  const first = await pdf.picture(1);
  expectRuling(first, 'medium');
  const highlighted = [100, 178, 180, 16];
  expect(pixelsOf(first, isYellow, highlighted).length).toBeGreaterThan(1000);
  expect(pixelsOf(first, (red) => red < 50, highlighted).length).toBeGreaterThan(100);
  const inWriting = ([x, y]) => x > 85 && x < 320 && y > 165 && y < 207;
  const strays = pixelsOf(first, isNotWhite).filter(
    (at) => !inWriting(at) && !nearRule('medium', at[1])
  );
  expect(strays).toHaveLength(0);

  await page.setViewportSize({ width: 700, height: 3000 });
  for (const [index, dots] of colons.entries()) {
    const printed = await pdf.picture(index + 2);
    expectRuling(printed, 'medium');
    await expect(async () => {
      const shown = await onScreen(page, index + 2);
      for (const [x, y] of dots) {
        const around = [x - 7, y - 7, 14, 14];
        expect(distance(centreOfInk(printed, around), [x, y])).toBeLessThan(1);
        expect(distance(centreOfInk(printed, around), centreOfInk(shown, around))).toBeLessThan(
          2.5
        );
      }
    }).toPass({ timeout: 30_000 });
  }
});

for (const count of [1, 200]) {
  test(`a note of ${count} gives as many sheets, each with its own ink, unscrolled`, async ({
    page,
  }) => {
    const spots = Array.from({ length: count }, (_, n) => [100 + 4 * n, 130 + 6 * n]);
    const pages = spots.map(([x, y]) => [[-20, 0, 20].map((dx) => [x + dx, y])]);
    const pdf = await (await openNote(page, { ruling: 'narrow', pages }))();
    expect(pdf.pageCount).toBe(count);
    for (const [index, spot] of spots.entries()) {
      const picture = await pdf.picture(index + 1);
      expectRuling(picture, 'narrow');
      expect(
        distance(centreOfInk(picture, [spot[0] - 40, spot[1] - 40, 80, 80]), spot)
      ).toBeLessThan(1.5);
    }
  });
}

import { saveNote, scribbles } from '@/test/support/notes';
import { until } from '@/test/support/until';
import { openLibrary } from './openLibrary';
import { writeOn } from './records';

/** Pages of 1, 2, 3… strokes, whose pictures say what they were drawn from. */
async function openPages(count) {
  const app = await openLibrary();
  const pages = Array.from({ length: count }, (_, i) => scribbles(i + 1));
  const { pageIds } = await saveNote(app, { pages });
  const draw = jest.fn(async (ruling, strokes) => `${strokes.length} on ${ruling}`);

  function watch(pageId, { ruling = 'medium', inView = true } = {}) {
    const shown = [];
    const viewer = { isInView: () => inView, show: (image) => shown.push(image) };
    const stop = app.thumbnails.watch({ pageId, ruling }, draw, viewer);
    return { shown, stop, shows: (image) => until(() => shown.at(-1) === image) };
  }

  const drawn = () => draw.mock.calls.map(([, strokes]) => strokes.length);
  const stored = () => app.sqlite.prepare('SELECT image FROM thumbnails').pluck().all();
  return { app, pageIds, draw, watch, drawn, stored };
}

/** Makes the next drawing wait, as a dense page does, until the result is called. */
function holdNext(draw) {
  let release: () => void;
  const released = new Promise((resolve) => {
    release = () => resolve('held');
  });
  draw.mockImplementationOnce(() => released);
  return release;
}

async function nextWrite({ database }) {
  const { mock } = jest.spyOn(database, 'run');
  await until(() => mock.results.length > 0);
  await Promise.allSettled([mock.results[0].value]);
}

test('a page is drawn once, and again only when its ink or ruling changes', async () => {
  const { app, pageIds, watch, drawn, stored } = await openPages(1);
  for (let visit = 0; visit < 2; visit++) {
    const card = watch(pageIds[0]);
    await card.shows('1 on medium');
    await until(() => stored().length === 1);
    card.stop();
  }
  expect(drawn()).toEqual([1]);

  const card = watch(pageIds[0], { ruling: 'wide' });
  await card.shows('1 on wide');
  expect(card.shown[0]).toBe('1 on medium');
  await writeOn(app, pageIds[0]);
  await card.shows('2 on wide');
});

test('pages share one look-up; those in view are drawn first, and those scrolled past never', async () => {
  const { app, pageIds, draw, watch, drawn } = await openPages(4);
  const release = holdNext(draw);
  watch(pageIds[0]);
  await until(() => drawn().length === 1);

  const finds = jest.spyOn(app.library.thumbnails, 'find');
  const near = watch(pageIds[1], { inView: false });
  const passed = watch(pageIds[2]);
  watch(pageIds[3]);
  await app.device.nextTurn();
  expect(finds.mock.calls.map(([pages]) => pages.length)).toEqual([3]);
  passed.stop();
  release();
  await near.shows('2 on medium');
  expect(drawn()).toEqual([1, 4, 2]);
});

test('ink that lands while a page is being drawn is not missed', async () => {
  const { app, pageIds, draw, watch, drawn } = await openPages(1);
  const release = holdNext(draw);
  const card = watch(pageIds[0]);
  await until(() => drawn().length === 1);
  await writeOn(app, pageIds[0]);
  release();
  await card.shows('2 on medium');
  expect(drawn()).toEqual([1, 2]);
});

test('a page that fails to draw holds up no other, nor does a full disk', async () => {
  const { app, pageIds, draw, watch, stored } = await openPages(2);
  draw.mockRejectedValueOnce(new Error('Out of memory'));
  app.disk.full = true;
  watch(pageIds[0]);
  await Promise.all([watch(pageIds[1]).shows('2 on medium'), nextWrite(app)]);
  expect(stored()).toEqual([]);
});

test('a purge leaves no picture behind, even one that was being drawn', async () => {
  const { app, pageIds, draw, watch, drawn, stored } = await openPages(2);
  await watch(pageIds[0]).shows('1 on medium');
  const release = holdNext(draw);
  const late = watch(pageIds[1]);
  await until(() => drawn().length === 2);
  await until(() => stored().length === 1);

  await app.database.run('UPDATE records SET body = NULL');
  release();
  await Promise.all([late.shows('held'), nextWrite(app)]);
  expect(stored()).toEqual([]);
});

test('drawing ahead covers the first page of every note, newest first', async () => {
  const { app, draw, drawn, stored } = await openPages(2);
  for (let n = 0; n < 60; n++) await saveNote(app);
  await saveNote(app, { pages: [scribbles(3)] });
  const stop = app.thumbnails.drawAhead(draw);
  await until(() => stored().length === 62);
  stop();
  expect(drawn()).toEqual([3, ...Array(60).fill(0), 1]);
});

import { openCore } from '@/test/support/device';
import { saveNote, scribbles } from '@/test/support/notes';
import { openExports } from './openExports';

async function open(note) {
  const core = await openCore();
  const printout = { deliver: jest.fn(), discard: jest.fn() };
  const printed = { fileName: '', strokes: [] };
  const prepare = jest.fn(async ({ fileName, pageCount, page }) => {
    printed.fileName = fileName;
    for (let at = 0; at < pageCount; at++)
      printed.strokes.push((await page(at)).split('<path').length - 1);
    return printout;
  });
  const { pdfExport, toast } = await openExports(core, { printer: { prepare } });
  const { noteId } = await saveNote(core, note);
  const run = () => pdfExport.getState().exportNote(noteId);
  return { pdfExport, toast, prepare, printout, printed, run };
}

test('prints the pages in order, and takes its progress away before it delivers', async () => {
  const { pdfExport, printout, printed, run } = await open({
    title: 'Ps 23:1',
    pages: [scribbles(2), [], scribbles(3)],
  });
  const seen = [];
  pdfExport.subscribe(({ making }) => seen.push(making?.number));
  printout.deliver.mockImplementation(() => seen.push('delivered'));
  await run();
  expect(printed).toEqual({ fileName: 'Ps 23.1', strokes: [2, 0, 3] });
  expect(seen).toEqual([1, 2, 3, undefined, 'delivered']);
});

test('a note with no stored page and no usable title gives one blank page and a name', async () => {
  const { printed, run } = await open({ title: '???', pages: [] });
  await run();
  expect(printed).toEqual({ fileName: 'Note', strokes: [0] });
});

test('Cancel stops the work without a complaint', async () => {
  const { pdfExport, printout, printed, toast, run } = await open({ pages: [[], [], []] });
  pdfExport.subscribe(({ making, cancel }) => making && cancel());
  await run();
  expect(printed.strokes).toHaveLength(1);
  expect(printout.deliver).not.toHaveBeenCalled();
  expect(toast()).toBeNull();
});

test('a PDF that is finished after Cancel is thrown away', async () => {
  const { pdfExport, prepare, printout, run } = await open({});
  prepare.mockImplementation(async () => {
    pdfExport.getState().cancel();
    return printout;
  });
  await run();
  expect(printout.discard).toHaveBeenCalled();
  expect(printout.deliver).not.toHaveBeenCalled();
});

test('a double tap makes one PDF', async () => {
  const { printout, run } = await open({});
  await Promise.all([run(), run()]);
  expect(printout.deliver).toHaveBeenCalledTimes(1);
});

test('a failure is shown, with Retry', async () => {
  const { prepare, printout, toast, run } = await open({});
  prepare.mockRejectedValueOnce(new Error('No space left'));
  await run();
  expect(toast().message).toContain('could not be made');
  await toast().action.onPress();
  expect(printout.deliver).toHaveBeenCalledTimes(1);
});

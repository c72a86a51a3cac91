import { PDFDocument } from '@cantoo/pdf-lib';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readBackup } from '@/lib/backup/readBackup';
import { tabletExportAdapters } from '@/services/exports/tablet';
import { plainText } from './plainBackup';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { files, printer } = tabletExportAdapters();

const shared = () => new File(shareAsync.mock.lastCall[0]);

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

beforeEach(() => jest.clearAllMocks());

describe('backup files', () => {
  test('are written in pieces and shared, and the next replaces the last', async () => {
    const first = files.createJson('Backup 1');
    first.write('["λόγος');
    first.write(' 🙏"]');
    await first.deliver();
    expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'application/json' });
    expect(shared().name).toBe('Backup 1.json');
    expect(await shared().json()).toEqual(['λόγος 🙏']);

    files.createJson('Backup 2').discard();
    expect(shared().parentDirectory.list()).toEqual([]);
  });

  test("are read from the picker's copy, which is then deleted", async () => {
    const copy = cached('picked', `\ufeff${' '.repeat(1_048_400)}${plainText()}`);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'old.json' }] });
    const file = await files.pick();
    const records = [];
    await readBackup(
      file,
      () => {},
      async (entries) => records.push(...entries.map(({ record }) => record))
    );
    expect(records.find(({ id }) => id === 'sermon').body).toContain('Ἰούδας, “kept” 🙏');
    expect(records.filter(({ kind }) => kind === 'stroke')).toHaveLength(3);
    file.release();
    expect(copy.exists).toBe(false);
  });

  test('need not be picked', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
  });
});

describe('a PDF', () => {
  const note = {
    title: 'Ψαλμός 23:1',
    fileName: 'Ψαλμός #23.1 100%',
    pageCount: 7,
    page: async (index) => `<div id="${index + 1}">${' '.repeat(700_000)}</div>`,
  };

  /** Each sheet is as wide as its page's number, so that the order can be seen. */
  function printWith(paginate) {
    printToFileAsync.mockImplementation(async ({ html, height }) => {
      const part = await PDFDocument.create();
      const numbers = [...html.matchAll(/<div id="(\d+)"/g)].map(([, id]) => Number(id));
      for (const width of paginate(numbers)) part.addPage([width, height]);
      return { uri: cached('printed.pdf', await part.save()).uri };
    });
  }

  test.each([
    ['exactly', (pages) => pages],
    ['with a blank sheet at the end', (pages) => [...pages, 99]],
  ])('is joined from parts that print %s', async (_how, paginate) => {
    printWith(paginate);
    await (await printer.prepare(note)).deliver();
    const pdf = await PDFDocument.load(await shared().bytes());
    expect(pdf.getPages().map((sheet) => sheet.getWidth())).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(pdf.getTitle()).toBe('Ψαλμός 23:1');
    expect(shared().name).toBe('Ψαλμός #23.1 100%.pdf');
    expect(printToFileAsync).toHaveBeenCalledTimes(3);
    expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
  });

  test('is refused if the printer splits pages', async () => {
    printWith((pages) => pages.flatMap((page) => [page, 99]));
    await expect(printer.prepare(note)).rejects.toThrow('3 pages were printed on 6 sheets');
  });
});

import fc from 'fast-check';
import { InvalidBackup } from '@/lib/backup/InvalidBackup';
import { importFailure } from '@/stores/exports/problems';
import { exportText, importText } from '@/test/support/backup';
import { openCore } from '@/test/support/device';
import { saveNote, scribbles } from '@/test/support/notes';
import { allRows, plainBackup, plainText } from './plainBackup';

const { formatVersion, ...unversioned } = plainBackup();
const longLine = Array.from({ length: 60_000 }, (_, t) => ({ x: t % 999, y: 5, pressure: 1, t }));
const withStroke = (fields) => plainText(({ strokes }) => Object.assign(strokes[3], fields));

test.each([
  ['nothing', ' \n', 'It is empty.'],
  ['a PDF', '%PDF-1.7\n', 'some other kind of file'],
  ['an array', '[1, 2]', 'some other kind of file'],
  ["another app's notes", '{"notes":[{"text":"milk"}]}', 'some other kind of file'],
  ['UTF-16', Buffer.from(`\ufeff${plainText()}`, 'utf16le'), 'not UTF-8'],
  ['a missing last byte', plainText().slice(0, -1), 'cut off'],
  ['a cut inside a letter', Buffer.from('{"notes":[{"title":"λ').subarray(0, -1), 'cut off'],
  ['two backups in one', plainText().repeat(2), 'JSON is damaged'],
  ['a trailing comma', plainText().replace('}],"pages"', '},],"pages"'), 'JSON is damaged'],
  [
    'a newer format that says so last',
    JSON.stringify({
      ...unversioned,
      notes: [{ heading: 'New' }],
      formatVersion: formatVersion + 1,
    }),
    'newer version',
  ],
  ['a version in words', JSON.stringify({ ...unversioned, formatVersion: 'one' }), 'is unknown'],
  ['a missing list', plainText((backup) => delete backup.strokes), '“strokes” list is missing'],
  ['a repeated list', plainText().replace('"tags"', '"pages":[],"tags"'), 'two “pages” lists'],
  [
    'a stray value',
    plainText(({ pages }) => pages.push(null)),
    'Item 5 of “pages” is not a record',
  ],
  [
    'a bad item before the version',
    JSON.stringify({ ...unversioned, notes: [{}], formatVersion }),
    'Item 1 of “notes” has a missing or invalid “title”',
  ],
  [
    'markup for a colour',
    withStroke({ color: '"><b>' }),
    'Item 4 of “strokes” has a missing or invalid “color”',
  ],
  ['a point in words', withStroke({ points: [{ x: '1', y: 2 }] }), 'invalid “points.0.x”'],
  ['no points', withStroke({ points: undefined }), 'invalid “points”'],
  ['half a packed point', withStroke({ packedPoints: 'AAA=' }), 'invalid “packedPoints”'],
  ['a stroke without its page', withStroke({ pageId: 'lost' }), 'not in the file'],
  ['a stroke too long to sync', withStroke({ points: longLine }), 'the limit is 256 KiB'],
  ['one id on two pages', withStroke({ id: 'word' }), 'belongs to a different record'],
  ["a note's id on a stroke", withStroke({ id: 'class' }), 'belongs to a different record'],
  ['deep nesting', `{"notes":${'['.repeat(1e6)}`, 'the limit is 32 levels'],
  ['a huge record', `{"notes":["${'x'.repeat(9e6)}"]}`, 'the limit is 8,000,000 characters'],
])('refuses %s, says why and changes nothing', async (_what, content, cause) => {
  const core = await openCore();
  await saveNote(core, { pages: [scribbles(2)] });
  const before = allRows(core);
  expect(await importText(core, content).catch(importFailure)).toEqual({
    title: "This file isn't a valid backup",
    cause: expect.stringContaining(cause),
  });
  expect(allRows(core)).toEqual(before);
});

test('damage never crashes an import or half-applies it', async () => {
  const core = await openCore();
  await importText(core, plainText());
  const files = fc.constantFrom(plainText(), await exportText(core));
  const patches = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc.constantFrom('', '7', '-', 'e9', 'x', '"', 'null', '[', '},{', '\\u0000').map(Buffer.from)
  );
  const outcomes = { taken: 0, refused: 0 };

  await fc.assert(
    fc.asyncProperty(
      files,
      fc.noBias(fc.nat()),
      fc.constantFrom(0, 1, 1, 5, 300),
      patches,
      async (text, n, cut, patch) => {
        const bytes = Buffer.from(text);
        const at = n % bytes.length;
        const damaged = Buffer.concat([bytes.subarray(0, at), patch, bytes.subarray(at + cut)]);
        core.sqlite.exec('DELETE FROM records');
        const summary = await importText(core, damaged).catch((error) => {
          expect(error).toBeInstanceOf(InvalidBackup);
        });
        outcomes[summary ? 'taken' : 'refused']++;
        const rows = allRows(core);
        if (!summary) return expect(rows).toEqual([]);

        // What was taken is whole: all of it can be read, under its parents, and none was held back.
        const written = Object.values(JSON.parse(await exportText(core))).filter(Array.isArray);
        expect(written.flat()).toHaveLength(rows.length);
        await importText(core, damaged);
        expect(allRows(core)).toEqual(rows);
      }
    ),
    { seed: 3, numRuns: 400 }
  );
  expect(Math.min(outcomes.taken, outcomes.refused)).toBeGreaterThan(20);
});

import { BACKUP_LISTS } from '@/contract/backup';
import { exportBackup } from '@/services/exports/exportBackup';
import { exportText, importText } from '@/test/support/backup';
import { openCore } from '@/test/support/device';
import { saveNote, scribbles } from '@/test/support/notes';
import { allRows, plainBackup, plainText } from './plainBackup';

async function filledCore() {
  const core = await openCore();
  await importText(core, plainText());
  await saveNote(core, { title: 'תהילים "23"\\', pages: [scribbles(20), [], scribbles(5)] });
  return core;
}

const deletion = (kind, id) => ({ kind, id, parentId: null, deleted: true });

test('writes every field that other readers expect, one record a line', async () => {
  const text = await exportText(await filledCore());
  const backup = JSON.parse(text);
  const plain = plainBackup();
  expect(backup).toMatchObject({ formatVersion: 1, exportedAt: expect.stringMatching(/Z$/) });
  for (const list of BACKUP_LISTS) {
    const fields = Object.keys(plain[list][0]).map((key) => key.replace('points', 'packedPoints'));
    for (const item of backup[list])
      expect(Object.keys(item)).toEqual(expect.arrayContaining(fields));
  }
  expect(backup.notes.find(({ id }) => id === 'sermon').pageOrder).toEqual(['second', 'first']);
  expect(backup.references[0]).toMatchObject({ noteId: 'sermon', pageId: 'first' });

  const lines = text.split('\n').filter((line) => line.startsWith('{"id"'));
  expect(lines.map((line) => JSON.parse(line.replace(/,$/, '')))).toEqual(
    BACKUP_LISTS.flatMap((list) => backup[list])
  );
});

const withKeys = (order) => (text) =>
  JSON.stringify(JSON.parse(text), (_key, value) =>
    value?.constructor?.name === 'Object'
      ? Object.fromEntries(order(Object.keys(value)).map((key) => [key, value[key]]))
      : value
  );
const indented = (text) => JSON.stringify(JSON.parse(text), null, 4);
let turn = 0;

test.each([
  ['as written', (text) => text],
  ['with a byte-order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`],
  ['indented', indented],
  ['with sorted keys', withKeys((keys) => keys.sort())],
  ['back to front', withKeys((keys) => keys.reverse())],
  ['with keys in no fixed order', withKeys((keys) => [...keys.splice(turn++ % 5), ...keys])],
  [
    'escaped to ASCII',
    (text) =>
      text.replace(/[^\n -~]/g, (c) => `\\u${c.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
])('a new tablet gets the same records from the file %s', async (_how, resave) => {
  const [old, fresh] = [await filledCore(), await openCore()];
  const file = resave(await exportText(old));
  expect(await importText(fresh, file)).toEqual({ added: 3, updated: 0, skipped: 0 });
  const parsed = (core) => allRows(core).map((row) => ({ ...row, body: JSON.parse(row.body) }));
  expect(parsed(fresh)).toEqual(parsed(old));
  expect(await importText(old, file)).toEqual({ added: 0, updated: 0, skipped: 3 });
});

test('leaves out what is deleted, and all that lies under it', async () => {
  const core = await openCore();
  await importText(core, plainText());
  await core.records.edit([
    deletion('note', 'class'),
    deletion('page', 'first'),
    deletion('stroke', 'line'),
  ]);
  expect(JSON.parse(await exportText(core))).toMatchObject({
    notes: [{ id: 'sermon', pageOrder: ['second'] }],
    pages: [{ id: 'second' }],
    strokes: [],
    references: [],
  });
});

test('counts the records that it cannot read, and keeps the file valid', async () => {
  const core = await filledCore();
  core.sqlite.exec(`UPDATE records SET body = json_set(body, '$.tool', 'brush') WHERE id = 'word';
    UPDATE records SET body = json_set(body, '$.packedPoints', '?') WHERE id = 'mark';
    UPDATE records SET body = '{' WHERE id = 'class'`);
  const pieces = [];
  expect(
    await exportBackup(
      core,
      () => {},
      (text) => pieces.push(text)
    )
  ).toEqual({ leftOut: 3 });
  expect(await importText(await openCore(), pieces.join(''))).toMatchObject({ added: 2 });
});

test('stays whole while records arrive and go', async () => {
  const core = await filledCore();
  const pieces = [];
  const meddle = async () => {
    await saveNote(core, { pages: [scribbles(1)] });
    await core.records.edit([deletion('note', 'sermon')]);
  };
  await exportBackup(core, meddle, (text) => pieces.push(text));
  const fresh = await openCore();
  expect(await importText(fresh, pieces.join(''))).toMatchObject({ added: 3 });
  expect(await fresh.notebook.strokes('first')).toHaveLength(2);
});

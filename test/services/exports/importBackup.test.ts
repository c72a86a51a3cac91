import { shapePoints } from '@/lib/ink/shapes';
import { tagIdOf } from '@/lib/library/tags';
import { mergeImport, stageImport } from '@/services/exports/importBackup';
import { exportText, importText, sourceOf } from '@/test/support/backup';
import { openCore } from '@/test/support/device';
import { allRows, plainText, WRITTEN } from './plainBackup';

const LATER = '2026-04-01T00:00:00.000Z';
const unwatched = () => {};

let core: Awaited<ReturnType<typeof openCore>>;
const row = (id) => allRows(core).find((record) => record.id === id);
const ids = (things) => things.map(({ id }) => id);
const remove = (kind, id) =>
  core.records.edit([{ ...row(id), kind, body: undefined, deleted: true }]);
const purge = () =>
  core.sqlite.exec(`UPDATE records SET body = NULL, dirty = 0
  WHERE id = 'sermon' OR parentId IN ('sermon', 'first', 'second')`);

beforeEach(async () => {
  core = await openCore({ now: () => Date.UTC(2026, 5, 1) });
  expect(await importText(core, plainText())).toEqual({ added: 2, updated: 0, skipped: 0 });
});

describe("another program's file", () => {
  test('gives its live records and verdicts, all unsent', () => {
    expect(ids(allRows(core)).sort()).toEqual(
      `${tagIdOf('Psalms')} sermon class first second only word mark line corrected dismissed asked`
        .split(' ')
        .sort()
    );
    expect(allRows(core).every(({ dirty }) => dirty === 1)).toBe(true);
    expect(JSON.parse(row('dismissed').body)).toMatchObject({ source: 'user', createdAt: WRITTEN });
  });

  test('keeps titles, page order and points, and joins tags by name', async () => {
    const tagIds = [tagIdOf('PSALMS')];
    expect(await core.notebook.note('sermon')).toMatchObject({
      title: 'Ἰούδας, “kept” 🙏',
      tagIds,
    });
    expect(await core.notebook.note('class')).toMatchObject({ tagIds });
    expect(ids(await core.notebook.pages('sermon'))).toEqual(['second', 'first']);
    const [{ points }] = await core.notebook.strokes('second');
    expect([...points]).toEqual(
      [100, 200.5, 0.4, 0, 110.2, 204, 0.6, 8, 130, 190, 0.5, 17].map(Math.fround)
    );
  });

  test('may give a shape by two corners, or by its corners alone', async () => {
    const shape = (id, corners) => ({
      id,
      pageId: 'only',
      tool: 'shape',
      shapeKind: id,
      points: corners.map(([x, y]) => ({ x, y, pressure: 0.5, t: 0 })),
    });
    // biome-ignore format: a shape a line
    const shapes = [
      shape('oval', [[100, 100], [300, 200]]),
      shape('triangle', [[200, 100], [300, 200], [100, 200]]),
    ];
    await importText(
      core,
      plainText(({ strokes }) => strokes.push(...shapes.map((own) => ({ ...strokes[0], ...own }))))
    );
    const [oval, triangle] = await core.notebook.strokes('only');
    expect(oval.points).toHaveLength(shapePoints('oval', 100, 100, 300, 200).length);
    expect(Object.values(oval.box).map(Math.round)).toEqual([100, 100, 200, 100]);
    expect([...triangle.points.slice(-4, -2)]).toEqual([200, 100]);
  });

  test('reorders pages when only the note is newer', async () => {
    const reordered = plainText(({ notes }) =>
      Object.assign(notes[0], { pageOrder: ['first', 'second'], updatedAt: LATER })
    );
    await importText(core, reordered);
    await importText(core, plainText());
    expect(ids(await core.notebook.pages('sermon'))).toEqual(['first', 'second']);
  });
});

describe('merging', () => {
  test('changes nothing the second time, nor does our own export of it', async () => {
    core.sqlite.exec('UPDATE records SET dirty = 0');
    const before = allRows(core);
    for (const text of [plainText(), await exportText(core)])
      expect(await importText(core, text)).toEqual({ added: 0, updated: 0, skipped: 2 });
    expect(allRows(core)).toEqual(before);
  });

  test('takes the later version of each record', async () => {
    await core.records.edit([
      { kind: 'note', id: 'class', parentId: null, body: { title: 'Ours' } },
    ]);
    const renamed = plainText(({ notes }) => {
      for (const note of notes) Object.assign(note, { title: 'Theirs', updatedAt: LATER });
    });
    expect(await importText(core, renamed)).toEqual({ added: 0, updated: 1, skipped: 1 });
    expect(await core.notebook.note('sermon')).toMatchObject({ title: 'Theirs' });
    expect(await core.notebook.note('class')).toMatchObject({ title: 'Ours' });
  });

  test('counts a note as updated for one new stroke, and announces it once committed', async () => {
    const heard = [];
    core.changes.subscribe(({ touches }) =>
      heard.push([touches('stroke', 'only'), touches('note'), core.sqlite.inTransaction])
    );
    const inked = plainText(({ strokes }) =>
      strokes.push({ ...strokes[0], id: 'x', pageId: 'only' })
    );
    expect(await importText(core, inked)).toEqual({ added: 0, updated: 1, skipped: 1 });
    expect(heard).toEqual([[true, false, false]]);
  });

  test('restores a deleted note as an edit that beats the deletion', async () => {
    await remove('note', 'sermon');
    const deletion = row('sermon');
    expect(await importText(core, plainText())).toEqual({ added: 1, updated: 0, skipped: 1 });
    expect(row('sermon')).toMatchObject({ deletedAt: null, inkSeen: null, dirty: 1 });
    expect(row('sermon').updatedAt > deletion.updatedAt).toBe(true);
  });

  test('leaves erased strokes erased and deleted pages deleted', async () => {
    await remove('stroke', 'word');
    await remove('page', 'second');
    core.sqlite.exec("UPDATE records SET body = NULL WHERE id IN ('second', 'line', 'word')");
    const before = allRows(core);
    expect(await importText(core, plainText())).toEqual({ added: 0, updated: 0, skipped: 2 });
    expect(allRows(core)).toEqual(before);
  });

  test('refills a purged note with versions that a server will take', async () => {
    await remove('note', 'sermon');
    purge();
    expect(await importText(core, plainText())).toEqual({ added: 1, updated: 0, skipped: 1 });
    expect(ids(await core.notebook.strokes('first'))).toEqual(['mark', 'word']);
    expect(row('word')).toMatchObject({ updatedAt: '2026-03-01T10:00:00.001Z', dirty: 1 });
    expect(await importText(core, plainText())).toMatchObject({ skipped: 2 });
  });

  test('restores ink that was purged while the summary was on screen', async () => {
    await remove('note', 'sermon');
    const staged = await stageImport(core, sourceOf(plainText()), unwatched);
    purge();
    await mergeImport(core, staged, unwatched);
    expect(allRows(core).filter(({ body }) => body === null)).toEqual([]);
  });

  test('keeps an edit made while the summary was on screen', async () => {
    const renamed = plainText(({ notes }) => Object.assign(notes[1], { updatedAt: LATER }));
    const staged = await stageImport(core, sourceOf(renamed), unwatched);
    await core.records.edit([
      { kind: 'note', id: 'class', parentId: null, body: { title: 'Ours' } },
    ]);
    await mergeImport(core, staged, unwatched);
    expect(await core.notebook.note('class')).toMatchObject({ title: 'Ours' });
  });
});

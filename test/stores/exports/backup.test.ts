import { exportText, sourceOf } from '@/test/support/backup';
import { openCore } from '@/test/support/device';
import { saveNote, scribbles } from '@/test/support/notes';
import { until } from '@/test/support/until';
import { openExports } from './openExports';

const NOW = new Date(2026, 4, 5, 23, 30).getTime();

/** Long enough to be read and merged in several batches. */
const backupText = openCore().then(async (core) => {
  await saveNote(core, { pages: Array(10).fill(scribbles()) });
  return exportText(core);
});

async function open() {
  const core = await openCore({ now: () => NOW });
  const picked = { name: 'old.json', ...sourceOf(await backupText), release: jest.fn() };
  const made = { write: jest.fn(), deliver: jest.fn(), discard: jest.fn() };
  const files = { pick: jest.fn(async () => picked), createJson: jest.fn(() => made) };
  const stores = await openExports(core, { files });
  const state = stores.backup.getState;
  const count = (rows) => core.sqlite.prepare(`SELECT count(*) FROM ${rows}`).pluck().get();
  return {
    ...stores,
    ...{ core, picked, made, files, state },
    stored: () => ({
      records: count('records'),
      staging: count("sqlite_schema WHERE name = 'import_staging'"),
    }),
    /** Acts once a step is under way. */
    during: (name, act) =>
      stores.backup.subscribe(({ step }) => step?.name === name && step.done !== 0 && act(step)),
  };
}

describe('export', () => {
  test('holds ink that was still being saved when it began', async () => {
    const { core, made, state } = await open();
    await state().exportAll(saveNote(core, { pages: [scribbles(2), scribbles(3)] }));
    expect(JSON.parse(made.write.mock.calls.join('')).strokes).toHaveLength(5);
  });

  test('delivers a dated file and remembers when, across a restart', async () => {
    const { core, files, made, state } = await open();
    await state().exportAll();
    expect(files.createJson).toHaveBeenCalledWith('Jot and Tittle backup 2026-05-05');
    expect(made.deliver).toHaveBeenCalledTimes(1);
    expect((await openExports(core, {})).backupHistory.getState().lastExportAt).toBe(NOW);
  });

  test.each([
    ['cancelled', ({ state, during }) => during('exporting', state().cancel), null],
    [
      'out of storage',
      ({ made }) =>
        made.write.mockImplementation(() => {
          throw new Error('No space left');
        }),
      expect.objectContaining({ title: 'The backup could not be made' }),
    ],
  ])('leaves no file and no date when %s', async (_how, spoil, exportProblem) => {
    const app = await open();
    await saveNote(app.core, { pages: [[], [], []] });
    spoil(app);
    await app.state().exportAll();
    expect(app.made.deliver).not.toHaveBeenCalled();
    expect(app.made.discard).toHaveBeenCalled();
    expect(app.backupHistory.getState().lastExportAt).toBeNull();
    expect(app.state()).toMatchObject({ step: null, exportProblem });
  });
});

describe('import', () => {
  test('changes nothing until Merge, and stays busy until the merge has committed', async () => {
    const { state, stored, picked, toast } = await open();
    const importing = state().importFile();
    await until(() => state().step?.name === 'review');
    expect(state().step).toMatchObject({ fileName: 'old.json', summary: { added: 1 } });
    expect(stored().records).toBe(0);
    state().step.answer(true);
    await until(() => state().step === null);
    expect(stored()).toEqual({ records: 3511, staging: 0 });
    await importing;
    expect(toast().message).toBe('Backup merged');
    expect(picked.release).toHaveBeenCalledTimes(1);
  });

  test.each(['reading', 'review', 'merging'])(
    'leaves no trace if cancelled at %s',
    async (step) => {
      const { state, stored, during, picked } = await open();
      during(step, state().cancel);
      during('review', ({ answer }) => answer(true));
      await state().importFile();
      expect(stored()).toEqual({ records: 0, staging: 0 });
      expect(state()).toMatchObject({ step: null, importProblem: null });
      expect(picked.release).toHaveBeenCalledTimes(1);
    }
  );

  test.each([
    ['reading', 0],
    ['review', 0],
    ['merging', 3511],
  ])('leaving the screen at %s stores %i records', async (step, records) => {
    const { state, stored, backup, during } = await open();
    const stop = during(step, () => {
      stop();
      backup.getState().leave();
    });
    during('review', ({ answer }) => answer(true));
    await state().importFile();
    expect(stored()).toEqual({ records, staging: 0 });
  });

  test('says so and changes nothing when storage fills up during the merge', async () => {
    const { core, state, stored, during } = await open();
    during('review', ({ answer }) => {
      core.disk.full = true;
      answer(true);
    });
    await state().importFile();
    expect(stored().records).toBe(0);
    expect(state().importProblem.title).toBe('The backup could not be imported');
  });

  test('clears what a closed app had staged at the next start', async () => {
    const { core, state, stored } = await open();
    state().importFile();
    await until(() => state().step?.name === 'review');
    expect(stored()).toEqual({ records: 0, staging: 1 });
    await openExports(core, {});
    await until(() => stored().staging === 0);
  });
});

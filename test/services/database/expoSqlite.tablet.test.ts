import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from '@/services/database/createDatabase';
import { connectOnTablet } from '@/services/database/expoSqlite';
import { openExpoDatabase } from '../../support/expoSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const SYNCHRONOUS_FULL = 2;

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'tablet-database-'));
  openDatabaseAsync.mockImplementation((name) => openExpoDatabase(join(folder, name)));
});
afterEach(() => rmSync(folder, { recursive: true }));

async function launch() {
  const database = createDatabase(connectOnTablet);
  expect(await database.open()).toBe('ready');
  return database;
}

test('each commit is flushed to a write-ahead log', async () => {
  const database = await launch();
  expect(await database.all('SELECT * FROM pragma_journal_mode, pragma_synchronous')).toEqual([
    { journal_mode: 'wal', synchronous: SYNCHRONOUS_FULL },
  ]);
});

test('the next launch finds what was committed, and nothing of a failed transaction', async () => {
  const first = await launch();
  const add = (sql, id) => sql.run('INSERT INTO note_activity VALUES (?, ?)', [id, 'today']);
  await add(first, 'kept');
  await expect(
    first.transaction((sql) => add(sql, 'dropped').then(() => add(sql, 'kept')))
  ).rejects.toThrow('UNIQUE');

  const second = await launch();
  expect(await second.all('SELECT noteId FROM note_activity')).toEqual([{ noteId: 'kept' }]);
});

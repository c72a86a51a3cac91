import { openDatabaseAsync } from 'expo-sqlite';
import type { Connect, SqlConnection } from './Database';

const FILE_NAME = 'jot-and-tittle.db';

async function openFile(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(FILE_NAME);
  return {
    exec: (script) => database.execAsync(script),
    all: (query, params = []) => database.getAllAsync(query, params),
    async run(statement, params = []) {
      await database.runAsync(statement, params);
    },
  };
}

export const connectOnTablet: Connect = async () => {
  const connection = await openFile();
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  return connection;
};

/** How long a reloaded tab waits for its former self to let go. */
const LOCK_WAIT_MS = 1500;

/** Browser storage serves one tab, so the first tab holds a lock for as long as it lives. */
export const connectInBrowser: Connect = () =>
  new Promise((resolve, reject) => {
    const openAndHold = async () => {
      await openFile().then(resolve, reject);
      await new Promise(() => {});
    };
    navigator.locks
      .request(FILE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, openAndHold)
      .catch(() => resolve(null));
  });

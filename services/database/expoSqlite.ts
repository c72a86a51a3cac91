import { openDatabaseAsync } from 'expo-sqlite';
import type { Connect, SqlConnection } from './Database';

const FILE_NAME = 'jot-and-tittle.db';

/** The cache holds the id index of 2,000 dense pages; the limit shrinks the journal after an import. */
const TUNING = 'PRAGMA cache_size = -49152; PRAGMA journal_size_limit = 4194304;';
const ON_TABLET = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;';
/** In a browser every page read or written is a costly call, so pages are large. */
const IN_BROWSER = 'PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE;';

async function openFile(pragmas: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(FILE_NAME);
  await database.execAsync(pragmas + TUNING);
  return {
    exec: (script) => database.execAsync(script),
    all: (query, params = []) => database.getAllAsync(query, params),
    async run(statement, params = []) {
      await database.runAsync(statement, params);
    },
  };
}

export const connectOnTablet: Connect = () => openFile(ON_TABLET);

/** How long a reloaded tab waits for its former self to let go. */
const LOCK_WAIT_MS = 1500;

/** Browser storage serves one tab, so the first tab holds a lock for as long as it lives. */
export const connectInBrowser: Connect = () =>
  new Promise((resolve, reject) => {
    const openAndHold = async () => {
      await openFile(IN_BROWSER).then(resolve, reject);
      await new Promise(() => {});
    };
    navigator.locks
      .request(FILE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, openAndHold)
      .catch(() => resolve(null));
  });

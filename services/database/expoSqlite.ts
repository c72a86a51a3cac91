import { openDatabaseAsync } from 'expo-sqlite';
import type { Connect, SqlConnection } from './Database';
import { BROWSER_PRAGMAS, TABLET_PRAGMAS } from './pragmas';

const FILE_NAME = 'jot-and-tittle.db';

async function openFile(pragmas: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(FILE_NAME);
  await database.execAsync(pragmas);
  return {
    exec: (script) => database.execAsync(script),
    all: (query, params = []) => database.getAllAsync(query, params),
    async run(statement, params = []) {
      await database.runAsync(statement, params);
    },
  };
}

export const connectOnTablet: Connect = () => openFile(TABLET_PRAGMAS);

/** How long a reloaded tab waits for its former self to let go. */
const LOCK_WAIT_MS = 1500;

/** Browser storage serves one tab, so the first tab holds a lock for as long as it lives. */
export const connectInBrowser: Connect = () =>
  new Promise((resolve, reject) => {
    const openAndHold = async () => {
      await openFile(BROWSER_PRAGMAS).then(resolve, reject);
      await new Promise(() => {});
    };
    navigator.locks
      .request(FILE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, openAndHold)
      .catch(() => resolve(null));
  });

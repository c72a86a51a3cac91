import { createCoreServices } from '@/services/core';
import { createLibraryServices } from '@/services/library';
import { RECORD_COLUMNS } from '@/services/records/rows';
import { createVerdicts } from '@/services/references/verdicts';
import { createSyncServices } from '@/services/sync';
import { openCore, testDevice } from '../support/device';
import { nodeSqlite } from '../support/sqlite';

let emptyDatabase: Buffer;

/** Preparing a statement costs far more than running it. */
function reuseStatements(sqlite) {
  const prepare = sqlite.prepare.bind(sqlite);
  const prepared = new Map();
  sqlite.prepare = (text) => prepared.get(text) ?? prepared.set(text, prepare(text)).get(text);
}

/** One tablet's real services, on its own SQLite database. */
export async function openReplica(deviceOverrides = {}) {
  emptyDatabase ??= (await openCore()).sqlite.serialize();
  const { connect, sqlite, disk } = nodeSqlite(emptyDatabase);
  reuseStatements(sqlite);
  const core = createCoreServices(connect, testDevice(deviceOverrides));
  await core.database.open();
  const select = (rest) => sqlite.prepare(`SELECT ${RECORD_COLUMNS} FROM records ${rest}`);
  return {
    ...core,
    sqlite,
    disk,
    library: createLibraryServices(core),
    verdicts: createVerdicts(core),
    sync: createSyncServices(core, {}),
    rows: () => select('ORDER BY id').all(),
    row: (id) => select('WHERE id = ?').get(id),
    unsent: () => select('WHERE dirty').all(),
  };
}

import { createDatabase } from './database/createDatabase';
import type { Connect } from './database/Database';
import type { Device } from './device/Device';
import { createChangeFeed } from './records/changes';
import { createNotebook } from './records/notebook';
import { createRecords } from './records/records';

/** The storage that every other service builds on. */
export function createCoreServices(connect: Connect, device: Device) {
  const database = createDatabase(connect);
  const changes = createChangeFeed();
  return {
    device,
    database,
    changes,
    records: createRecords(database, changes, device),
    notebook: createNotebook(database),
  };
}

export type CoreServices = ReturnType<typeof createCoreServices>;

import type { Connect, Database, SqlConnection } from './Database';
import { MIGRATIONS } from './migrations';

async function inTransaction<Result>(sql: SqlConnection, work: () => Promise<Result>) {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

export function createDatabase(connect: Connect): Database {
  let connection: SqlConnection | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = queue.then(() => {
      if (!connection) throw new Error('The database is not open');
      return work(connection);
    });
    queue = result.catch(() => {});
    return result;
  }

  return {
    async open() {
      connection ??= await connect();
      if (!connection) return 'openElsewhere';
      return inTurn(async (sql) => {
        const [{ user_version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
        if (user_version > MIGRATIONS.length) return 'tooNew';
        for (let done = user_version; done < MIGRATIONS.length; done++) {
          const script = `${MIGRATIONS[done]} PRAGMA user_version = ${done + 1};`;
          await inTransaction(sql, () => sql.exec(script));
        }
        return 'ready';
      });
    },
    run: (statement, params) => inTurn((sql) => sql.run(statement, params)),
    all: (query, params) => inTurn((sql) => sql.all(query, params)),
    transaction: (work) => inTurn((sql) => inTransaction(sql, () => work(sql))),
  };
}

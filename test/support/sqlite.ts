import Sqlite from 'better-sqlite3';

/** SQLite for Node. While `disk.full` is set, no write commits. */
export function nodeSqlite(file = ':memory:') {
  const sqlite = new Sqlite(file);
  const disk = { full: false };
  const attempt = async (work, commits = false) => {
    if (disk.full && commits) throw new Error('database or disk is full');
    try {
      return work();
    } catch (error) {
      // The driver's own error class belongs to whichever test file loaded it first.
      throw new Error(error.message);
    }
  };
  const connection = {
    exec: (script) => attempt(() => void sqlite.exec(script), script === 'COMMIT'),
    run: (statement, params = []) =>
      attempt(() => void sqlite.prepare(statement).run(params), !sqlite.inTransaction),
    all: (query, params = []) => attempt(() => sqlite.prepare(query).all(params)),
  };
  return { sqlite, disk, connect: async () => connection };
}

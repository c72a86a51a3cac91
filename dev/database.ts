import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/jot_and_tittle';

const NO_SUCH_DATABASE = ['3D000'];
/** The second is raised when another process is creating it at the same moment. */
const ALREADY_EXISTS = ['42P04', '23505'];

const hasCode = (error: unknown, codes: string[]) =>
  error instanceof DatabaseError && codes.includes(error.code ?? '');

/** The address of another database on the same server. */
export const siblingDatabase = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs one statement on a connection of its own. */
export async function queryOnce(url: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing. Rejects if PostgreSQL is unreachable or refuses. */
export async function ensureDatabase(url: string) {
  try {
    await queryOnce(url, 'SELECT 1');
  } catch (error) {
    if (!hasCode(error, NO_SUCH_DATABASE)) throw error;
    await createDatabase(url);
  }
}

async function createDatabase(url: string) {
  const { database = '' } = new Client(url);
  const create = `CREATE DATABASE ${escapeIdentifier(database)} TEMPLATE template0 ENCODING 'UTF8'`;
  try {
    await queryOnce(siblingDatabase(url, 'postgres'), create);
  } catch (error) {
    if (!hasCode(error, ALREADY_EXISTS)) throw error;
  }
}

import { randomBytes } from 'node:crypto';
import { DATABASE_URL, ensureDatabase, queryOnce, siblingDatabase } from '@/dev/database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty database beside the one that `DATABASE_URL` names, which is never touched. */
export async function createTestDatabase() {
  const name = `jot_and_tittle_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabase(DATABASE_URL, name);
  await ensureDatabase(url).catch((error) => {
    throw new Error(
      `This needs PostgreSQL (${error.message || error.code}). Start it, and set DATABASE_URL ` +
        'to an address whose role may create databases.'
    );
  });
  return {
    url,
    query: (text: string, values?: unknown[]) => queryOnce(url, text, values),
    drop: () => queryOnce(siblingDatabase(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

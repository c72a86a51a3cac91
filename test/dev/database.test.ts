import { ensureDatabase, siblingDatabase } from '@/dev/database';
import { createTestDatabase } from '../support/postgres';

test('a missing database is created once, however many ask, and then left alone', async () => {
  const database = await createTestDatabase();
  await database.drop();

  await Promise.all([1, 2, 3].map(() => ensureDatabase(database.url)));
  await database.query('CREATE TABLE kept AS SELECT 1 AS value');
  await ensureDatabase(database.url);
  expect(await database.query('TABLE kept').finally(database.drop)).toEqual([{ value: 1 }]);
});

test.each([
  ['postgres://a:b@db.test:5/old?sslmode=require', 'postgres://a:b@db.test:5/new?sslmode=require'],
  ['postgresql://db.test', 'postgresql://db.test/new'],
  ['postgres://a@/old?host=/run/postgresql', 'postgres://a@/new?host=/run/postgresql'],
])('names a database beside %s', (url, expected) => {
  expect(siblingDatabase(url, 'new')).toBe(expected);
});

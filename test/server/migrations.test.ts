import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { prepareDeployment } from '../support/deployment';
import { startServerWith } from '../support/syncServer';
import { clientOf, record } from './client';
import { stopAfterEach } from './stopAfterEach';

const FIRST = '0001_sync_records.sql';
/** The subject "studier" of the issuer "https://identity.test". */
const ACCOUNT = 'd24726155f4efdc11f37c02c114642a8';

const running = stopAfterEach();

test('rows and marks from the first schema are served after an upgrade', async () => {
  const { database, environment, identity } = await running(prepareDeployment());
  const stroke = record();
  await database.query(`${readFileSync(join(__dirname, '../../server/migrations', FIRST))}
    CREATE TABLE migrations (name text PRIMARY KEY);
    INSERT INTO migrations VALUES ('${FIRST}');
    INSERT INTO accounts VALUES ('${ACCOUNT}', 7);
    INSERT INTO marks VALUES ('${ACCOUNT}', 7);`);
  await database.query(
    `INSERT INTO records (account, receipt,
       id, kind, parent_id, generation, updated_at, rev, deleted_at, ink_seen, body)
     VALUES ($1, 7, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [ACCOUNT, ...Object.values(stroke)]
  );

  const { url } = await running(startServerWith(environment));
  const tablet = clientOf(url, await identity.token('studier'));
  expect(await tablet.pull({ mark: `${ACCOUNT}.7` })).toMatchObject({
    records: [stroke],
    reset: false,
  });
});

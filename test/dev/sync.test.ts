import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

test('without PostgreSQL, development goes on with sync off and one line of advice', async () => {
  const script = `require('./dev/sync/start').startSync().then(({ env, stop }) => {
    console.log(JSON.stringify(env));
    stop();
  })`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['-r', '@swc-node/register', '-e', script],
    { env: { ...process.env, DATABASE_URL: `postgres:///notes?host=${__dirname}` } }
  );
  const [advice, settings] = stdout.trim().split('\n');
  expect(advice).toMatch(/^Sync is off .* Start PostgreSQL or set DATABASE_URL/);
  expect(JSON.parse(settings).EXPO_PUBLIC_DEV_SYNC_URL).toBe('');
});

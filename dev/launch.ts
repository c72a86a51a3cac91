import { join } from 'node:path';
import { spawnExpo } from '@/scripts/expo';
import { preparePublicFolder } from '@/scripts/publicFolder';
import { startCleanup } from './cleanup/start';
import { startSync } from './sync/start';

async function launch() {
  const port = process.env.PORT ?? '8081';
  preparePublicFolder(join(__dirname, 'public'));
  const companions = await Promise.all([startSync(), startCleanup()]);
  const settings = Object.assign({}, ...companions.map(({ env }) => env));

  const expo = spawnExpo(
    ['start', __dirname, '--web', '--port', port, ...process.argv.slice(2)],
    settings
  );
  console.log(`Jot & Tittle: http://localhost:${port}`);

  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  process.on('exit', () => {
    for (const companion of companions) companion.stop();
  });
}

launch();

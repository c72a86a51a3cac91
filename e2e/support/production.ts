import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';

const BUILD = join(__dirname, '../../.expo/web-production');

/** Builds the production web app and serves it, as any static host would. */
export async function serveProduction(port = 0) {
  execFileSync('npm', ['run', 'export', '--', '--platform', 'web', '--output-dir', BUILD], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = express()
    .use(express.static(BUILD))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD }))
    .listen(port, 'localhost');
  await once(server, 'listening');
  // A bench takes any port, and the server must not keep it running.
  if (port === 0) server.unref();
  return { url: `http://localhost:${server.address().port}`, close: () => server.close() };
}

if (require.main === module) serveProduction(Number(process.env.PORT));

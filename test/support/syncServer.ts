import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import { Config } from '@/server/src/config';
import { startServer } from '@/server/src/start-server';
import { PurgeService } from '@/server/src/sync/purge.service';
import { prepareDeployment } from './deployment';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

Logger.overrideLogger(false);

/** The real server, in this process. */
export async function startServerWith(environment: Record<string, string>) {
  const app = await startServer(new Config(environment));
  return {
    url: await app.getUrl(),
    /** Runs the purge as it would run at that time. */
    purgeAt: (time: Date) => app.get(PurgeService).sweep(time),
    stop: () => app.close(),
  };
}

/** The real server with a throwaway database and a key set of its own. */
export async function startTestServer(settings: Record<string, string> = {}) {
  const deployment = await prepareDeployment();
  const server = await startServerWith({ ...deployment.environment, ...settings });
  return {
    ...deployment,
    ...server,
    /** An ID token, by default a new account's. */
    token: (subject: string = randomUUID()) => deployment.identity.token(subject),
    async stop() {
      await server.stop();
      await deployment.stop();
    },
  };
}

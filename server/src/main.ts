import { Logger } from '@nestjs/common';
import { Config } from './config';
import { startServer } from './start-server';

const logger = new Logger('Server');

async function main() {
  const app = await startServer(new Config(process.env));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  logger.log(`Listening on ${await app.getUrl()}`);
}

main().catch((error: Error) => {
  logger.error(`Cannot start. ${error.message}`);
  process.exit(1);
});

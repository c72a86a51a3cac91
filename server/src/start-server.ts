import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { appModule } from './app.module';
import type { Config } from './config';

/** Above the minute for which load balancers commonly keep an idle connection. */
const KEEP_ALIVE_MS = 75_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

export async function startServer(config: Config): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(appModule(config), {
    abortOnError: false,
    // JsonBodyInterceptor reads a body, once its sender is known.
    bodyParser: false,
    // Any origin is safe, since only a bearer token grants access and no cookie is set.
    cors: { exposedHeaders: ['Retry-After'], maxAge: PREFLIGHT_CACHE_SECONDS },
  });
  app.disable('etag').disable('x-powered-by');
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  await (config.host ? app.listen(config.port, config.host) : app.listen(config.port));
  return app;
}

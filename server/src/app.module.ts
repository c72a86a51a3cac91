import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { Config } from './config';
import { HealthModule } from './health/health.module';
import { DrainService } from './http/drain.service';
import { OutageFilter } from './http/outage.filter';
import { SyncModule } from './sync/sync.module';

@Module({
  imports: [HealthModule, SyncModule],
  providers: [DrainService, { provide: APP_FILTER, useClass: OutageFilter }],
})
class AppModule {}

/** The root module, which offers the settings to all the others. */
export const appModule = (config: Config): DynamicModule => ({
  module: AppModule,
  global: true,
  providers: [{ provide: Config, useValue: config }],
  exports: [Config],
});

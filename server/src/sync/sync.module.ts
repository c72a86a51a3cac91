import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { DatabaseModule } from '../database/database.module';
import { AccountsRepository } from './accounts.repository';
import { PurgeRepository } from './purge.repository';
import { PurgeService } from './purge.service';
import { RecordsRepository } from './records.repository';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [AuthModule, DatabaseModule],
  controllers: [SyncController],
  providers: [AccountsRepository, PurgeRepository, PurgeService, RecordsRepository, SyncService],
})
export class SyncModule {}

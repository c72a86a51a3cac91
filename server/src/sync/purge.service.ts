import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { exhaustMap, type Subscription, timer } from 'rxjs';
import { DatabaseService } from '../database/database.service';
import { AccountsRepository } from './accounts.repository';
import { PurgeRepository } from './purge.repository';
import { receiptAfter, toMicroseconds } from './receipt';

const SWEEP_EVERY_MS = 60 * 60 * 1000;

/**
 * Drops the bodies of long-deleted records, at start and then hourly. Every server sweeps: the
 * second to take an account's lock finds nothing left to do.
 */
@Injectable()
export class PurgeService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(PurgeService.name);
  private schedule?: Subscription;

  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly purges: PurgeRepository
  ) {}

  onApplicationBootstrap() {
    this.schedule = timer(0, SWEEP_EVERY_MS)
      .pipe(exhaustMap(() => this.sweep(new Date()).catch(this.logFailure)))
      .subscribe();
  }

  onModuleDestroy() {
    this.schedule?.unsubscribe();
  }

  async sweep(time: Date) {
    const now = toMicroseconds(time.getTime());
    for (const account of await this.purges.findDueAccounts(this.database.sql, now)) {
      if (this.schedule?.closed) return;
      await this.purge(account, now).catch(this.logFailure);
    }
  }

  private purge(account: string, now: number) {
    return this.database.transaction(async (sql) => {
      const { newestReceipt } = await this.accounts.lock(sql, account);
      const last = await this.purges.dropBodies(sql, account, now, receiptAfter(newestReceipt));
      if (last !== null) await this.accounts.advance(sql, account, last);
      await this.purges.reschedule(sql, account, now);
    });
  }

  private readonly logFailure = ({ message }: Error) =>
    this.logger.error(`A purge failed and waits for the next sweep. ${message}`);
}

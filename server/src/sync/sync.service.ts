import { Injectable } from '@nestjs/common';
import type { PullQuery, PullReply, PushReply, PushRequest } from '@/contract/sync';
import { DatabaseService } from '../database/database.service';
import { AccountsRepository } from './accounts.repository';
import { screenBatch } from './batch';
import { acceptMark, writeMark } from './mark';
import { BEGINNING, receiptAfter, receiptFromIso, receiptToIso } from './receipt';
import { RecordsRepository } from './records.repository';

const MISFIT = 'A record cannot change its kind or parent';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly records: RecordsRepository
  ) {}

  push(account: string, { mark, records }: PushRequest): Promise<PushReply> {
    const { valid, invalid } = screenBatch(records);
    return this.database.transaction(async (sql) => {
      const state = await this.accounts.lock(sql, account);
      acceptMark(mark, state);

      const first = receiptAfter(state.newestReceipt);
      const { count, last } = await this.records.merge(sql, account, valid, first);
      if (last !== null) await this.accounts.advance(sql, account, last);

      const misfits =
        count < valid.length ? await this.records.findMisfits(sql, account, valid) : [];
      return { rejected: [...invalid, ...misfits.map((id) => ({ id, reason: MISFIT }))] };
    });
  }

  pull(account: string, { since, mark }: PullQuery): Promise<PullReply> {
    return this.database.snapshot(async (sql) => {
      const state = await this.accounts.read(sql, account);
      const reset = !(await this.accounts.hasReached(sql, state, acceptMark(mark, state)));
      const from = since && !reset ? receiptFromIso(since) : BEGINNING;

      const { records, last = state.newestReceipt } = await this.records.readPage(
        sql,
        account,
        from
      );
      const more = last < state.newestReceipt;
      return { records, since: receiptToIso(last), more, mark: writeMark(state), reset };
    });
  }

  erase(account: string): Promise<void> {
    return this.database.transaction(async (sql) => {
      const { newestReceipt } = await this.accounts.lock(sql, account);
      await this.records.erase(sql, account);
      await this.accounts.erase(sql, account, receiptAfter(newestReceipt));
    });
  }
}

import { Injectable } from '@nestjs/common';
import type { PullQuery, PullReply, PushReply, PushRequest } from '@/contract/sync';
import { DatabaseService, type Sql } from '../database/database.service';
import { type AccountState, AccountsRepository } from './accounts.repository';
import { screenBatch } from './batch';
import { toColumns } from './columns';
import { acceptMark, writeMark } from './mark';
import { BEGINNING, type Receipt, receiptAfter, receiptFromIso, receiptToIso } from './receipt';
import { RecordsRepository } from './records.repository';

const MISFIT = 'A record cannot change its kind or parent';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly records: RecordsRepository
  ) {}

  push(account: string, { mark, roundId, records }: PushRequest): Promise<PushReply> {
    const { valid, invalid, winners } = screenBatch(records);
    // Before the lock, for which the tablet's next push is already waiting.
    const columns = toColumns(winners);
    return this.database.transaction(async (sql) => {
      const state = await this.accounts.lock(sql, account);
      acceptMark(mark, state);

      const first = receiptAfter(state.newestReceipt);
      const { count, last } = await this.records.merge(sql, account, columns, first, roundId);
      if (last !== null) await this.accounts.advance(sql, account, last);

      const misfits =
        count < valid.length ? await this.records.findMisfits(sql, account, valid) : [];
      return { rejected: [...invalid, ...misfits.map((id) => ({ id, reason: MISFIT }))] };
    });
  }

  pull(account: string, { since, mark, roundId }: PullQuery): Promise<PullReply> {
    return this.database.snapshot(async (sql) => {
      const state = await this.accounts.read(sql, account);
      const reset = !(await this.accounts.hasReached(sql, state, acceptMark(mark, state)));
      const from = since && !reset ? receiptFromIso(since) : BEGINNING;

      const { last = state.newestReceipt, ...page } = await this.readPage(
        sql,
        state,
        from,
        roundId
      );
      const more = last < state.newestReceipt;
      return { ...page, since: receiptToIso(last), more, mark: writeMark(state), reset };
    });
  }

  erase(account: string): Promise<void> {
    return this.database.transaction(async (sql) => {
      const { newestReceipt } = await this.accounts.lock(sql, account);
      await this.records.erase(sql, account);
      await this.accounts.erase(sql, account, receiptAfter(newestReceipt));
    });
  }

  /** A page holds echoes for as long as the round's own records come next, and otherwise records. */
  private async readPage(
    sql: Sql,
    { account, newestReceipt }: AccountState,
    from: Receipt,
    roundId?: string
  ): Promise<Pick<PullReply, 'records' | 'echoes'> & { last?: Receipt }> {
    if (from >= newestReceipt) return { records: [] };
    const run = roundId && (await this.records.readEchoes(sql, account, from, roundId));
    return run ? { records: [], ...run } : this.records.readPage(sql, account, from);
  }
}

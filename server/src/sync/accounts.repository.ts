import { Injectable } from '@nestjs/common';
import type { Sql } from '../database/database.service';
import { BEGINNING, type Receipt } from './receipt';

export interface AccountState {
  account: string;
  newestReceipt: Receipt;
  erasedAt: Receipt | null;
}

type AccountRow = Omit<AccountState, 'account'>;

const COLUMNS = 'newest_receipt AS "newestReceipt", erased_at AS "erasedAt"';
const UNWRITTEN: AccountRow = { newestReceipt: BEGINNING, erasedAt: null };

@Injectable()
export class AccountsRepository {
  async read(sql: Sql, account: string): Promise<AccountState> {
    const [row = UNWRITTEN] = await sql<AccountRow>(
      `SELECT ${COLUMNS} FROM accounts WHERE account = $1`,
      [account]
    );
    return { account, ...row };
  }

  /**
   * Holds the account's row, made if need be, until the transaction ends. Every write takes its
   * receipts under this lock, so they follow commit order and a pull can never step past a row.
   */
  async lock(sql: Sql, account: string): Promise<AccountState> {
    const [row] = await sql<AccountRow>(
      `INSERT INTO accounts (account) VALUES ($1)
       ON CONFLICT (account) DO UPDATE SET newest_receipt = accounts.newest_receipt
       RETURNING ${COLUMNS}`,
      [account]
    );
    return { account, ...row };
  }

  /** Ends a write: makes its last receipt the account's newest, and logs it. */
  async advance(sql: Sql, account: string, newest: Receipt) {
    await sql(
      `WITH logged AS (INSERT INTO marks (account, receipt) VALUES ($1, $2))
       UPDATE accounts SET newest_receipt = $2 WHERE account = $1`,
      [account, newest]
    );
  }

  /** Whether a receipt was ever the account's newest in this database. */
  async hasReached(sql: Sql, { account, newestReceipt }: AccountState, receipt: Receipt) {
    if (receipt === BEGINNING || receipt === newestReceipt) return true;
    const rows = await sql('SELECT 1 FROM marks WHERE account = $1 AND receipt = $2', [
      account,
      receipt,
    ]);
    return rows.length > 0;
  }

  /** Forgets the account's history. Its row stays, so that older marks can be refused. */
  async erase(sql: Sql, account: string, erasedAt: Receipt) {
    await sql('DELETE FROM marks WHERE account = $1', [account]);
    await sql('UPDATE accounts SET erased_at = $2 WHERE account = $1', [account, erasedAt]);
    await this.advance(sql, account, erasedAt);
  }
}

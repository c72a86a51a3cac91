import { isNewer } from '@/contract/order';
import { recordSchema } from '@/contract/record';
import { MAX_BATCH_RECORDS, MAX_BODY_BYTES, PURGE_AFTER_MS } from '@/contract/sync';
import { SyncFailure } from '@/lib/sync/failure';

const copyOf = (accounts) =>
  new Map(
    [...accounts].map(([name, { rows, marks, erasedAt }]) => [
      name,
      { rows: new Map(rows), marks: [...marks], erasedAt },
    ])
  );

const isStorable = (record) =>
  recordSchema.safeParse(record).success && Buffer.byteLength(record.body ?? '') <= MAX_BODY_BYTES;

/** The sync server in memory. A token is its account's name, and anything after a space. */
export function createFakeServer(now = () => Date.now()) {
  let accounts = new Map();
  /** Like a clock, it does not go back in a restore. */
  let receipts = 0;

  function accountOf(name) {
    if (!accounts.has(name)) accounts.set(name, { rows: new Map(), marks: [0], erasedAt: 0 });
    return accounts.get(name);
  }

  function acceptMark(name, mark) {
    if (!mark) return 0;
    const [owner, receipt] = mark.split('@');
    if (owner !== name) throw new SyncFailure('other-account');
    if (Number(receipt) < accountOf(name).erasedAt) throw new SyncFailure('erased');
    return Number(receipt);
  }

  /** Keeps the rows in receipt order. */
  function receive(rows, record, purgeAt, roundId = null) {
    rows.delete(record.id);
    rows.set(record.id, { record, purgeAt, roundId, receipt: ++receipts });
  }

  function write(account, work) {
    const before = receipts;
    work(account.rows);
    if (receipts > before) account.marks.push(receipts);
  }

  function purgeRows(rows) {
    const isDoomed = (row) =>
      row && (row.purgeAt <= now() || isDoomed(rows.get(row.record.parentId)));
    for (const row of [...rows.values()].filter(isDoomed)) {
      const purgeAt = row.purgeAt <= now() ? now() + PURGE_AFTER_MS : row.purgeAt;
      if (row.record.body === null) rows.set(row.record.id, { ...row, purgeAt });
      else receive(rows, { ...row.record, body: null }, purgeAt);
    }
  }

  const fake = {
    /** Change these to stage a fault. */
    faults: {
      delayMs: 0,
      failure: null,
      refuses: (_token) => false,
      rejects: (_record) => false,
      pageSize: MAX_BATCH_RECORDS,
      batchLimit: MAX_BATCH_RECORDS,
    },
    /** Every call made through `reach`, as `{ call, token, request }`. */
    requests: [],

    pull(name, { since = '0', mark = '', roundId = '' }) {
      const { rows, marks } = accountOf(name);
      const reset = !marks.includes(acceptMark(name, mark));
      const waiting = [...rows.values()].filter(({ receipt }) => reset || receipt > Number(since));
      const ahead = waiting.slice(0, fake.faults.pageSize);
      const firstNews = ahead.findIndex(
        (row) => row.roundId !== roundId || row.record.body === null
      );
      const echoes = firstNews < 0 ? ahead : ahead.slice(0, firstNews);
      const page = echoes.length > 0 ? echoes : ahead;
      const records = page.map(({ record }) => record);
      return {
        ...(echoes.length > 0 ? { records: [], echoes: records.map(({ id }) => id) } : { records }),
        since: String(page.at(-1)?.receipt ?? marks.at(-1)),
        more: page.length < waiting.length,
        mark: `${name}@${marks.at(-1)}`,
        reset,
      };
    },

    push(name, { mark = '', roundId = null, records }) {
      acceptMark(name, mark);
      const rejected = [];
      write(accountOf(name), (rows) => {
        for (const record of records) {
          const held = rows.get(record.id)?.record;
          const fits = !held || (held.kind === record.kind && held.parentId === record.parentId);
          if (!fits || !isStorable(record) || fake.faults.rejects(record))
            rejected.push({ id: record.id, reason: 'Not accepted' });
          else if (!held || isNewer(record, held))
            receive(rows, record, record.deletedAt ? now() + PURGE_AFTER_MS : Infinity, roundId);
        }
      });
      return { rejected };
    },

    eraseAccount(name) {
      accounts.set(name, { rows: new Map(), marks: [++receipts], erasedAt: receipts });
    },

    /** What the app is handed in place of the HTTP client. */
    reach(token, signal?) {
      const answer = (call) => async (request?) => {
        fake.requests.push({ call, token, request });
        const { delayMs } = fake.faults;
        if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
        if (signal?.aborted) throw new SyncFailure('unreachable');
        if (fake.faults.failure) throw fake.faults.failure;
        if (fake.faults.refuses(token)) throw new SyncFailure('refused');
        return fake[call](token.split(' ')[0], request);
      };
      return {
        batchLimit: fake.faults.batchLimit,
        pull: answer('pull'),
        push: answer('push'),
        eraseAccount: answer('eraseAccount'),
      };
    },

    purge() {
      for (const account of accounts.values()) write(account, purgeRows);
    },

    /** Returns the function that restores it, which may be called any number of times. */
    backUp() {
      const backup = copyOf(accounts);
      return () => {
        accounts = copyOf(backup);
      };
    },

    recordsOf: (name) => [...accountOf(name).rows.values()].map(({ record }) => record),
    erasedAt: (name) => accountOf(name).erasedAt,
    clock: () => receipts,
  };
  return fake;
}

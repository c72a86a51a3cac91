export type SqlValue = string | number | null;

export interface Sql {
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  /** Runs several statements. */
  exec(script: string): Promise<void>;
}

/** Resolves to null when another window holds the database. */
export type Connect = () => Promise<SqlConnection | null>;

export type OpenOutcome = 'ready' | 'openElsewhere' | 'tooNew';

/** Runs one piece of work at a time, in the order asked. */
export interface Database extends Sql {
  /** Never resets a database that fails to open. It may be called again. */
  open(): Promise<OpenOutcome>;
  /** `work` must use the `sql` that it is given; calls on the database itself wait for it. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

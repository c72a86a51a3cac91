import type { SqlValue } from '../database/Database';

/** Part of a WHERE clause, with its parameters. */
export interface Condition {
  sql: string;
  params: SqlValue[];
}

const joinWith = (operator: string, ofNone: string) => (conditions: readonly Condition[]) => ({
  sql: `(${conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `) || ofNone})`,
  params: conditions.flatMap(({ params }) => params),
});

export const allOf = joinWith('AND', 'true');
export const anyOf = joinWith('OR', 'false');

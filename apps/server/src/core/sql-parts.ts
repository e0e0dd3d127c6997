import { planAfresh } from '@pontiva/database/preparing-client';
import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import pg from 'pg';
import type { Refusal } from './refusal';

/** A LIKE pattern in which the user's % and _ mean themselves. */
export const containingPattern = (words: string): string => `%${words.replace(/[\\%_]/g, '\\$&')}%`;

/** True when `column` holds `words`, whatever their case and accents. */
export function mentions(column: SQLWrapper, words: string): SQL {
  return sql`folded(${column}) like folded(${containingPattern(words)})`;
}

/** A kept plan takes any range for a few rows, and makes a large lab's year three times as slow. */
export const inRange = <Value>(column: SQLWrapper, first: Value, last: Value): SQL =>
  sql`(${column} between ${first} and ${last} ${sql.raw(planAfresh)})`;

/** Without its table, as INSERT and UPDATE want it. */
export const bareNameOf = (column: Column): SQLWrapper => sql.identifier(toSnakeCase(column.name));

export const countWhere = (condition: SQL): SQL<number> =>
  sql`count(*) filter (where ${condition})::int`;

/** PostgreSQL's own error, which Drizzle wraps in one that quotes the query's parameters. */
export function postgresErrorOf(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? postgresErrorOf(error.cause) : undefined;
}

/** For `.catch`: turns the breach of one named constraint into a refusal. */
export function whenBreaking(
  constraint: string,
  refusal: () => Refusal,
): (error: unknown) => never {
  return (error) => {
    throw postgresErrorOf(error)?.constraint === constraint ? refusal() : error;
  };
}

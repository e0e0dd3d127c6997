import { is, sql, type Column, type SQL } from 'drizzle-orm';
import { PgDialect, PgNumeric } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type InJson<Value> = Value extends Date ? string : Value;
type JsonRow<Row> = { [Name in keyof Row]: InJson<Row[Name]> };

/**
 * Many fields as one JSON value, which moves a third of a long list's work from this process to
 * PostgreSQL's. Its SQL is written once, so the fields can take no parameters.
 */
export function asOneValue<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<JsonRow<SelectResultFields<Fields>>> {
  const named = Object.entries(fields).map(([name, field]) => {
    const value = is(field, PgNumeric) ? sql`${field}::text` : field;
    return sql`${value} as ${sql.identifier(name)}`;
  });
  const whole = sql`(select to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`;
  return sql`${sql.raw(new PgDialect({ casing: 'snake_case' }).sqlToQuery(whole).sql)}`;
}

import type { Db } from '@pontiva/database/connection';
import { labs } from '@pontiva/database/schema/labs';
import { getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

export type TextRow = (string | null)[];

/** One table of a lab as rows of text. */
export interface Listing {
  table: PgTable;
  /** By heading. Rows are sorted by the first. */
  columns: Record<string, SQLWrapper>;
}

const rowsPerRead = 500;

/** Every column but those `withheld`, under its name in the API. */
export function listingOf<Table extends PgTable>(
  table: Table,
  withheld: (keyof Table['_']['columns'])[] = [],
  more: Listing['columns'] = {},
): Listing {
  const kept = Object.entries<SQLWrapper>(getTableColumns(table)).filter(
    ([name]) => name !== 'labId' && !withheld.includes(name),
  );
  return { table, columns: { ...Object.fromEntries(kept), ...more } };
}

/** A few rows at a time, through a cursor, which needs `db` to be a transaction. */
export async function* rowsOf(
  db: Db,
  labId: string,
  { table, columns }: Listing,
): AsyncGenerator<TextRow[]> {
  // By way of JSON, instants come out in ISO 8601 and lists in brackets.
  const texts = Object.entries(columns).map(
    ([heading, value]) => sql`to_json(${value}) #>> '{}' as ${sql.identifier(heading)}`,
  );
  await db.execute(sql`declare listing no scroll cursor for
    select ${sql.join(texts, sql`, `)} from ${table}
    where ${table === labs ? labs.id : sql`lab_id`} = ${labId}
    order by ${Object.values(columns)[0]}`);
  for (;;) {
    const { rows } = await db.$client.query<TextRow>({
      text: `fetch ${rowsPerRead} from listing`,
      rowMode: 'array',
    });
    if (rows.length === 0) break;
    yield rows;
  }
  await db.execute(sql`close listing`);
}

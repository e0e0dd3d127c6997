import { reference } from '@pontiva/contract/inputs';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { refuse } from './refusal';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface SortPart<Row> {
  /** Never null. */
  column: SQLWrapper;
  valueOf: (row: Row) => string | number | boolean;
  /** Checks the value when it comes back in a cursor. */
  schema: z.ZodType;
  /** Sorts text without regard to case and accents. */
  folded?: true;
}

/** Ids are unique, and rise with time. */
export const byId = (column: SQLWrapper): SortPart<{ id: string }> => ({
  column,
  valueOf: ({ id }) => id,
  schema: reference(),
});

export interface Keyset<Row> {
  /** Add it to the query's conditions. */
  afterCursor: SQL | undefined;
  orderBy: SQL[];
  /** One more than was asked for, to learn whether another page follows. */
  rowsToFetch: number;
  toPage: <Item extends Row>(rows: Item[]) => Page<Item>;
}

function readCursor(cursor: string, schemas: z.ZodType[]): unknown[] {
  try {
    const values = z
      .array(z.unknown())
      .length(schemas.length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return schemas.map((schema, index) => schema.parse(values[index]));
  } catch {
    throw refuse.field('cursor', 'That cursor is not one that this list gave out.');
  }
}

/** Keyset paging, which costs the same at any depth. The last of `parts` must be unique. */
export function keyset<Row>(
  { cursor, limit }: { cursor?: string; limit: number },
  parts: SortPart<Row>[],
  direction: 'asc' | 'desc' = 'asc',
): Keyset<Row> {
  const compared = (values: unknown[]): SQL[] =>
    parts.map(({ folded }, index) =>
      folded ? sql`folded(${values[index]})` : sql`${values[index]}`,
    );
  const tuple = (items: SQL[]): SQL => sql`(${sql.join(items, sql`, `)})`;
  const columns = compared(parts.map((part) => part.column));
  const reached = cursor
    ? compared(
        readCursor(
          cursor,
          parts.map((part) => part.schema),
        ),
      )
    : undefined;

  return {
    afterCursor:
      reached &&
      sql`${tuple(columns)} ${sql.raw(direction === 'asc' ? '>' : '<')} ${tuple(reached)}`,
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    rowsToFetch: limit + 1,
    toPage: (rows) => {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const values = last && parts.map((part) => part.valueOf(last));
      return {
        items: rows.slice(0, limit),
        nextCursor: values ? Buffer.from(JSON.stringify(values)).toString('base64url') : null,
      };
    },
  };
}

type Unsigned<Sort> = Sort extends `-${infer Field}` ? Field : Sort;

/** "-amount" sorts by amount, the largest first. */
export function readSort<Sort extends string>(sort: Sort): [Unsigned<Sort>, 'asc' | 'desc'] {
  return [sort.replace(/^-/, '') as Unsigned<Sort>, sort.startsWith('-') ? 'desc' : 'asc'];
}

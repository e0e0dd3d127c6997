import { clients } from '@pontiva/database/schema/clients';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** Whose rows a caller may touch. Its fields double as the values of a statement's placeholders. */
export type Scope = {
  labId: string;
  /** Null for staff, who see every client. */
  ownClientId: string | null;
};

/** Stands for the scope in a prepared statement; run that with `{ ...scope, ...others }`. */
export const scopePlaceholders = {
  labId: sql.placeholder('labId'),
  ownClientId: sql.placeholder('ownClientId'),
};

type AnyScope = Scope | typeof scopePlaceholders;

interface LabTable {
  labId: AnyPgColumn;
  clientId?: AnyPgColumn;
}

/**
 * The rows of the caller's lab, and for a client user those of their client. Every query starts
 * here. Rows that belong to a client only through an order are reached through that order.
 */
export function inScope(table: LabTable, { labId, ownClientId }: AnyScope): SQL {
  const ofLab = sql`${table.labId} = ${labId}`;
  const clientColumn = table === clients ? clients.id : table.clientId;
  if (!clientColumn || ownClientId === null) return ofLab;
  return sql`(${ofLab} and (${ownClientId}::uuid is null or ${clientColumn} = ${ownClientId}))`;
}

export function idInScope(
  table: LabTable & { id: AnyPgColumn },
  scope: AnyScope,
  id: string | Placeholder,
): SQL {
  // "is true" leaves only the id's index, where PostgreSQL would search a lab that it takes for empty.
  return sql`(${table.id} = ${id} and (${inScope(table, scope)}) is true)`;
}

import { clientPrices, services, stages } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import { importMarks } from '@pontiva/database/schema/import-marks';
import { members } from '@pontiva/database/schema/people';
import type { ImportKind } from '@pontiva/domain/vocabulary';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { inScope, type Scope } from '../../core/scope';
import type { ServiceRecord } from '../catalogue/services';
import type { StageRecord } from '../catalogue/stages';
import type { ClientRecord } from '../clients/clients';
import { isAssignable } from '../orders/assignment';
import { lastNumberGiven, numberedTables, type Series } from './next-numbers';

/** What the lab already has, as far as one kind of import depends on it. */
export interface Holdings {
  clients: ClientRecord[];
  services: ServiceRecord[];
  stages: Pick<StageRecord, 'id' | 'name' | 'defaultAssigneeId'>[];
  /** The members who can be given an order. */
  assignable: string[];
  prices: (typeof clientPrices.$inferSelect)[];
  numbering: { last: number; taken: number[]; marks: string[] };
}

function rowsOf(table: PgTable, where: SQL, ...order: AnyPgColumn[]): SQL {
  const columns = Object.entries<AnyPgColumn>(getTableColumns(table)).map(
    // Money must not become a JSON number.
    ([key, column]) =>
      sql`${column}${sql`::text`.if(column.dataType === 'string')} as ${sql.identifier(key)}`,
  );
  return sql`(select coalesce(json_agg(held), '[]') from (select ${sql.join(columns, sql`, `)}
    from ${table} where ${where} order by ${sql.join(order, sql`, `)}) held)`;
}

function numberingOf(series: Series, scope: Scope): SQL {
  const table = numberedTables[series];
  return sql`json_build_object(
    'last', ${lastNumberGiven(series, scope)},
    'taken', array(select ${table.number} from ${table}
      where ${inScope(table, scope)} and ${table.number} is not null order by 1),
    'marks', array(select unnest(${importMarks.marks}) from ${importMarks}
      where ${inScope(importMarks, scope)} and ${importMarks.series} = ${series}
      order by ${importMarks.id}))`;
}

/** As JSON text, which only the thread parses, and which is the same while nothing has changed. */
export async function holdingsFor({ db, scope }: LabContext, kind: ImportKind): Promise<string> {
  // Orders depend on everything. Another kind reads only the tables that name it.
  const readBy = (table: { labId: AnyPgColumn }, ...kinds: ImportKind[]): SQL =>
    kind === 'open-orders' || kinds.includes(kind) ? inScope(table, scope) : sql`false`;
  const series = kind === 'open-orders' ? 'order' : kind === 'open-invoices' && 'invoice';
  const { rows } = await db.execute<{ holdings: string }>(sql`select json_build_object(
    'clients', ${rowsOf(clients, readBy(clients, 'clients', 'client-prices', 'open-invoices'), clients.id)},
    'services', ${rowsOf(services, readBy(services, 'services', 'client-prices'), services.id)},
    'stages', ${rowsOf(stages, sql`${readBy(stages, 'services')} and ${stages.deletedAt} is null`, stages.order, stages.id)},
    'assignable', array(select ${members.id} from ${members}
      where ${readBy(members)} and ${isAssignable} order by 1),
    'prices', ${rowsOf(clientPrices, readBy(clientPrices, 'client-prices'), clientPrices.clientId, clientPrices.serviceId)},
    'numbering', ${series ? numberingOf(series, scope) : sql`null`}
  )::text as holdings`);
  return found(rows, 'lab').holdings;
}

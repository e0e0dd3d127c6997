import { clientPrices, services, stages } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import { financeEntries } from '@pontiva/database/schema/entries';
import { importMarks } from '@pontiva/database/schema/import-marks';
import { labCounters } from '@pontiva/database/schema/labs';
import { orderHistory, orderLines, orders, stageEvents } from '@pontiva/database/schema/orders';
import { settlements } from '@pontiva/database/schema/settlements';
import { getTableColumns, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { WriteContext } from '../../core/context';
import { bareNameOf } from '../../core/sql-parts';
import { roomOf } from '../../realtime/rooms';

const tables = {
  clients,
  stages,
  services,
  clientPrices,
  financeEntries,
  settlements,
  orders,
  orderLines,
  stageEvents,
  orderHistory,
  labCounters,
  importMarks,
};

type TableName = keyof typeof tables;
export type NewRow<Name extends TableName> = Omit<(typeof tables)[Name]['$inferInsert'], 'labId'>;
/** Tables are written in the order of their keys. */
export type Writes = { [Name in TableName]?: NewRow<Name>[] };

/** Rows for one statement, as JSON text that the thread made and only PostgreSQL parses. */
export interface Batch {
  table: TableName;
  keys: string[];
  json: string;
  /** The last of several for its table. */
  endsBulk: boolean;
}

/** In these tables a row replaces the one that has the same values in these columns. */
const replacedBy: Partial<Record<TableName, AnyPgColumn[]>> = {
  clients: [clients.id],
  stages: [stages.id],
  services: [services.id],
  clientPrices: [clientPrices.clientId, clientPrices.serviceId],
  labCounters: [labCounters.labId, labCounters.series],
};

const pointedAt: TableName[] = ['clients', 'services', 'financeEntries', 'orders'];

const listOf = (parts: SQLChunk[]): SQL => sql.join(parts, sql`, `);

function statementFor({ table, keys, json }: Batch, labId: string): SQL {
  const columns = Object.entries<AnyPgColumn>(getTableColumns(tables[table])).filter(([key]) =>
    keys.includes(key),
  );
  const names = columns.map(([, column]) => bareNameOf(column));
  const types = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const insert = sql`insert into ${tables[table]} (lab_id, ${listOf(names)})
    select ${labId}::uuid, given.* from json_to_recordset(${json}) as given(${listOf(types)})`;
  const target = replacedBy[table];
  if (!target) return insert;
  return sql`${insert} on conflict (${listOf(target.map(bareNameOf))})
    do update set ${listOf(names.map((name) => sql`${name} = excluded.${name}`))}`;
}

export async function storeBatches(
  { db, lab, member, runtime }: WriteContext,
  batches: Batch[],
): Promise<void> {
  for (const [index, batch] of batches.entries()) {
    await db.execute(statementFor(batch, lab.id));
    // Unaware of the new rows, PostgreSQL would scan them all for each foreign key that it checks.
    if (batch.endsBulk && pointedAt.includes(batch.table))
      await db.execute(sql`analyze ${tables[batch.table]} (lab_id, id)`);
    runtime.live.announce([roomOf.member(member.id)], 'import:progress', {
      share: (index + 1) / batches.length,
    });
  }
}

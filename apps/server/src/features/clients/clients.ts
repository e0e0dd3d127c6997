import { textUpTo } from '@pontiva/contract/inputs';
import type { BodyOf, QueryOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/clients';
import { clientPrices } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import type { Money } from '@pontiva/domain/money';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { keyset, type Page, type SortPart } from '../../core/paging';
import { found, refuse } from '../../core/refusal';
import { idInScope, inScope } from '../../core/scope';
import { mentions, postgresErrorOf, whenBreaking } from '../../core/sql-parts';
import { roomOf } from '../../realtime/rooms';
import { balanceOf, creditOf } from '../ledger/balance-sql';

export type ClientRecord = typeof clients.$inferSelect;

export const byClinicName: SortPart<Pick<ClientRecord, 'clinicName'>> = {
  column: clients.clinicName,
  folded: true,
  valueOf: (client) => client.clinicName,
  schema: textUpTo(120),
};

const nameTaken = whenBreaking('clients_name', () =>
  refuse.conflict(
    'duplicate_client',
    'A client with this name already exists. It may be archived.',
    'clinicName',
  ),
);

export async function clientById({ db, scope }: LabContext, id: string): Promise<ClientRecord> {
  return found(
    await db
      .select()
      .from(clients)
      .where(idInScope(clients, scope, id)),
    'client',
  );
}

// Spelt out, because Drizzle drops table names in a one-table select.
const shownColumns = {
  ...getTableColumns(clients),
  scannerClinicId: sql<string | null>`(select link.scanner_clinic_id from scanner_clinics link
    where link.lab_id = clients.lab_id and link.client_id = clients.id order by link.id limit 1)`,
};

export async function shownClient({ db, scope }: LabContext, id: string): Promise<ClientRecord> {
  return found(
    await db
      .select(shownColumns)
      .from(clients)
      .where(idInScope(clients, scope, id)),
    'client',
  );
}

export async function clientsPage(
  { db, scope }: LabContext,
  query: QueryOf<typeof api.listClients>,
): Promise<Page<ClientRecord & { balance: Money; credit: Money }>> {
  const { q, archived } = query;
  const page = keyset<ClientRecord>(query, [byClinicName]);
  const matching = and(
    inScope(clients, scope),
    q ? or(mentions(clients.clinicName, q), mentions(clients.contactName, q)) : undefined,
    archived === undefined ? undefined : eq(clients.archived, archived),
    page.afterCursor,
  );
  return page.toPage(
    await db
      .select({
        ...shownColumns,
        balance: balanceOf(scope.labId, clients.id),
        credit: creditOf(scope.labId, clients.id),
      })
      .from(clients)
      .where(matching)
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}

function announced({ announce, lab }: LabWriteContext, rows: ClientRecord[]): ClientRecord {
  const client = found(rows, 'client');
  announce([roomOf.staff(lab.id), roomOf.client(client.id)], 'records:changed', {
    // Their names show on orders and entries, and their discounts in prices.
    paths: ['/clients', '/services', '/orders', '/board', '/finance', '/reports'],
  });
  return client;
}

export async function storeClient(
  context: LabWriteContext,
  draft: BodyOf<typeof api.addClient>,
): Promise<ClientRecord> {
  return announced(
    context,
    await context.db
      .insert(clients)
      .values({ ...draft, labId: context.lab.id })
      .returning(shownColumns)
      .catch(nameTaken),
  );
}

export async function changeClient(
  context: LabWriteContext,
  id: string,
  changes: BodyOf<typeof api.editClient>,
): Promise<ClientRecord> {
  // Setting the id keeps the statement valid when nothing else changes.
  return announced(
    context,
    await context.db
      .update(clients)
      .set({ ...changes, id })
      .where(idInScope(clients, context.scope, id))
      .returning(shownColumns)
      .catch(nameTaken),
  );
}

const foreignKeyViolation = '23503';

function stillInUse(error: unknown): never {
  if (postgresErrorOf(error)?.code !== foreignKeyViolation) throw error;
  throw refuse.conflict(
    'client_in_use',
    'This client has orders, money records, users or invites, so it can only be archived.',
  );
}

export async function eraseClient(context: LabWriteContext, id: string): Promise<void> {
  const { db, scope } = context;
  await db
    .delete(clientPrices)
    .where(and(inScope(clientPrices, scope), eq(clientPrices.clientId, id)));
  announced(
    context,
    await db
      .delete(clients)
      .where(idInScope(clients, scope, id))
      .returning()
      .catch(stillInUse),
  );
}

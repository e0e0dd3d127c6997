import type { entryFilters } from '@pontiva/contract/schemas/ledger-inputs';
import { clients } from '@pontiva/database/schema/clients';
import { financeEntries as entries } from '@pontiva/database/schema/entries';
import { orders } from '@pontiva/database/schema/orders';
import type { Day } from '@pontiva/domain/calendar';
import { and, eq, gte, ilike, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { containingPattern, mentions } from '../../core/sql-parts';
import { isUnpaidAndLate, isUnpaid } from './balance-sql';
import { wasOwedOn } from './figures';

export type EntryFilters = z.output<typeof entryFilters>;

export function withinDays(
  column: Column,
  from: Day | undefined,
  to: Day | undefined,
): SQL | undefined {
  return and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);
}

/** `clientId` names a client whose present name holds `words`. */
export function ofClientCalled({ db, scope }: LabContext, clientId: Column, words: string): SQL {
  const called = db
    .select({ id: clients.id })
    .from(clients)
    .where(and(inScope(clients, scope), mentions(clients.clinicName, words)));
  // Unlike IN, an array is worked out first, which lets each arm of an OR use its own index.
  return sql`${clientId} = any(array${called})`;
}

function foundBy(context: LabContext, words: string): SQL | undefined {
  const number = /^#?(\d{1,9})$/.exec(words)?.[1];
  const forPatient = context.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(inScope(orders, context.scope), ilike(orders.patientRef, containingPattern(words))));
  return or(
    number ? eq(entries.number, Number(number)) : undefined,
    sql`${entries.searchText} like folded(${containingPattern(words)})`,
    ofClientCalled(context, entries.clientId, words),
    sql`${entries.orderId} = any(array${forPatient})`,
  );
}

function hasStatus(status: NonNullable<EntryFilters['status']>[number], today: Day): SQL {
  if (status === 'all') return sql`true`;
  if (status === 'unpaid') return isUnpaid;
  return status === 'overdue' ? isUnpaidAndLate(today) : eq(entries.status, status);
}

export function entriesMatching(context: LabContext, filters: EntryFilters): SQL | undefined {
  const { status = [], kind, q, clientId, orderId, category, owedOn } = filters;
  return and(
    inScope(entries, context.scope),
    or(...status.map((wanted) => hasStatus(wanted, context.today))),
    kind ? eq(entries.kind, kind) : undefined,
    q ? foundBy(context, q) : undefined,
    clientId ? eq(entries.clientId, clientId) : undefined,
    orderId ? eq(entries.orderId, orderId) : undefined,
    category ? eq(entries.category, category) : undefined,
    owedOn ? wasOwedOn(owedOn) : undefined,
    withinDays(entries.dueDate, filters.dueFrom, filters.dueTo),
    withinDays(entries.issueDate, filters.issuedFrom, filters.issuedTo),
  );
}

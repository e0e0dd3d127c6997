import { calendarDay } from '@pontiva/contract/inputs';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/reports';
import { services } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import { financeEntries } from '@pontiva/database/schema/entries';
import { orderLines } from '@pontiva/database/schema/orders';
import type { Money } from '@pontiva/domain/money';
import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { byId, keyset } from '../../core/paging';
import { found } from '../../core/refusal';
import { idInScope } from '../../core/scope';
import { moneySum } from '../ledger/balance-sql';
import { revenueRows, type Revenue } from '../ledger/figures';
import { counterpartyOf } from '../ledger/records';
import { billsOrderLines, lineAmount, otherRowName } from './revenue';

type Asked = QueryOf<typeof api.listRevenueLines>;
type RevenueLines = ResultOf<typeof api.listRevenueLines>;

/** The rows that count for the service, and how much of each does. */
function partFor(
  revenue: Revenue,
  serviceId: string | undefined,
): { counts?: SQL; amount: SQL<Money> } {
  const whole = sql<Money>`${revenue.amount}`;
  if (!serviceId) return { amount: whole };
  if (serviceId === 'none') return { counts: not(billsOrderLines(revenue)), amount: whole };
  const isItsLine = and(
    eq(orderLines.orderId, revenue.orderId),
    eq(orderLines.serviceId, serviceId),
  );
  return {
    counts: sql`${billsOrderLines(revenue)} and exists (select from ${orderLines} where ${isItsLine})`,
    amount: sql`(select sum(${lineAmount}) from ${orderLines} where ${isItsLine})`,
  };
}

async function subjectOf(
  { db, scope }: LabContext,
  { serviceId, clientId }: Asked,
): Promise<string | null> {
  const id = serviceId ?? clientId;
  if (!id) return null;
  if (id === 'none') return otherRowName;
  const [table, name] = serviceId ? [services, services.name] : [clients, clients.clinicName];
  const [named] = await db
    .select({ name })
    .from(table)
    .where(idInScope(table, scope, id));
  return named?.name ?? null;
}

export async function revenueLines(context: LabContext, query: Asked): Promise<RevenueLines> {
  const { db } = context;
  const revenue = revenueRows(context, query);
  const { id, entryId, kind, date, clientId } = revenue;
  const { counts, amount } = partFor(revenue, query.serviceId);
  const matching = and(
    counts,
    query.clientId === 'none'
      ? isNull(clientId)
      : query.clientId
        ? eq(clientId, query.clientId)
        : undefined,
  );
  const page = keyset<RevenueLines['items'][number]>(
    query,
    [{ column: date, valueOf: (line) => line.date, schema: calendarDay }, byId(id)],
    'desc',
  );
  const { number, description } = financeEntries;
  const counterparty = counterpartyOf(financeEntries);
  const [lines, sums, subject] = await Promise.all([
    db
      .select({ id, entryId, kind, date, number, counterparty, description, amount })
      .from(revenue)
      .innerJoin(financeEntries, eq(financeEntries.id, entryId))
      .leftJoin(clients, eq(clients.id, clientId))
      .where(and(matching, page.afterCursor))
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
    db
      .select({ total: moneySum(amount) })
      .from(revenue)
      .where(matching),
    subjectOf(context, query),
  ]);
  return { ...page.toPage(lines), ...found(sums, 'total'), subject };
}

import { calendarDay, priceInput } from '@pontiva/contract/inputs';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/entries';
import { clients } from '@pontiva/database/schema/clients';
import { financeEntries as entries } from '@pontiva/database/schema/entries';
import { orders } from '@pontiva/database/schema/orders';
import type { Money } from '@pontiva/domain/money';
import { and, count, eq, getTableColumns, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { byId, keyset, readSort, type Page, type SortPart } from '../../core/paging';
import { found } from '../../core/refusal';
import { isUnpaidAndLate, leftToPay, moneySum } from './balance-sql';
import { entriesMatching, type EntryFilters } from './entry-filters';
import { leftOn } from './figures';
import { counterpartyOf } from './records';

export type EntrySummaryView = ResultOf<typeof api.listEntries>['items'][number];

const leftFor = ({ owedOn }: EntryFilters): SQL<Money> => (owedOn ? leftOn(owedOn) : leftToPay);

const sortParts = {
  dueDate: { column: entries.dueDate, valueOf: (entry) => entry.dueDate, schema: calendarDay },
  issueDate: {
    column: entries.issueDate,
    valueOf: (entry) => entry.issueDate,
    schema: calendarDay,
  },
  amount: { column: entries.amount, valueOf: (entry) => entry.amount, schema: priceInput },
  id: byId(entries.id),
} satisfies Record<string, SortPart<EntrySummaryView>>;

interface Selection {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number;
  left?: SQL<Money>;
}

export function entrySummaries(
  { db, today }: LabContext,
  { where, orderBy = [entries.id.getSQL()], limit = 1, left = leftToPay }: Selection,
): Promise<EntrySummaryView[]> {
  return db
    .select({
      ...getTableColumns(entries),
      counterparty: counterpartyOf(entries),
      orderNumber: orders.number,
      patientRef: orders.patientRef,
      left,
      overdue: isUnpaidAndLate(today),
    })
    .from(entries)
    .leftJoin(clients, eq(clients.id, entries.clientId))
    .leftJoin(orders, eq(orders.id, entries.orderId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function entriesPage(
  context: LabContext,
  query: QueryOf<typeof api.listEntries>,
): Promise<Page<EntrySummaryView>> {
  const [field, direction] = readSort(query.sort ?? '-issueDate');
  const page = keyset<EntrySummaryView>(query, [sortParts[field], sortParts.id], direction);
  return page.toPage(
    await entrySummaries(context, {
      where: and(entriesMatching(context, query), page.afterCursor),
      orderBy: page.orderBy,
      limit: page.rowsToFetch,
      left: leftFor(query),
    }),
  );
}

export async function entriesTotalled(
  context: LabContext,
  filters: EntryFilters,
): Promise<ResultOf<typeof api.totalEntries>> {
  const left = leftFor(filters);
  return found(
    await context.db
      .select({
        count: count(),
        amount: moneySum(entries.amount),
        paid: sql<Money>`${moneySum(entries.amount)} - ${moneySum(left)}`,
        left: moneySum(left),
        overdue: moneySum(left, lt(entries.dueDate, filters.owedOn ?? context.today)),
      })
      .from(entries)
      .where(and(entriesMatching(context, filters), isNull(entries.voidedAt))),
    'total',
  );
}

import { calendarDay, wholeNumber } from '@pontiva/contract/inputs';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/orders';
import { orders } from '@pontiva/database/schema/orders';
import { and, count, exists, eq } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { keyset, type Page, type SortPart } from '../../core/paging';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { countWhere } from '../../core/sql-parts';
import { matchingForecast } from '../forecast/filters';
import { dueSoonOn, isOpen, ordersMatching, overdueOn } from './filters';
import { orderSummaries, type OrderSummaryView } from './views';

const byNumber: SortPart<OrderSummaryView> = {
  column: orders.number,
  valueOf: (order) => order.number,
  schema: wholeNumber(0, 2 ** 31 - 1),
};
const byDueDate: SortPart<OrderSummaryView> = {
  column: orders.dueDate,
  valueOf: (order) => order.dueDate,
  schema: calendarDay,
};

export async function ordersPage(
  context: LabContext,
  query: QueryOf<typeof api.listOrders>,
): Promise<Page<OrderSummaryView>> {
  const page = keyset(
    query,
    query.sort.endsWith('dueDate') ? [byDueDate, byNumber] : [byNumber],
    query.sort.startsWith('-') ? 'desc' : 'asc',
  );
  return page.toPage(
    await orderSummaries(
      context,
      and(ordersMatching(context, query), await matchingForecast(context, query), page.afterCursor),
      page.orderBy,
      page.rowsToFetch,
    ),
  );
}

export async function openOrderCounts(
  context: LabContext,
  filters: QueryOf<typeof api.countOrders>,
): Promise<ResultOf<typeof api.countOrders>> {
  const { db, scope, today } = context;
  const own = inScope(orders, scope);
  const counts = await db
    .select({
      open: count(),
      overdue: countWhere(overdueOn(today)),
      dueSoon: countWhere(dueSoonOn(today)),
      ready: countWhere(eq(orders.status, 'ready')),
      needsDetails: countWhere(eq(orders.units, 0)),
      everOrdered: exists(db.select({ id: orders.id }).from(orders).where(own)).mapWith(Boolean),
    })
    .from(orders)
    .where(
      and(own, isOpen, ordersMatching(context, filters), await matchingForecast(context, filters)),
    );
  return found(counts, 'lab');
}

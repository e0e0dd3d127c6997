import { calendarDay, wholeNumber } from '@pontiva/contract/inputs';
import type { QueryOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/orders';
import { orders } from '@pontiva/database/schema/orders';
import { and } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { keyset, type Page, type SortPart } from '../../core/paging';
import { ordersMatching } from './filters';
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
      and(ordersMatching(context, query), page.afterCursor),
      page.orderBy,
      page.rowsToFetch,
    ),
  );
}

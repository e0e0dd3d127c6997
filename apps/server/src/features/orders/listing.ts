import { calendarDay, priceInput, textUpTo, wholeNumber } from '@pontiva/contract/inputs';
import { limits } from '@pontiva/contract/limits';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/orders';
import { clients } from '@pontiva/database/schema/clients';
import { orders } from '@pontiva/database/schema/orders';
import { and, count, exists, eq } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { keyset, readSort, type Page, type SortPart } from '../../core/paging';
import { found, refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { countWhere } from '../../core/sql-parts';
import { byClinicName } from '../clients/clients';
import { matchingForecast } from '../forecast/filters';
import { dueSoonOn, isOpen, lacksDetails, ordersMatching, overdueOn } from './filters';
import { orderSummaries, type OrderSummaryView } from './views';

const byNumber: SortPart<OrderSummaryView> = {
  column: orders.number,
  valueOf: (order) => order.number,
  schema: wholeNumber(0, 2 ** 31 - 1),
};
/** The number comes after each, and settles its ties. */
const sortsBy = {
  dueDate: { column: orders.dueDate, valueOf: (order) => order.dueDate, schema: calendarDay },
  clientName: { ...byClinicName, valueOf: (order) => order.clientName },
  patientRef: {
    column: orders.patientRef,
    folded: true,
    valueOf: (order) => order.patientRef,
    schema: textUpTo(limits.patientRefLength),
  },
  total: { column: orders.total, valueOf: (order) => String(order.total), schema: priceInput },
} satisfies Record<string, SortPart<OrderSummaryView>>;

export async function ordersPage(
  context: LabContext,
  query: QueryOf<typeof api.listOrders>,
): Promise<Page<OrderSummaryView>> {
  const [field, direction] = readSort(query.sort);
  if (field === 'total' && context.member?.role === 'technician')
    throw refuse.notAllowed('Your role cannot sort orders by their total.');
  const page = keyset(
    query,
    field === 'number' ? [byNumber] : [sortsBy[field], byNumber],
    direction,
  );
  const matching = and(
    ordersMatching(context, query),
    await matchingForecast(context, query),
    // Lets PostgreSQL walk the lab's clients by name, and stop when the page is full.
    field === 'clientName' ? inScope(clients, context.scope) : undefined,
    page.afterCursor,
  );
  return page.toPage(await orderSummaries(context, matching, page.orderBy, page.rowsToFetch));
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
      needsDetails: countWhere(lacksDetails),
      everOrdered: exists(db.select({ id: orders.id }).from(orders).where(own)).mapWith(Boolean),
    })
    .from(orders)
    .where(
      and(own, isOpen, ordersMatching(context, filters), await matchingForecast(context, filters)),
    );
  return found(counts, 'lab');
}

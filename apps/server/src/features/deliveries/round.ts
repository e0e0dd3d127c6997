import { limits } from '@pontiva/contract/limits';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/deliveries';
import { clients } from '@pontiva/database/schema/clients';
import { orders } from '@pontiva/database/schema/orders';
import { and, asc, count, eq, sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { keyset } from '../../core/paging';
import { inScope } from '../../core/scope';
import { byClinicName } from '../clients/clients';
import { isOpen } from '../orders/filters';
import { orderSummaries } from '../orders/views';

const firstDue = sql`${asc(orders.dueDate)}, ${asc(orders.number)}`;

export async function roundStopsPage(
  context: LabContext,
  query: QueryOf<typeof api.listRoundStops>,
): Promise<ResultOf<typeof api.listRoundStops>> {
  const page = keyset(query, [byClinicName]);
  const { items, nextCursor } = page.toPage(
    await context.db
      .select({
        clientId: clients.id,
        clinicName: clients.clinicName,
        address: clients.address,
        phone: clients.phone,
        readyOrders: count(),
        orderIds: sql<
          string[]
        >`(array_agg(${orders.id} order by ${firstDue}))[1:${limits.ordersAtOnce}]`,
      })
      .from(orders)
      .innerJoin(clients, eq(clients.id, orders.clientId))
      .where(
        and(inScope(orders, context.scope), isOpen, eq(orders.status, 'ready'), page.afterCursor),
      )
      .groupBy(clients.id)
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
  const ids = sql.param(items.flatMap(({ orderIds }) => orderIds));
  const ready = await orderSummaries(context, sql`${orders.id} = any(${ids})`, [firstDue]);
  return {
    items: items.map((stop) => ({
      ...stop,
      orders: ready.filter(({ clientId }) => clientId === stop.clientId),
    })),
    nextCursor,
  };
}

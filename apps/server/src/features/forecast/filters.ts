import type { orderFilters } from '@pontiva/contract/schemas/order-inputs';
import { orders } from '@pontiva/database/schema/orders';
import { and, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { dueSoonOn, overdueOn } from '../orders/filters';
import { ordersAtRisk } from './risks';

/** The order filters that need a forecast. For a client user no order is at risk. */
export async function matchingForecast(
  context: LabContext,
  { atRisk, needsAttention }: z.output<typeof orderFilters>,
): Promise<SQL | undefined> {
  if ((atRisk ?? needsAttention) === undefined) return undefined;
  const { scope, today } = context;
  const risks = scope.ownClientId ? [] : await ordersAtRisk(context);
  const risky = sql`(${orders.id} = any(${sql.param(risks.map(({ orderId }) => orderId))}))`;
  const pressing = sql`(${overdueOn(today)} or ${dueSoonOn(today)} or ${risky})`;
  return and(
    sql`${risky} = ${atRisk}`.if(atRisk !== undefined),
    sql`${pressing} = ${needsAttention}`.if(needsAttention !== undefined),
  );
}

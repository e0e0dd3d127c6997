import { orders } from '@pontiva/database/schema/orders';
import type { Day } from '@pontiva/domain/calendar';
import { and, gte, sum } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { hasWorkLeft } from '../orders/filters';

export function unitsDueByDay({
  db,
  scope,
  today,
}: LabContext): Promise<{ date: Day; units: number }[]> {
  return db
    .select({ date: orders.dueDate, units: sum(orders.units).mapWith(Number) })
    .from(orders)
    .where(and(inScope(orders, scope), hasWorkLeft, gte(orders.dueDate, today)))
    .groupBy(orders.dueDate)
    .orderBy(orders.dueDate);
}

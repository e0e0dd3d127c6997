import type { Overview } from '@pontiva/contract/schemas/dashboard';
import { stages } from '@pontiva/database/schema/catalogue';
import { orders } from '@pontiva/database/schema/orders';
import { bottleneckOf } from '@pontiva/domain/bottleneck';
import type { Day } from '@pontiva/domain/calendar';
import { and, count, eq, sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { countWhere } from '../../core/sql-parts';
import { averageHoursByStage, toHundredths } from '../board/stage-hours';
import { presentStages } from '../catalogue/stages';
import { dueSoonOn, hasWorkLeft, isOpen, overdueOn } from '../orders/filters';

type OrderIndicators = Pick<
  Overview,
  | `${'open' | 'received' | 'ready' | 'overdue' | 'dueSoon' | 'dueToday'}Orders`
  | 'oldestOverdueDate'
>;

export async function orderIndicators({ db, scope, today }: LabContext): Promise<OrderIndicators> {
  return found(
    await db
      .select({
        openOrders: count(),
        receivedOrders: countWhere(eq(orders.status, 'received')),
        readyOrders: countWhere(eq(orders.status, 'ready')),
        overdueOrders: countWhere(overdueOn(today)),
        oldestOverdueDate: sql<Day | null>`min(${orders.dueDate}) filter (where ${overdueOn(today)})`,
        dueSoonOrders: countWhere(dueSoonOn(today)),
        dueTodayOrders: countWhere(sql`${hasWorkLeft} and ${orders.dueDate} = ${today}`),
      })
      .from(orders)
      .where(and(inScope(orders, scope), isOpen)),
    'lab',
  );
}

export async function stageLoads(context: LabContext): Promise<Overview['stages']> {
  const { db, scope } = context;
  const [counted, hours] = await Promise.all([
    db
      .select({ stageId: stages.id, name: stages.name, orders: count(orders.id) })
      .from(stages)
      .leftJoin(orders, and(inScope(orders, scope), isOpen, eq(orders.stageId, stages.id)))
      .where(presentStages(scope))
      .groupBy(stages.id)
      .orderBy(stages.order, stages.id),
    averageHoursByStage(context),
  ]);
  const loads = counted.map((stage) => ({ ...stage, averageHours: hours.get(stage.stageId) ?? 0 }));
  const bottleneck = bottleneckOf(loads);
  return loads.map((stage) => ({
    ...stage,
    averageHours: toHundredths(stage.averageHours),
    bottleneck: stage === bottleneck,
  }));
}

import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/board';
import { orders } from '@pontiva/database/schema/orders';
import { and, asc, count, desc, sql, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { everyStage } from '../catalogue/stages';
import { matchingForecast } from '../forecast/filters';
import { isOpen, ordersMatching } from '../orders/filters';
import { orderSummaries } from '../orders/views';
import { averageHoursByStage, toHundredths } from './stage-hours';

// The SQL twins of the domain's columnOf and byUrgency.
const column = sql<string>`coalesce(${orders.stageId}::text,
  case when 'ready' in (${orders.status}, ${orders.statusBeforeHold}) then 'ready' else 'received' end)`;
const urgency = [asc(orders.dueDate), desc(orders.rush), asc(orders.number)];

function mostUrgentOfEachColumn(where: SQL | undefined, depth: number): SQL {
  return sql`${orders.id} = any(array(select id from (
    select ${orders.id}, row_number() over (partition by ${column} order by ${sql.join(urgency, sql`, `)}) as place
    from ${orders} where ${where}) ranked where place <= ${depth}))`;
}

export async function boardOf(
  context: LabContext,
  { depth, ...filters }: QueryOf<typeof api.readBoard>,
): Promise<ResultOf<typeof api.readBoard>> {
  const { db, scope } = context;
  const onBoard = and(
    inScope(orders, scope),
    isOpen,
    ordersMatching(context, filters),
    await matchingForecast(context, filters),
  );
  const [labStages, tallies, hours, items] = await Promise.all([
    everyStage(context),
    db.select({ id: column, orders: count() }).from(orders).where(onBoard).groupBy(column),
    averageHoursByStage(context),
    orderSummaries(context, mostUrgentOfEachColumn(onBoard, depth), urgency),
  ]);
  const columns = [
    { id: 'received', stageId: null, name: 'Received' },
    ...labStages.map(({ id, name }) => ({ id, stageId: id, name })),
    { id: 'ready', stageId: null, name: 'Ready' },
  ].map((head) => {
    const held = tallies.find(({ id }) => id === head.id)?.orders ?? 0;
    const average = hours.get(head.id);
    return {
      ...head,
      orders: held,
      unlisted: Math.max(0, held - depth),
      averageHours: average === undefined ? null : toHundredths(average),
    };
  });
  return { columns, items };
}

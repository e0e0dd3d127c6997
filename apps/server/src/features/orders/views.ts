import type { orderSummary, orderView } from '@pontiva/contract/schemas/order-views';
import { statement } from '@pontiva/database/connection';
import { clients } from '@pontiva/database/schema/clients';
import { orders } from '@pontiva/database/schema/orders';
import { runsLate } from '@pontiva/domain/deadlines';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { asOneValue } from '../../core/json-row';
import { found } from '../../core/refusal';
import { idInScope, inScope, scopePlaceholders } from '../../core/scope';
import { attachmentsWhere } from '../files/attachment-views';
import { reworkOfOrder } from '../rework/view-parts';
import { lacksCharge } from './filters';

export type OrderSummaryView = z.input<typeof orderSummary>;
export type OrderView = z.input<typeof orderView>;

// The subqueries spell their columns out, because Drizzle drops table names in a one-table select.
const lineFields = sql`'serviceName', service.name, 'pricedPer', service.priced_per, 'qty', line.qty, 'teeth', line.teeth, 'shade', line.shade`;

function linesWith<Line>(fields: SQL): SQL<Line[]> {
  return sql`(select coalesce(json_agg(json_build_object(${fields}) order by line.position), '[]')
    from order_lines line join services service on service.id = line.service_id where line.order_id = orders.id)`;
}

export const orderNames = {
  clientName: sql<string>`(select clinic_name from clients where clients.id = orders.client_id)`,
  stageName: sql<string | null>`(select name from stages where stages.id = orders.stage_id)`,
  assigneeName: sql<
    string | null
  >`(select display_name from members where members.id = orders.assignee_id)`,
};

const {
  id,
  labId,
  number,
  clientId,
  patientRef,
  status,
  statusBeforeHold,
  stageId,
  route,
  assigneeId,
  dueDate,
  rush,
  total,
  units,
  source,
  tray,
  tryInReturnDate,
  tryInAnswer,
  parentLink,
  version,
  createdBy,
  createdAt,
  updatedAt,
} = orders;
const summary = asOneValue({
  ...{ id, labId, number, clientId, patientRef, status, stageId, route, assigneeId, dueDate },
  ...{ rush, total, units, source, tray, tryInReturnDate, version, createdAt, updatedAt },
  ...{ statusBeforeHold, tryInAnswer, parentLink, createdBy },
  ...orderNames,
  needsCharge: lacksCharge,
  lines: linesWith<OrderSummaryView['lines'][number]>(lineFields),
});

/** The caller's orders that meet `where`, as lists and cards show them. */
export async function orderSummaries(
  { db, scope, today }: LabContext,
  where: SQL | undefined,
  orderBy: SQL[],
  limit?: number,
): Promise<OrderSummaryView[]> {
  const matching = db
    .select({ order: summary })
    .from(orders)
    // PostgreSQL leaves the join out unless the list is sorted by it.
    .leftJoin(clients, eq(clients.id, clientId))
    .where(and(inScope(orders, scope), where))
    .orderBy(...orderBy);
  const rows = await (limit === undefined ? matching : matching.limit(limit));
  return rows.map(({ order }) => Object.assign(order, { overdue: runsLate(order, today) }));
}

const selectWholeOrder = statement('whole_order', (db) =>
  db
    .select({
      ...getTableColumns(orders),
      ...orderNames,
      needsCharge: lacksCharge,
      clientPreferences: sql<
        string | null
      >`(select preferences from clients where clients.id = orders.client_id)`,
      lines: linesWith<OrderView['lines'][number]>(
        sql`${lineFields}, 'id', line.id, 'orderId', line.order_id, 'serviceId', line.service_id, 'unitPrice', line.unit_price::text`,
      ),
      stageEvents: sql<OrderView['stageEvents']>`(select coalesce(json_agg(json_build_object(
          'id', stay.id, 'orderId', stay.order_id, 'fromStageId', stay.from_stage_id, 'toStageId', stay.to_stage_id,
          'stageName', (select name from stages where stages.id = stay.to_stage_id), 'byMemberId', stay.by_member_id,
          'byName', (select display_name from members where members.id = stay.by_member_id), 'at', stay.at, 'leftAt', stay.left_at
        ) order by stay.at, stay.id), '[]') from stage_events stay where stay.order_id = orders.id)`,
      history: sql<OrderView['history']>`(select coalesce(json_agg(json_build_object(
          'id', past.id, 'kind', past.kind, 'note', past.note, 'at', past.at,
          'aboutName', (select display_name from members where members.id = past.about_member_id),
          'byName', (select display_name from members where members.id = past.by_member_id)
        ) order by past.at, past.id), '[]') from order_history past where past.order_id = orders.id)`,
      attachments: attachmentsWhere(sql`file.order_id = orders.id and file.comment_id is null`),
      materials: sql<OrderView['materials']>`(select coalesce(json_agg(json_build_object(
          'id', used.id, 'material', used.material, 'lot', used.lot
        ) order by used.id), '[]') from order_materials used where used.order_id = orders.id)`,
      ...reworkOfOrder,
    })
    .from(orders)
    .where(idInScope(orders, scopePlaceholders, sql.placeholder('id'))),
);

export async function wholeOrder(
  { db, scope, today }: LabContext,
  orderId: string,
): Promise<OrderView> {
  const order = found(await selectWholeOrder(db).execute({ ...scope, id: orderId }), 'order');
  return { ...order, overdue: runsLate(order, today) };
}

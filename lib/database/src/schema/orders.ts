import {
  orderHistoryKinds,
  orderLinks,
  orderSources,
  orderStatuses,
  remakeFaults,
  tryInAnswers,
  type OrderStatus,
} from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { dayColumn, idColumn, instantColumn, moneyColumn, withinLab } from '../columns';
import { services, stages } from './catalogue';
import { clients } from './clients';
import { labColumn } from './labs';
import { members } from './people';

export const orderStatus = pgEnum('order_status', orderStatuses);
export const orderSource = pgEnum('order_source', orderSources);

/** Where an order stood before its latest move. Any other change clears it. */
export interface BeforeMove {
  status: OrderStatus;
  stageId: string | null;
  assigneeId: string | null;
  readyAt: string | null;
  /** The stay that the move ended. */
  stayId: string | null;
}

export const orders = pgTable(
  'orders',
  {
    id: idColumn(),
    labId: labColumn(),
    number: integer().notNull(),
    clientId: uuid().notNull(),
    patientRef: text().notNull(),
    status: orderStatus().notNull().default('received'),
    stageId: uuid(),
    /** The stages that it passes, copied from its services when its lines are saved. */
    route: uuid().array().notNull(),
    assigneeId: uuid(),
    dueDate: dayColumn().notNull(),
    total: moneyColumn().notNull(),
    /** The sum of its lines' quantities. Zero means that it still needs its details. */
    units: integer().notNull(),
    source: orderSource().notNull().default('manual'),
    notes: text(),
    rush: boolean().notNull().default(false),
    dentist: text(),
    tray: text(),
    appointmentDate: dayColumn(),
    holdReason: text(),
    statusBeforeHold: orderStatus(),
    /** Set while it is held for a try-in at the clinic. */
    tryInReturnDate: dayColumn(),
    tryInAnswer: text({ enum: tryInAnswers }),
    /** The order that it was split from, or remakes. */
    parentId: uuid(),
    parentLink: text({ enum: orderLinks }),
    /** For an order that was split off: when its work came into the lab. */
    firstReceivedAt: instantColumn(),
    remakeReason: text(),
    remakeFault: text({ enum: remakeFaults }),
    /** A remake's share of the original's prices. Null until an admin sets it. */
    chargePercent: numeric({ precision: 5, scale: 2, mode: 'number' }),
    beforeMove: jsonb().$type<BeforeMove>(),
    version: integer().notNull().default(1),
    createdBy: uuid(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
    readyAt: instantColumn(),
    deliveredAt: instantColumn(),
  },
  (order) => [
    unique('orders_in_lab').on(order.labId, order.id),
    unique('orders_number').on(order.labId, order.number),
    index('orders_by_client').on(order.clientId, order.number),
    index('orders_by_due_date').on(order.labId, order.dueDate, order.number),
    index('orders_by_patient').on(order.labId, sql`folded(${order.patientRef})`, order.number),
    index('orders_by_total').on(order.labId, order.total, order.number),
    index('orders_open')
      .on(order.labId, order.dueDate, order.number)
      .where(sql`${order.status} not in ('delivered', 'cancelled')`),
    index('orders_patient_search').using('gin', order.patientRef.op('gin_trgm_ops')),
    index('orders_by_tray')
      .on(order.labId, sql`lower(${order.tray})`)
      .where(sql`${order.status} not in ('delivered', 'cancelled')`),
    // A filter that few orders pass is tested in the index, as the list walks down the numbers.
    index('orders_sifted').on(
      order.labId,
      order.number,
      order.dueDate,
      order.status,
      order.source,
      order.assigneeId,
    ),
    // Holds all that the production reports read.
    index('orders_by_finish')
      .on(
        order.labId,
        order.readyAt,
        order.createdAt,
        order.dueDate,
        order.status,
        order.id,
        order.firstReceivedAt,
      )
      .where(sql`${order.readyAt} is not null`),
    index('orders_remakes')
      .on(order.labId, order.createdAt)
      .where(sql`${order.parentLink} = 'remake'`),
    index('orders_by_parent')
      .on(order.parentId)
      .where(sql`${order.parentId} is not null`),
    withinLab('orders_client', order, order.clientId, clients),
    withinLab('orders_stage', order, order.stageId, stages),
    withinLab('orders_assignee', order, order.assigneeId, members),
    withinLab('orders_maker', order, order.createdBy, members),
    withinLab('orders_parent', order, order.parentId, order),
    check('orders_total', sql`${order.total} >= 0`),
    check(
      'orders_stage_fits_status',
      sql`${order.status} = 'on_hold' or (${order.status} = 'in_production') = (${order.stageId} is not null)`,
    ),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    id: idColumn(),
    labId: labColumn(),
    orderId: uuid().notNull(),
    position: integer().notNull(),
    serviceId: uuid().notNull(),
    qty: integer().notNull(),
    teeth: integer().array().notNull(),
    shade: text(),
    unitPrice: moneyColumn().notNull(),
  },
  (line) => [
    index('order_lines_by_order').on(line.orderId, line.position),
    index('order_lines_for_reports').on(
      line.labId,
      line.orderId,
      line.serviceId,
      line.qty,
      line.unitPrice,
    ),
    withinLab('order_lines_order', line, line.orderId, orders),
    withinLab('order_lines_service', line, line.serviceId, services),
    check('order_lines_qty', sql`${line.qty} between 1 and 32`),
    check('order_lines_price', sql`${line.unitPrice} >= 0`),
  ],
);

/** One stay of an order in a stage. */
export const stageEvents = pgTable(
  'stage_events',
  {
    id: idColumn(),
    labId: labColumn(),
    orderId: uuid().notNull(),
    fromStageId: uuid(),
    toStageId: uuid().notNull(),
    byMemberId: uuid().notNull(),
    at: instantColumn().notNull(),
    leftAt: instantColumn(),
    /** Who is credited with the work: the assignee when it left, else whoever moved it on. */
    finishedBy: uuid(),
    /** The order's units when it left, which a later split or edit does not change. */
    units: integer(),
  },
  (event) => [
    index('stage_events_by_order').on(event.orderId, event.at),
    // Holds all that the averages, the forecast and the units report read.
    index('stage_events_by_end').on(
      event.labId,
      event.leftAt,
      event.at,
      event.toStageId,
      event.finishedBy,
      event.units,
    ),
    uniqueIndex('stage_events_one_open')
      .on(event.orderId)
      .where(sql`${event.leftAt} is null`),
    withinLab('stage_events_order', event, event.orderId, orders),
    withinLab('stage_events_stage', event, event.toStageId, stages),
    withinLab('stage_events_mover', event, event.byMemberId, members),
  ],
);

/** What happened to an order, other than entering a stage. */
export const orderHistory = pgTable(
  'order_history',
  {
    id: idColumn(),
    labId: labColumn(),
    orderId: uuid().notNull(),
    kind: text({ enum: orderHistoryKinds }).notNull(),
    /** A reason, or what changed. Never a person's name or an amount. */
    note: text(),
    /** Whom it was assigned to. */
    aboutMemberId: uuid(),
    byMemberId: uuid(),
    at: instantColumn().notNull(),
  },
  (entry) => [
    index('order_history_by_order').on(entry.orderId, entry.at),
    withinLab('order_history_order', entry, entry.orderId, orders),
    withinLab('order_history_subject', entry, entry.aboutMemberId, members),
    withinLab('order_history_actor', entry, entry.byMemberId, members),
  ],
);

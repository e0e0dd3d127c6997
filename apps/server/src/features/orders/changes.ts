// The steps that every change of an order shares.
import type { OrderChange } from '@pontiva/contract/events';
import { statement } from '@pontiva/database/connection';
import { orderHistory, orders } from '@pontiva/database/schema/orders';
import {
  afterStep,
  finalObstacle,
  obstacles,
  type FlowStep,
  type Obstacle,
  type Position,
} from '@pontiva/domain/order-flow';
import type { NotificationKind, OrderHistoryKind } from '@pontiva/domain/vocabulary';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { found, refuse, type Refusal } from '../../core/refusal';
import { idInScope, scopePlaceholders } from '../../core/scope';
import { roomOf } from '../../realtime/rooms';
import { tell } from '../notifications/tell';
import { orderNames } from './views';

export type OrderRecord = typeof orders.$inferSelect;

const selectOrder = statement('order_record', (db) =>
  db
    .select()
    .from(orders)
    .where(idInScope(orders, scopePlaceholders, sql.placeholder('id'))),
);

export async function orderById({ db, scope }: LabContext, id: string): Promise<OrderRecord> {
  return found(await selectOrder(db).execute({ ...scope, id }), 'order');
}

export const obstructedBy = (obstacle: Obstacle, field?: string): Refusal =>
  refuse.conflict(obstacle, obstacles[obstacle], field);

export function ensureNotFinal({ status }: OrderRecord, field?: string): void {
  const final = finalObstacle(status);
  if (final) throw obstructedBy(final, field);
}

/** The order, if it is not final and is still as the caller saw it. */
export async function changeableOrder(
  context: LabWriteContext,
  id: string,
  seenVersion: number,
): Promise<OrderRecord> {
  const order = await orderById(context, id);
  ensureNotFinal(order);
  if (order.version !== seenVersion)
    throw refuse.conflict(
      'stale_version',
      `Someone else changed order #${order.number} in the meantime.`,
    );
  return order;
}

export function positionAfter(order: OrderRecord, step: FlowStep): Position {
  const outcome = afterStep(order, step);
  if (typeof outcome === 'string') throw obstructedBy(outcome);
  return outcome;
}

/** Tells the open apps of staff, and those of the clinic without saying who works on it. */
export function announceOrder(
  { announce }: LabWriteContext,
  order: OrderRecord,
  change: OrderChange['change'],
  move?: { from: OrderRecord; stageName: string | null; assigneeName: string | null },
): void {
  const { id, version, status, stageId, assigneeId } = order;
  const before = move && { status: move.from.status, stageId: move.from.stageId };
  const forClinic = { id, version, status, stageId, change, stageName: move?.stageName, before };
  const forStaff = {
    ...forClinic,
    assigneeId,
    assigneeName: move?.assigneeName,
    before: before && { ...before, assigneeId: move.from.assigneeId },
  };
  announce([roomOf.staff(order.labId)], 'order:stage', forStaff);
  announce([roomOf.client(order.clientId)], 'order:stage', forClinic);
}

/** Tells open apps of a change to what an order shows, where its version stays the same. */
export function announceAround({ announce }: LabWriteContext, order: OrderRecord): void {
  announce([roomOf.staff(order.labId), roomOf.client(order.clientId)], 'records:changed', {
    paths: [`/orders/${order.id}`],
  });
}

/** Stores the changes as the order's next version, and announces it. */
export async function saveOrder(
  context: LabWriteContext,
  order: OrderRecord,
  changes: Partial<OrderRecord>,
  change: OrderChange['change'] = 'changed',
): Promise<OrderRecord> {
  const next = { beforeMove: null, ...changes, version: order.version + 1, updatedAt: context.now };
  const { stageName, assigneeName, ...saved } = found(
    await context.db
      .update(orders)
      .set(next)
      .where(eq(orders.id, order.id))
      .returning({
        ...getTableColumns(orders),
        stageName: orderNames.stageName,
        assigneeName: orderNames.assigneeName,
      }),
    'order',
  );
  const move = change === 'moved' ? { from: order, stageName, assigneeName } : undefined;
  announceOrder(context, saved, change, move);
  // The scan inbox lists the orders that still need their details.
  if (order.units === 0)
    context.announce([roomOf.admins(order.labId)], 'records:changed', { paths: ['/scans'] });
  return saved;
}

export async function addToHistory(
  { db, member, now }: LabWriteContext,
  order: OrderRecord,
  kind: OrderHistoryKind,
  detail: { note?: string | null; aboutMemberId?: string | null } = {},
): Promise<void> {
  await db.insert(orderHistory).values({
    labId: order.labId,
    orderId: order.id,
    kind,
    ...detail,
    byMemberId: member?.id,
    at: now,
  });
}

/** Tells the order's assignee, the admins and the clinic that "Order #12 `happened`." */
export function tellOfOrder(
  context: LabWriteContext,
  { id, number, assigneeId, clientId }: OrderRecord,
  type: NotificationKind,
  happened: string,
): Promise<void> {
  return tell(context, {
    type,
    orderId: id,
    text: `Order #${number} ${happened}.`,
    to: { admins: true, assigneeId, clientId },
  });
}

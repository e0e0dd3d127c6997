import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/orders';
import { statement } from '@pontiva/database/connection';
import { stages } from '@pontiva/database/schema/catalogue';
import { orderHistory, stageEvents } from '@pontiva/database/schema/orders';
import { members } from '@pontiva/database/schema/people';
import { undoSeconds, type MoveStep } from '@pontiva/domain/order-flow';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { WriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { idInScope } from '../../core/scope';
import { retractMoveNews } from '../notifications/tell';
import { isAssignable, noteAssignment } from './assignment';
import { addToHistory, positionAfter, saveOrder, tellOfOrder, type OrderRecord } from './changes';

const selectStageAndTaker = statement('stage_and_taker', (db) =>
  db
    .select({ id: stages.id, name: stages.name, takerId: members.id })
    .from(stages)
    .leftJoin(members, and(eq(members.id, stages.defaultAssigneeId), isAssignable))
    .where(eq(stages.id, sql.placeholder('stageId'))),
);

/** Ends the order's stay in its present stage, if it is in one, and returns that stay's id. */
export async function leaveStage(
  { db, now }: WriteContext,
  order: OrderRecord,
  finishedBy: string | null,
): Promise<string | null> {
  if (order.stageId === null) return null;
  const [stay] = await db
    .update(stageEvents)
    .set({ leftAt: now, finishedBy, units: order.units })
    .where(and(eq(stageEvents.orderId, order.id), isNull(stageEvents.leftAt)))
    .returning({ id: stageEvents.id });
  return stay?.id ?? null;
}

/** Starts a stay. `from` is the order as it stood before. */
export async function enterStage(
  { db, member, now }: WriteContext,
  from: OrderRecord,
  toStageId: string,
): Promise<void> {
  await db.insert(stageEvents).values({
    labId: from.labId,
    orderId: from.id,
    fromStageId: from.stageId,
    toStageId,
    byMemberId: member.id,
    at: now,
  });
}

export async function move(
  context: WriteContext,
  order: OrderRecord,
  step: MoveStep,
): Promise<OrderRecord> {
  const { db, member, now } = context;
  const { status, stageId, assigneeId, readyAt } = order;
  const position = positionAfter(order, step);
  const [stage] = position.stageId
    ? await selectStageAndTaker(db).execute({ stageId: position.stageId })
    : [];

  const stayId = await leaveStage(context, order, assigneeId ?? member.id);
  const beforeMove = {
    status,
    stageId,
    assigneeId,
    readyAt: readyAt?.toISOString() ?? null,
    stayId,
  };
  const moved = await saveOrder(
    context,
    order,
    {
      ...position,
      assigneeId: stage?.takerId ?? assigneeId,
      readyAt: stage ? null : now,
      beforeMove,
    },
    'moved',
  );

  if (!stage) {
    await addToHistory(context, moved, 'ready');
    await tellOfOrder(context, moved, 'ready', 'is ready');
    return moved;
  }
  await enterStage(context, order, stage.id);
  const handedOver = moved.assigneeId !== assigneeId;
  if (handedOver) await noteAssignment(context, moved);
  // Whoever has just been told that it is theirs needs no second notice.
  await tellOfOrder(
    context,
    handedOver ? { ...moved, assigneeId: null } : moved,
    'stage_changed',
    `moved to ${stage.name}`,
  );
  return moved;
}

export async function moveToStage(
  context: WriteContext,
  order: OrderRecord,
  { stageId }: BodyOf<typeof api.moveOrder>,
): Promise<OrderRecord> {
  const { db, scope } = context;
  // Another lab's stage is not found, where one of this lab's is only off the route.
  if (!order.route.includes(stageId))
    found(
      await db
        .select()
        .from(stages)
        .where(idInScope(stages, scope, stageId)),
      'stage',
    );
  return move(context, order, { kind: 'move', stageId });
}

/** Leaves no trace of the move in the timeline, the history or anyone's notifications. */
export async function undoMove(context: WriteContext, order: OrderRecord): Promise<OrderRecord> {
  const { db, now } = context;
  const { beforeMove, updatedAt: movedAt } = order;
  const tooLate = now.getTime() - movedAt.getTime() > undoSeconds * 1000;
  const stageDeleted = beforeMove?.stageId && !order.route.includes(beforeMove.stageId);
  if (!beforeMove || tooLate || stageDeleted) {
    throw refuse.conflict(
      'nothing_to_undo',
      'A move can be undone only for a minute, and only if nothing else has changed.',
    );
  }
  const { stayId, readyAt, ...position } = beforeMove;
  await db
    .delete(stageEvents)
    .where(and(eq(stageEvents.orderId, order.id), isNull(stageEvents.leftAt)));
  if (stayId)
    await db
      .update(stageEvents)
      .set({ leftAt: null, finishedBy: null, units: null })
      .where(eq(stageEvents.id, stayId));
  await db
    .delete(orderHistory)
    .where(
      and(
        eq(orderHistory.orderId, order.id),
        eq(orderHistory.at, movedAt),
        inArray(orderHistory.kind, ['ready', 'assigned']),
      ),
    );
  await retractMoveNews(context, order.id, movedAt);
  return saveOrder(
    context,
    order,
    { ...position, readyAt: readyAt ? new Date(readyAt) : null },
    'moved',
  );
}

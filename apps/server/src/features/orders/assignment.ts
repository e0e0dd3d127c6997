import { members } from '@pontiva/database/schema/people';
import { sql } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { idInScope } from '../../core/scope';
import { tell } from '../notifications/tell';
import { addToHistory, saveOrder, type OrderRecord } from './changes';

export const isAssignable = sql<boolean>`(${members.active} and ${members.role} <> 'client')`;

export async function ensureAssignable(
  { db, scope }: LabContext,
  memberId: string,
  field: string,
): Promise<void> {
  const { assignable } = found(
    await db
      .select({ assignable: isAssignable })
      .from(members)
      .where(idInScope(members, scope, memberId)),
    'member',
  );
  if (!assignable) throw refuse.field(field, 'Choose an active member of staff.');
}

export async function noteAssignment(context: LabWriteContext, order: OrderRecord): Promise<void> {
  const { id, number, assigneeId } = order;
  await addToHistory(context, order, 'assigned', { aboutMemberId: assigneeId });
  await tell(context, {
    type: 'assigned',
    orderId: id,
    text: `Order #${number} was assigned to you.`,
    to: { assigneeId },
  });
}

export async function assign(
  context: LabWriteContext,
  order: OrderRecord,
  assigneeId: string | null,
): Promise<OrderRecord> {
  if (assigneeId === order.assigneeId) return order;
  if (assigneeId) await ensureAssignable(context, assigneeId, 'assigneeId');
  const assigned = await saveOrder(context, order, { assigneeId });
  await noteAssignment(context, assigned);
  return assigned;
}

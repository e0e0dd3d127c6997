import { members } from '@pontiva/database/schema/people';
import type { LabContext, LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { idInScope } from '../../core/scope';
import { tell } from '../notifications/tell';
import { addToHistory, saveOrder, type OrderRecord } from './changes';

export async function ensureAssignable(
  { db, scope }: LabContext,
  memberId: string,
  field: string,
): Promise<void> {
  const { active, role } = found(
    await db
      .select()
      .from(members)
      .where(idInScope(members, scope, memberId)),
    'member',
  );
  if (!active || role === 'client') throw refuse.field(field, 'Choose an active member of staff.');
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

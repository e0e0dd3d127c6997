import { orderComments } from '@pontiva/database/schema/comments';
import { memberNotifications } from '@pontiva/database/schema/notifications';
import { members } from '@pontiva/database/schema/people';
import { and, eq, inArray } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { roomOf } from '../../realtime/rooms';

/** When an order passes to another client, neither clinic may see what concerns the other. */
export async function withholdFromNewClient(
  { db, lab, announce }: LabWriteContext,
  before: { id: string; clientId: string },
): Promise<void> {
  await db
    .update(orderComments)
    .set({ internal: true })
    .where(eq(orderComments.orderId, before.id));
  announce([roomOf.staff(lab.id)], 'records:changed', { paths: [`/orders/${before.id}/comments`] });

  const formerReaders = db
    .select({ id: members.id })
    .from(members)
    .where(eq(members.clientId, before.clientId));
  await db
    .delete(memberNotifications)
    .where(
      and(
        eq(memberNotifications.orderId, before.id),
        inArray(memberNotifications.memberId, formerReaders),
      ),
    );
}

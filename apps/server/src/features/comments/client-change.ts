import { memberNotifications } from '@pontiva/database/schema/notifications';
import { members } from '@pontiva/database/schema/people';
import { and, eq, inArray } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';

/** When an order passes to another client, neither clinic may see what concerns the other. */
export async function withholdFromNewClient(
  { db }: LabWriteContext,
  before: { id: string; clientId: string },
): Promise<void> {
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

import type { notificationView } from '@pontiva/contract/schemas/notifications';
import type { Db } from '@pontiva/database/connection';
import { clients } from '@pontiva/database/schema/clients';
import { financeEntries } from '@pontiva/database/schema/entries';
import { memberNotifications } from '@pontiva/database/schema/notifications';
import { orders } from '@pontiva/database/schema/orders';
import { and, eq, getTableColumns, inArray, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ReadContext, WriteContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import { roomOf } from '../../realtime/rooms';

const { id, memberId, orderId, entryId, read } = memberNotifications;

const ownUnread = ({ member }: ReadContext): SQL | undefined =>
  and(eq(memberId, member.id), not(read));

export async function ownNoticesPage(
  context: ReadContext,
  query: { unread?: boolean; cursor?: string; limit: number },
): Promise<Page<z.input<typeof notificationView>>> {
  const page = keyset(query, [byId(id)], 'desc');
  return page.toPage(
    await context.db
      .select({ ...getTableColumns(memberNotifications), clientName: clients.clinicName })
      .from(memberNotifications)
      .leftJoin(orders, eq(orders.id, orderId))
      .leftJoin(financeEntries, eq(financeEntries.id, entryId))
      .leftJoin(
        clients,
        eq(clients.id, sql`coalesce(${orders.clientId}, ${financeEntries.clientId})`),
      )
      .where(
        and(query.unread ? ownUnread(context) : eq(memberId, context.member.id), page.afterCursor),
      )
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}

export async function unreadTally(context: ReadContext): Promise<{ count: number }> {
  return { count: await context.db.$count(memberNotifications, ownUnread(context)) };
}

export async function noteAsRead(context: WriteContext, ids: string[] | undefined): Promise<void> {
  const { db, member, announce } = context;
  await db
    .update(memberNotifications)
    .set({ read: true })
    .where(and(ownUnread(context), ids && inArray(id, ids)));
  announce([roomOf.member(member.id)], 'records:changed', { paths: ['/notifications'] });
}

/** For a member with a new role or client, who may no longer read what they were told. */
export async function forgetNoticesOf(db: Db, changedMemberId: string): Promise<void> {
  await db.delete(memberNotifications).where(eq(memberId, changedMemberId));
}

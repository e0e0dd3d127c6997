import { memberNotifications } from '@pontiva/database/schema/notifications';
import { members } from '@pontiva/database/schema/people';
import type { NotificationKind } from '@pontiva/domain/vocabulary';
import { and, eq, inArray, ne, or } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { roomOf } from '../../realtime/rooms';

export interface News {
  type: NotificationKind;
  /** Also goes out by mail and push: no patient reference, person's name, comment or reason. */
  text: string;
  orderId: string | null;
  to: { admins?: boolean; assigneeId?: string | null; clientId?: string | null };
}

/** Notifies people in the transaction of the change. Nobody is told of their own action. */
export async function tell(
  { db, lab, member, now, announce }: LabWriteContext,
  { type, text, orderId, to }: News,
): Promise<void> {
  const addressed = or(
    to.admins ? eq(members.role, 'admin') : undefined,
    to.assigneeId ? eq(members.id, to.assigneeId) : undefined,
    to.clientId ? eq(members.clientId, to.clientId) : undefined,
  );
  if (!addressed) return;
  const hearers = await db
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        eq(members.labId, lab.id),
        eq(members.active, true),
        addressed,
        member ? ne(members.id, member.id) : undefined,
      ),
    );
  if (hearers.length === 0) return;
  const written = await db
    .insert(memberNotifications)
    .values(
      hearers.map(({ id }) => ({
        labId: lab.id,
        memberId: id,
        orderId,
        type,
        text,
        createdAt: now,
      })),
    )
    .returning();
  for (const { id, memberId } of written)
    announce([roomOf.member(memberId)], 'notification:new', { id, type, orderId, text });
}

/** Takes back what a move told people, when that move is undone. */
export async function retractMoveNews(
  { db, announce }: LabWriteContext,
  orderId: string,
  movedAt: Date,
): Promise<void> {
  const { type, createdAt, memberId } = memberNotifications;
  const retracted = await db
    .delete(memberNotifications)
    .where(
      and(
        eq(memberNotifications.orderId, orderId),
        eq(createdAt, movedAt),
        inArray(type, ['stage_changed', 'ready', 'assigned']),
      ),
    )
    .returning({ memberId });
  announce(
    retracted.map((notice) => roomOf.member(notice.memberId)),
    'records:changed',
    { paths: ['/notifications'] },
  );
}

import { memberNotifications } from '@pontiva/database/schema/notifications';
import { undoSeconds } from '@pontiva/domain/order-flow';
import { and, eq, inArray } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { planJob, queueJobs, type PlannedJob } from '../../jobs/job';
import { roomOf } from '../../realtime/rooms';
import { mailNotices } from './mailing';
import { writeNotices, type News, type WrittenNotice } from './notices';
import { pushNotice } from './pushing';

/** Lets an undo that came in the minute's last moment commit first. */
const readyMailWaitSeconds = undoSeconds + 5;

function deliveriesOf({
  id,
  memberId,
  type,
  text,
  orderId,
  channels,
}: WrittenNotice): PlannedJob[] {
  const delaySeconds = type === 'ready' ? readyMailWaitSeconds : 0;
  return [
    channels.push && planJob(pushNotice, { id, text, orderId }),
    channels.mail && planJob(mailNotices, { memberId, ids: [id] }, { delaySeconds }),
  ].filter((planned) => planned !== false);
}

/** Notifies people in the transaction of the change. Nobody is told of their own action. */
export async function tell(context: LabWriteContext, news: News): Promise<void> {
  const notices = await writeNotices(context, [news]);
  for (const { id, memberId, type, orderId, text } of notices)
    context.announce([roomOf.member(memberId)], 'notification:new', { id, type, orderId, text });
  await queueJobs(context.db, notices.flatMap(deliveriesOf));
}

/** Takes back what a move told people, when that move is undone. Its waiting mail finds nothing to send. */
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

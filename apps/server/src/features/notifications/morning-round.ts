import { labs } from '@pontiva/database/schema/labs';
import { memberNotifications, morningRounds } from '@pontiva/database/schema/notifications';
import { dayAt, hourAt } from '@pontiva/domain/calendar';
import { reminderHour } from '@pontiva/domain/hearing';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { LabWriteContext, Runtime } from '../../core/context';
import { writeForLab } from '../../core/lab-write';
import { planJob, queueJobs, type Job, type PlannedJob } from '../../jobs/job';
import { roomOf } from '../../realtime/rooms';
import { headlineOf } from './headline';
import { mailNotices } from './mailing';
import { writeNotices, type WrittenNotice } from './notices';
import { pushNotice } from './pushing';
import { orderReminders, paymentReminders } from './reminders';

/** False if this or another server has made today's round. */
async function claimToday({ db, lab, today }: LabWriteContext): Promise<boolean> {
  const claimed = await db
    .insert(morningRounds)
    .values({ labId: lab.id, day: today })
    .onConflictDoUpdate({
      target: morningRounds.labId,
      set: { day: today },
      setWhere: lt(morningRounds.day, today),
    })
    .returning();
  return claimed.length > 0;
}

/** Today's reminders replace the earlier ones, so that a late order is in a list only once. */
async function clearOrderReminders({ db, lab, announce }: LabWriteContext): Promise<void> {
  const { labId, type } = memberNotifications;
  await db
    .delete(memberNotifications)
    .where(and(eq(labId, lab.id), inArray(type, ['overdue', 'due_soon'])));
  announce([roomOf.staff(lab.id)], 'records:changed', { paths: ['/notifications'] });
}

/** Stands for several notices. It leads to their list, not to the first one's order. */
function asOne(
  notices: WrittenNotice[],
): Pick<WrittenNotice, 'id' | 'type' | 'text' | 'orderId'> | undefined {
  const [first, second] = notices;
  return (
    first && {
      id: first.id,
      type: first.type,
      text: headlineOf(notices),
      orderId: second ? null : first.orderId,
    }
  );
}

/** A person gets one alert, one push and one mail, however many reminders they have. */
function digestFor(
  { announce }: LabWriteContext,
  memberId: string,
  everyNotice: WrittenNotice[],
): PlannedJob[] {
  const notices = everyNotice.filter((notice) => notice.memberId === memberId);
  const [alert, pushed] = [asOne(notices), asOne(notices.filter(({ channels }) => channels.push))];
  const ids = notices.filter(({ channels }) => channels.mail).map(({ id }) => id);
  if (alert) announce([roomOf.member(memberId)], 'notification:new', alert);
  return [
    ...(pushed ? [planJob(pushNotice, pushed)] : []),
    ...(ids.length > 0 ? [planJob(mailNotices, { memberId, ids })] : []),
  ];
}

async function remindLab(context: LabWriteContext): Promise<void> {
  if (!(await claimToday(context))) return;
  await clearOrderReminders(context);
  const notices = await writeNotices(context, [
    ...(await orderReminders(context)),
    ...(await paymentReminders(context)),
  ]);
  const memberIds = [...new Set(notices.map(({ memberId }) => memberId))];
  await queueJobs(
    context.db,
    memberIds.flatMap((memberId) => digestFor(context, memberId, notices)),
  );
}

/** A server that was down in the morning makes the round when it is back. */
async function labsAwaitingRound({ database, clock }: Runtime): Promise<{ id: string }[]> {
  const now = clock.now();
  const open = await database.db
    .select({ id: labs.id, timeZone: labs.timeZone, lastDay: morningRounds.day })
    .from(labs)
    .leftJoin(morningRounds, eq(morningRounds.labId, labs.id))
    .where(isNull(labs.closedAt));
  return open.filter(
    ({ timeZone, lastDay }) =>
      (lastDay ?? '') < dayAt(now, timeZone) && hourAt(now, timeZone) >= reminderHour,
  );
}

export const morningRound: Job = {
  name: 'morning_round',
  // Some time zones are a quarter of an hour off the others.
  cron: '*/15 * * * *',
  async run(runtime) {
    for (const { id } of await labsAwaitingRound(runtime)) {
      await writeForLab(runtime, id, remindLab).catch((error: unknown) =>
        runtime.log.error({ err: error, labId: id }, 'morning reminders failed'),
      );
    }
  },
};

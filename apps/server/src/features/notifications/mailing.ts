import { labs } from '@pontiva/database/schema/labs';
import { memberNotifications } from '@pontiva/database/schema/notifications';
import { orders } from '@pontiva/database/schema/orders';
import { accounts, members } from '@pontiva/database/schema/people';
import { screenOfNotice } from '@pontiva/domain/notice-links';
import { and, eq, getTableColumns, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import type { Job } from '../../jobs/job';
import { headlineOf } from './headline';

const stillTrue = or(
  ne(memberNotifications.type, 'ready'),
  inArray(orders.status, ['ready', 'delivered']),
);

/** One letter with whichever of the notices still stand, if the member may still be written to. */
export const mailNotices: Job<{ memberId: string; ids: string[] }> = {
  name: 'mail_notices',
  async run({ database: { db }, mailer, settings: { publicUrl } }, { memberId, ids }) {
    const [reader] = await db
      .select({ email: accounts.email, role: members.role, labName: labs.name })
      .from(members)
      .innerJoin(
        accounts,
        and(eq(accounts.id, members.userId), isNull(accounts.deletionRequestedAt)),
      )
      .innerJoin(labs, and(eq(labs.id, members.labId), isNull(labs.closedAt)))
      .where(and(eq(members.id, memberId), eq(members.active, true)));
    const notices = await db
      .select(getTableColumns(memberNotifications))
      .from(memberNotifications)
      .leftJoin(orders, eq(orders.id, memberNotifications.orderId))
      .where(and(sql`${memberNotifications.id} = any(${sql.param(ids)})`, stillTrue))
      .orderBy(memberNotifications.id);
    if (!reader || notices.length === 0) return;

    await mailer?.send({
      to: reader.email,
      subject: `${reader.labName}: ${headlineOf(notices).replace(/\.$/, '')}`,
      text: [
        ...notices.map(
          (notice) => `${notice.text}\n${publicUrl}${screenOfNotice(notice, reader.role)}`,
        ),
        `Choose what ${reader.labName} mails you:\n${publicUrl}/settings/notifications`,
      ].join('\n\n'),
    });
  },
};

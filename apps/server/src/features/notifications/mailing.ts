import { labs } from '@pontiva/database/schema/labs';
import { memberNotifications } from '@pontiva/database/schema/notifications';
import { accounts, members } from '@pontiva/database/schema/people';
import { screenOfNotice } from '@pontiva/domain/notice-links';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Job } from '../../jobs/job';
import { headlineOf } from './headline';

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
      .select()
      .from(memberNotifications)
      .where(sql`${memberNotifications.id} = any(${sql.param(ids)})`)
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

import { labs } from '@pontiva/database/schema/labs';
import { hearingChoices, memberNotifications } from '@pontiva/database/schema/notifications';
import { accounts, invites, logins, members } from '@pontiva/database/schema/people';
import { rememberedReplies } from '@pontiva/database/schema/plumbing';
import { formerMemberName, regretBeganAt } from '@pontiva/domain/accounts';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { Runtime } from '../../core/context';
import { dropLettersTo } from '../../jobs/mail';
import { wholeLab } from '../../realtime/rooms';
import { endLogins } from '../auth/logins';
import { seatsOf, seatsWhere, type AccountRecord, type Seat } from '../auth/seats';
import { inEveryLabOf, inTurnOf, type AccountWrite } from '../auth/turns';
import { revokeGrantsOf } from '../team/grants';
import { anonymiseLab } from './lab-erasure';
import { eraseTypedName } from './name-erasure';

/** The member's row stays, so everything that they did now reads "former member". */
async function vacate(write: AccountWrite, seat: Seat): Promise<void> {
  const [{ db, now, announce }, { member }] = [write, seat];
  await endLogins(write, eq(logins.memberId, member.id));
  await revokeGrantsOf(db, member.id, now);
  for (const table of [memberNotifications, hearingChoices, rememberedReplies])
    await db.delete(table).where(eq(table.memberId, member.id));
  await eraseTypedName(write, seat);
  await db
    .update(members)
    .set({ userId: null, displayName: formerMemberName, active: false })
    .where(eq(members.id, member.id));
  announce(wholeLab(member.labId), 'records:changed', {
    paths: ['/members', '/orders', '/clients', '/finance'],
  });
}

async function removeAccount({ db }: AccountWrite, { id, email }: AccountRecord): Promise<void> {
  await db.delete(invites).where(eq(invites.email, email));
  await db.delete(rememberedReplies).where(eq(rememberedReplies.memberId, id));
  await dropLettersTo(db, email);
  await db.delete(accounts).where(eq(accounts.id, id));
}

function eraseAccount(runtime: Runtime, id: string, askedBy: Date): Promise<void> {
  return inEveryLabOf(runtime, id, async (write) => {
    const [account] = await write.db
      .select()
      .from(accounts)
      .where(and(eq(accounts.id, id), lte(accounts.deletionRequestedAt, askedBy)))
      .for('update');
    if (!account) return;
    for (const seat of await seatsOf(write.db, id)) await vacate(write, seat);
    await removeAccount(write, account);
  });
}

/** An account goes with the lab only if it has no other. */
function eraseLab(runtime: Runtime, id: string, closedBy: Date): Promise<void> {
  return inTurnOf(runtime, [id], async (write) => {
    const seats = await seatsWhere(write.db, and(eq(labs.id, id), lte(labs.closedAt, closedBy)));
    for (const seat of seats) {
      await vacate(write, seat);
      if ((await seatsOf(write.db, seat.account.id)).length === 0)
        await removeAccount(write, seat.account);
    }
    if (seats.length > 0) await anonymiseLab(write.db, id);
  });
}

/** Each is looked at again in its own transaction, as it may have been kept or reopened just now. */
export async function eraseWhatIsDue(runtime: Runtime): Promise<void> {
  const [{ db }, due] = [runtime.database, regretBeganAt(runtime.clock.now())];
  const leavers = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(lte(accounts.deletionRequestedAt, due));
  for (const { id } of leavers) await eraseAccount(runtime, id, due);
  const closed = await db
    .selectDistinct({ id: labs.id })
    .from(labs)
    .innerJoin(members, and(eq(members.labId, labs.id), isNotNull(members.userId)))
    .where(lte(labs.closedAt, due));
  for (const { id } of closed) await eraseLab(runtime, id, due);
}

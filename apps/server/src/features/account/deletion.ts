import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/account';
import { accounts } from '@pontiva/database/schema/people';
import { regretDays, regretEndsAt } from '@pontiva/domain/accounts';
import { eq } from 'drizzle-orm';
import type { ReadContext, Runtime, WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { queueLetter } from '../../jobs/mail';
import { roomOf } from '../../realtime/rooms';
import { changeAndSignOut, confirmed, ownAccountIf } from '../auth/passwords';
import { enterable, ownAccountId, seatsOf, type AccountRecord, type Seat } from '../auth/seats';
import { holdAccount, inEveryLabOf, type AccountWrite } from '../auth/turns';
import { revokeGrantsOf } from '../team/grants';
import { isOnlyAdmin } from '../team/roles';
import { closeLabOf } from './closing';

async function giveNotice(
  { db, now, announce }: AccountWrite,
  { member, lab }: Seat,
): Promise<void> {
  if (await isOnlyAdmin(db, member))
    throw refuse.conflict(
      'last_admin',
      `You are the only admin of ${lab.name}. Hand it to another member, or close it, first.`,
    );
  await revokeGrantsOf(db, member.id, now);
  announce([roomOf.admins(lab.id)], 'records:changed', { paths: ['/members', '/invites'] });
}

/** Asking again keeps the first request's date. */
export function planErasure(
  runtime: Runtime,
  account: AccountRecord,
  labToClose?: string,
): Promise<{ erasesAt: Date }> {
  return inEveryLabOf(runtime, account.id, async (write) => {
    const { deletionRequestedAt: askedBefore } = await holdAccount(write.db, account);
    for (const seat of await seatsOf(write.db, account.id, enterable))
      await (seat.lab.id === labToClose ? closeLabOf(write, seat.member) : giveNotice(write, seat));
    const deletionRequestedAt = askedBefore ?? write.now;
    await changeAndSignOut(write, account, { deletionRequestedAt });
    if (!askedBefore)
      await queueLetter(write, {
        to: account.email,
        subject: 'Your Pontiva account will be deleted',
        text: `As you asked, your account will be erased in ${regretDays} days. To keep it, sign in before then:\n${runtime.settings.publicUrl}`,
      });
    return { erasesAt: regretEndsAt(deletionRequestedAt) };
  });
}

export async function planOwnErasure(
  context: ReadContext,
  { password, closeLab }: BodyOf<typeof api.requestDeletion>,
): Promise<{ erasesAt: Date }> {
  const account = confirmed(await ownAccountIf(context, password));
  return planErasure(context.runtime, account, closeLab ? context.lab.id : undefined);
}

export async function callErasureOff(context: WriteContext): Promise<void> {
  const { db, lab, announce } = context;
  await db
    .update(accounts)
    .set({ deletionRequestedAt: null })
    .where(eq(accounts.id, ownAccountId(context)));
  announce([roomOf.admins(lab.id)], 'records:changed', { paths: ['/members'] });
}

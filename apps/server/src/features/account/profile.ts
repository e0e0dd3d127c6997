import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/account';
import { members } from '@pontiva/database/schema/people';
import { eq } from 'drizzle-orm';
import type { MemberRecord, ReadContext, WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { queueLetter } from '../../jobs/mail';
import { roomOf } from '../../realtime/rooms';
import { argonHashOf } from '../auth/hashing';
import { changeAndSignOut, confirmed, ownAccountIf } from '../auth/passwords';

// A wrong password is refused in this step, so that a repeat of the change gets its first answer.
type Change = (context: WriteContext) => Promise<void>;

export async function renameSelf(
  { db, lab, member, announce }: WriteContext,
  displayName: string,
): Promise<MemberRecord> {
  await db.update(members).set({ displayName }).where(eq(members.id, member.id));
  announce([roomOf.staff(lab.id), roomOf.member(member.id)], 'records:changed', {
    paths: ['/me', '/members'],
  });
  return { ...member, displayName };
}

export async function prepareNewPassword(
  reader: ReadContext,
  { password, newPassword }: BodyOf<typeof api.editOwnPassword>,
): Promise<Change> {
  const account = await ownAccountIf(reader, password);
  const passwordHash = await argonHashOf(newPassword);
  return (context) =>
    changeAndSignOut(context, confirmed(account), { passwordHash }, context.loginId);
}

export async function prepareNewEmail(
  reader: ReadContext,
  { password, email }: BodyOf<typeof api.editOwnEmail>,
): Promise<Change> {
  const account = await ownAccountIf(reader, password);
  return async (context) => {
    const before = confirmed(account);
    if (email === before.email) throw refuse.field('email', 'This is already your address.');
    await changeAndSignOut(context, before, { email }, context.loginId);
    await queueLetter(context, {
      to: before.email,
      subject: 'Your Pontiva account has a new address',
      text: "Your account no longer uses this e-mail address. If you did not change it, tell your lab's admin at once.",
    });
  };
}

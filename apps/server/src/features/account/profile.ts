import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/account';
import { members } from '@pontiva/database/schema/people';
import { eq } from 'drizzle-orm';
import type { MemberRecord, ReadContext, WriteContext } from '../../core/context';
import { roomOf } from '../../realtime/rooms';
import { argonHashOf } from '../auth/hashing';
import { changeAndSignOut, confirmed, ownAccountIf } from '../auth/passwords';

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
): Promise<(context: WriteContext) => Promise<void>> {
  const account = await ownAccountIf(reader, password);
  const passwordHash = await argonHashOf(newPassword);
  // A wrong password is refused in this step, so that a repeat of the change gets its first answer.
  return (context) =>
    changeAndSignOut(context, confirmed(account), { passwordHash }, context.loginId);
}

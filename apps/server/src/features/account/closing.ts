import { labs } from '@pontiva/database/schema/labs';
import { accounts, logins, members } from '@pontiva/database/schema/people';
import { regretBeganAt, regretEndsAt } from '@pontiva/domain/accounts';
import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { MemberRecord, ReadContext, Runtime, WriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { wholeLab } from '../../realtime/rooms';
import { loginsOfMembers } from '../auth/logins';
import { confirmed, ownAccountIf } from '../auth/passwords';
import { seatsOf } from '../auth/seats';
import { inTurnOf, type AccountWrite } from '../auth/turns';
import { isOnlyAdmin } from '../team/roles';

const activeAdmin = and(eq(members.role, 'admin'), eq(members.active, true));

export const reopenable = (now: Date): SQL | undefined =>
  and(activeAdmin, gt(labs.closedAt, regretBeganAt(now)));

export async function closeLabOf(
  { runtime, db, now, afterCommit }: AccountWrite,
  member: MemberRecord,
): Promise<void> {
  if (member.role !== 'admin') throw refuse.notAllowed();
  if (!(await isOnlyAdmin(db, member)))
    throw refuse.conflict('other_admins', 'A lab can be closed only by its last admin.');
  await db.update(labs).set({ closedAt: now }).where(eq(labs.id, member.labId));
  afterCommit(() => runtime.live.disconnect(wholeLab(member.labId)));
}

export async function prepareClosing(
  reader: ReadContext,
  password: string,
): Promise<(context: WriteContext) => Promise<{ erasesAt: Date }>> {
  confirmed(await ownAccountIf(reader, password));
  return async (context) => {
    await closeLabOf(context, context.member);
    return { erasesAt: regretEndsAt(context.now) };
  };
}

/** An open lab needs an admin who is staying, so this withdraws their deletion request too. */
export function reopen(runtime: Runtime, accountId: string, labId: string): Promise<void> {
  return inTurnOf(runtime, [labId], async ({ db, now }) => {
    const theirs = or(reopenable(now), and(activeAdmin, isNull(labs.closedAt)));
    const { lab } = found(await seatsOf(db, accountId, and(eq(labs.id, labId), theirs)), 'lab');
    if (!lab.closedAt) return;
    await db.update(accounts).set({ deletionRequestedAt: null }).where(eq(accounts.id, accountId));
    await db.delete(logins).where(loginsOfMembers(eq(members.labId, labId)));
    await db.update(labs).set({ closedAt: null }).where(eq(labs.id, labId));
  });
}

import type { Db } from '@pontiva/database/connection';
import { labs } from '@pontiva/database/schema/labs';
import { accounts, members } from '@pontiva/database/schema/people';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { LabRecord, MemberRecord, ReadContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';

export type AccountRecord = typeof accounts.$inferSelect;

/** A person in one of their labs. */
export interface Seat {
  account: AccountRecord;
  member: MemberRecord;
  lab: LabRecord;
}

export const enterable = and(eq(members.active, true), isNull(labs.closedAt));

export function seatsWhere(
  db: Db,
  condition: SQL | undefined,
  page?: { orderBy: SQL[]; rowsToFetch: number },
): Promise<Seat[]> {
  const seats = db
    .select({ account: accounts, member: members, lab: labs })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .innerJoin(labs, eq(labs.id, members.labId))
    .where(condition);
  return page ? seats.orderBy(...page.orderBy).limit(page.rowsToFetch) : seats.orderBy(members.id);
}

export const seatsOf = (db: Db, accountId: string, condition?: SQL): Promise<Seat[]> =>
  seatsWhere(db, and(eq(accounts.id, accountId), condition));

export function ownAccountId({ member }: ReadContext): string {
  if (!member.userId) throw refuse.signedOut();
  return member.userId;
}

export async function ownSeat(context: ReadContext): Promise<Seat> {
  const { db, member, lab } = context;
  const own = await db
    .select()
    .from(accounts)
    .where(eq(accounts.id, ownAccountId(context)));
  return { account: found(own, 'account'), member, lab };
}

import type { Db } from '@pontiva/database/connection';
import { accounts, logins, members } from '@pontiva/database/schema/people';
import { dayMs, minuteMs } from '@pontiva/domain/calendar';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { ReadContext, Runtime } from '../../core/context';
import { found, Refusal, refuse } from '../../core/refusal';
import { digestOf, unguessableToken } from '../../core/secrets';
import type { Visitor } from '../../middlewares/visitor';
import { roomOf } from '../../realtime/rooms';
import { enterable, ownAccountId, seatsOf, seatsWhere, type Seat } from './seats';
import { inTurnOf, type AccountWrite } from './turns';

const idleLifeMs = 60 * dayMs;
/** A second tab, or a retry after a lost reply, may bring the token that was just traded in. */
const rotationGraceMs = 5 * minuteMs;

type Access = Seat & { accessToken: string };
export type GrantedLogin = Access & { refreshToken: string };

export const loginsOfMembers = (which: SQL): SQL =>
  sql`${logins.memberId} in (select ${members.id} from ${members} where ${which})`;
export const loginsOfAccount = (accountId: string): SQL =>
  loginsOfMembers(eq(members.userId, accountId));
export const loginsBesides = (accountId: string, keptId: string | null): SQL =>
  sql`${loginsOfAccount(accountId)} and ${logins.id} is distinct from ${keptId}`;

const holding = (refreshToken: string): SQL =>
  sql`${digestOf(refreshToken)} in (${logins.refreshHash}, ${logins.previousRefreshHash})`;

const renewedAt = (now: Date): { refreshedAt: Date; expiresAt: Date } => ({
  refreshedAt: now,
  expiresAt: new Date(now.getTime() + idleLifeMs),
});

const accessTo = ({ secrets }: Runtime, seat: Seat, loginId: string): Access => ({
  ...seat,
  accessToken: secrets.accessTokenFor({ loginId, labId: seat.lab.id }),
});

async function rememberLab(db: Db, { account, lab }: Seat): Promise<void> {
  await db.update(accounts).set({ lastLabId: lab.id }).where(eq(accounts.id, account.id));
}

export async function grantLogin(
  { runtime, db, now }: AccountWrite,
  seat: Seat,
  { userAgent }: Visitor,
): Promise<GrantedLogin> {
  const refreshToken = unguessableToken();
  const stored = await db
    .insert(logins)
    .values({
      memberId: seat.member.id,
      refreshHash: digestOf(refreshToken),
      userAgent,
      createdAt: now,
      ...renewedAt(now),
    })
    .returning();
  await rememberLab(db, seat);
  return { ...accessTo(runtime, seat, found(stored, 'login').id), refreshToken };
}

/** Signs devices out, and closes their sockets. */
export async function endLogins(
  { runtime, db, afterCommit }: AccountWrite,
  which: SQL,
): Promise<{ id: string }[]> {
  const ended = await db.delete(logins).where(which).returning({ id: logins.id });
  afterCommit(() => runtime.live.disconnect(ended.map(({ id }) => roomOf.login(id))));
  return ended;
}

export async function endHeldLogin(
  runtime: Runtime,
  { loginId, refreshToken }: { loginId?: string; refreshToken?: string },
): Promise<void> {
  const which = or(
    loginId ? eq(logins.id, loginId) : undefined,
    refreshToken ? holding(refreshToken) : undefined,
  );
  if (!which) throw refuse.signedOut();
  await inTurnOf(runtime, [], (write) => endLogins(write, which));
}

export async function renewLogin(runtime: Runtime, presented: string): Promise<GrantedLogin> {
  const [{ db }, now] = [runtime.database, runtime.clock.now()];
  const [login] = await db
    .select()
    .from(logins)
    .where(and(holding(presented), gt(logins.expiresAt, now)));
  if (!login) throw refuse.signedOut();
  const [seat] = await seatsWhere(db, and(eq(members.id, login.memberId), enterable));
  if (!seat) throw new Refusal(401, 'access_ended', 'Your access to this lab has ended.');

  const refreshToken = runtime.secrets.successorOf(presented);
  if (login.refreshHash === digestOf(presented)) {
    await db
      .update(logins)
      .set({
        refreshHash: digestOf(refreshToken),
        previousRefreshHash: login.refreshHash,
        ...renewedAt(now),
      })
      .where(eq(logins.refreshHash, login.refreshHash));
  } else if (now.getTime() - login.refreshedAt.getTime() > rotationGraceMs) {
    // A token that was traded in long ago has been copied, so nobody keeps this login.
    await endHeldLogin(runtime, { loginId: login.id });
    throw refuse.signedOut();
  }
  return { ...accessTo(runtime, seat, login.id), refreshToken };
}

/** The access tokens and sockets of the lab that is left stop working. */
export function moveLogin(context: ReadContext, labId: string): Promise<Access> {
  const { runtime, loginId } = context;
  if (!loginId) throw refuse.signedOut();
  return inTurnOf(runtime, [], async ({ db, afterCommit }) => {
    const inLab = and(eq(members.labId, labId), enterable);
    const seat = found(await seatsOf(db, ownAccountId(context), inLab), 'lab');
    await rememberLab(db, seat);
    await db.update(logins).set({ memberId: seat.member.id }).where(eq(logins.id, loginId));
    afterCommit(() => runtime.live.disconnect([roomOf.login(loginId)]));
    return accessTo(runtime, seat, loginId);
  });
}

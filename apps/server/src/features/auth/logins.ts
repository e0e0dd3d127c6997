import { newRecordId } from '@pontiva/database/columns';
import type { Db } from '@pontiva/database/connection';
import { accounts, logins, members } from '@pontiva/database/schema/people';
import { dayMs, minuteMs } from '@pontiva/domain/calendar';
import { and, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { ReadContext, Runtime } from '../../core/context';
import { found, Refusal, refuse } from '../../core/refusal';
import { digestOf, unguessableToken } from '../../core/secrets';
import type { Visitor } from '../../middlewares/visitor';
import { roomOf } from '../../realtime/rooms';
import { enterable, ownAccountId, seatsOf, seatsWhere, type Seat } from './seats';
import { inTurnOf, type AccountWrite } from './turns';

const idleLifeMs = 60 * dayMs;
/** A second tab may bring the token that the first has just traded in. */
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

/** Every refresh token of a login starts with this, so that one of any age still names it. */
const lineageOf = ({ secrets }: Runtime, loginId: string): string =>
  `${loginId}.${secrets.fingerprintOf(`login ${loginId}`)}.`;

function everHolding(runtime: Runtime, refreshToken: string): SQL {
  const [loginId = ''] = refreshToken.split('.');
  return refreshToken.startsWith(lineageOf(runtime, loginId))
    ? eq(logins.id, loginId)
    : holding(refreshToken);
}

const renewedAt = (now: Date): { refreshedAt: Date; expiresAt: Date } => ({
  refreshedAt: now,
  expiresAt: new Date(now.getTime() + idleLifeMs),
});

const accessTo = (
  { secrets }: Runtime,
  seat: Seat,
  loginId: string,
  cameWith?: string,
): Access => ({
  ...seat,
  accessToken: secrets.accessTokenFor({ loginId, labId: seat.lab.id, cameWith }),
});

async function rememberLab(db: Db, { account, lab }: Seat): Promise<void> {
  await db.update(accounts).set({ lastLabId: lab.id }).where(eq(accounts.id, account.id));
}

export async function grantLogin(
  { runtime, db, now }: AccountWrite,
  seat: Seat,
  { userAgent }: Visitor,
): Promise<GrantedLogin> {
  const id = newRecordId();
  const refreshToken = lineageOf(runtime, id) + unguessableToken();
  await db.insert(logins).values({
    id,
    memberId: seat.member.id,
    refreshHash: digestOf(refreshToken),
    userAgent,
    createdAt: now,
    ...renewedAt(now),
  });
  await rememberLab(db, seat);
  return { ...accessTo(runtime, seat, id), refreshToken };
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
    refreshToken ? everHolding(runtime, refreshToken) : undefined,
  );
  if (!which) throw refuse.signedOut();
  await inTurnOf(runtime, [], (write) => endLogins(write, which));
}

/** A token that was traded in works until its successor has arrived, since a reply can be lost. */
function stillAccepting(refreshToken: string, now: Date): SQL | undefined {
  const graceBegan = new Date(now.getTime() - rotationGraceMs);
  return and(
    holding(refreshToken),
    or(
      eq(logins.refreshHash, digestOf(refreshToken)),
      isNull(logins.refreshArrivedAt),
      gt(logins.refreshArrivedAt, graceBegan),
    ),
    gt(logins.expiresAt, now),
  );
}

export async function renewLogin(runtime: Runtime, presented: string): Promise<GrantedLogin> {
  const [{ db }, now] = [runtime.database, runtime.clock.now()];
  const [login] = await db.select().from(logins).where(stillAccepting(presented, now));
  if (!login) {
    // A token that is used after its time has been copied, so nobody keeps its login.
    await endHeldLogin(runtime, { refreshToken: presented });
    throw refuse.signedOut();
  }
  const [seat] = await seatsWhere(db, and(eq(members.id, login.memberId), enterable));
  if (!seat) throw new Refusal(401, 'access_ended', 'Your access to this lab has ended.');

  const refreshToken = lineageOf(runtime, login.id) + runtime.secrets.successorOf(presented);
  const [previousRefreshHash, refreshHash] = [digestOf(presented), digestOf(refreshToken)];
  await db
    .update(logins)
    .set({
      refreshHash,
      previousRefreshHash,
      // A repeat must not prolong the old token's grace.
      refreshArrivedAt: sql`case when ${logins.refreshHash} = ${refreshHash} then ${logins.refreshArrivedAt} end`,
      ...renewedAt(now),
    })
    .where(holding(presented));
  return { ...accessTo(runtime, seat, login.id, refreshHash), refreshToken };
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

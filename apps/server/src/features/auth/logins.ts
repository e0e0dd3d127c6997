import type { Db } from '@pontiva/database/connection';
import { labs } from '@pontiva/database/schema/labs';
import { logins, members } from '@pontiva/database/schema/people';
import { dayMs, minuteMs } from '@pontiva/domain/calendar';
import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { LabRecord, MemberRecord, Runtime } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { digestOf, unguessableToken } from '../../core/secrets';
import { roomOf } from '../../realtime/rooms';

const idleLifeMs = 60 * dayMs;
/** A second tab, or a retry after a lost reply, may bring the token that was just traded in. */
const rotationGraceMs = 5 * minuteMs;

export interface Membership {
  member: MemberRecord;
  lab: LabRecord;
}

export interface GrantedLogin extends Membership {
  accessToken: string;
  refreshToken: string;
}

const renewedAt = (now: Date): { refreshedAt: Date; expiresAt: Date } => ({
  refreshedAt: now,
  expiresAt: new Date(now.getTime() + idleLifeMs),
});

function holding(refreshToken: string): SQL | undefined {
  const digest = digestOf(refreshToken);
  return or(eq(logins.refreshHash, digest), eq(logins.previousRefreshHash, digest));
}

export async function grantLogin(
  { clock, secrets }: Runtime,
  db: Db,
  { member, lab }: Membership,
  userAgent: string,
): Promise<GrantedLogin> {
  const [now, refreshToken] = [clock.now(), unguessableToken()];
  const login = found(
    await db
      .insert(logins)
      .values({
        memberId: member.id,
        refreshHash: digestOf(refreshToken),
        userAgent,
        createdAt: now,
        ...renewedAt(now),
      })
      .returning(),
    'login',
  );
  return {
    member,
    lab,
    refreshToken,
    accessToken: secrets.accessTokenFor({ loginId: login.id, labId: lab.id }),
  };
}

export async function renewLogin(runtime: Runtime, presented: string): Promise<GrantedLogin> {
  const {
    database: { db },
    secrets,
  } = runtime;
  const now = runtime.clock.now();
  const [held] = await db
    .select({ login: logins, member: members, lab: labs })
    .from(logins)
    .innerJoin(members, and(eq(members.id, logins.memberId), eq(members.active, true)))
    .innerJoin(labs, and(eq(labs.id, members.labId), isNull(labs.closedAt)))
    .where(and(holding(presented), gt(logins.expiresAt, now)));
  if (!held) throw refuse.signedOut();

  const { login, member, lab } = held;
  const refreshToken = secrets.successorOf(presented);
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
    await endLogin(runtime, { loginId: login.id });
    throw refuse.signedOut();
  }
  return {
    member,
    lab,
    refreshToken,
    accessToken: secrets.accessTokenFor({ loginId: login.id, labId: lab.id }),
  };
}

export async function endLogin(
  { database, live }: Runtime,
  { loginId, refreshToken }: { loginId?: string; refreshToken?: string },
): Promise<void> {
  const which = or(
    loginId ? eq(logins.id, loginId) : undefined,
    refreshToken ? holding(refreshToken) : undefined,
  );
  if (!which) throw refuse.signedOut();
  const ended = await database.db.delete(logins).where(which).returning({ id: logins.id });
  live.disconnect(ended.map(({ id }) => roomOf.login(id)));
}

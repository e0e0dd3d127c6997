import type { Operation } from '@pontiva/contract/operation';
import { statement, type Db } from '@pontiva/database/connection';
import { intakeKeys } from '@pontiva/database/schema/intake-keys';
import { labs } from '@pontiva/database/schema/labs';
import { logins, members } from '@pontiva/database/schema/people';
import type { Role } from '@pontiva/domain/vocabulary';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { ReadContext, Runtime } from '../core/context';
import { contextOf } from '../core/lab-write';
import { refuse } from '../core/refusal';
import { digestOf, type AccessClaims } from '../core/secrets';
import { tokenInPass } from './download-pass';

export type Credential = AccessClaims | { labId: string; intakeKeyId: string };

const inOpenLab = and(
  eq(labs.id, members.labId),
  eq(labs.id, sql.placeholder('labId')),
  isNull(labs.closedAt),
  eq(members.active, true),
);

const holderOfLogin = statement('holder_of_login', (db) =>
  db
    .select({
      member: members,
      lab: labs,
      awaited: sql<
        string | null
      >`case when ${logins.refreshArrivedAt} is null then ${logins.refreshHash} end`,
    })
    .from(logins)
    .innerJoin(members, eq(members.id, logins.memberId))
    .innerJoin(labs, inOpenLab)
    .where(eq(logins.id, sql.placeholder('loginId'))),
);

const makerOfIntakeKey = statement('maker_of_intake_key', (db) =>
  db
    .select({ member: members, lab: labs })
    .from(intakeKeys)
    .innerJoin(members, eq(members.id, intakeKeys.createdBy))
    .innerJoin(labs, inOpenLab)
    .where(and(eq(intakeKeys.id, sql.placeholder('intakeKeyId')), isNull(intakeKeys.revokedAt))),
);

export function bearerOf(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
}

export async function credentialOf(
  { secrets, database }: Runtime,
  request: Request,
  stated: Operation,
): Promise<Credential> {
  const bearer = bearerOf(request) || (stated.acceptsPass ? tokenInPass(request) : '');
  const claims = secrets.claimsOf(bearer);
  if (claims) return claims;
  const [key] = stated.acceptsIntakeKey
    ? await database.db
        .select({ labId: intakeKeys.labId, intakeKeyId: intakeKeys.id })
        .from(intakeKeys)
        .where(eq(intakeKeys.keyHash, digestOf(bearer)))
    : [];
  if (!key) throw refuse.signedOut();
  return key;
}

/** Using an access token shows that the reply which held it arrived. */
async function callerWith(
  { clock }: Runtime,
  db: Db,
  claims: AccessClaims,
): Promise<Pick<ReadContext, 'member' | 'lab'>[]> {
  const holders = await holderOfLogin(db).execute(claims);
  if (claims.cameWith && claims.cameWith === holders[0]?.awaited)
    await db
      .update(logins)
      .set({ refreshArrivedAt: clock.now() })
      .where(eq(logins.refreshHash, claims.cameWith));
  return holders;
}

/** Looks the caller up on every request, so that a sign-out or a new role takes effect at once. */
export async function admit(
  runtime: Runtime,
  db: Db,
  credential: Credential,
  roles: readonly Role[],
): Promise<ReadContext> {
  const loginId = 'loginId' in credential ? credential.loginId : null;
  const [caller] = await ('loginId' in credential
    ? callerWith(runtime, db, credential)
    : makerOfIntakeKey(db).execute(credential));
  if (!caller) throw refuse.signedOut();
  if (!roles.includes(caller.member.role)) throw refuse.notAllowed();
  return { ...contextOf(runtime, db, caller.lab, caller.member), loginId };
}

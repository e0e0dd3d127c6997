import { hash, verify } from '@node-rs/argon2';
import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/auth';
import { newRecordId } from '@pontiva/database/columns';
import type { Db } from '@pontiva/database/connection';
import { labs } from '@pontiva/database/schema/labs';
import { accounts, invites, members } from '@pontiva/database/schema/people';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { countAttempt, type AttemptLimit } from '../../core/attempts';
import type { Runtime } from '../../core/context';
import { takeTurn } from '../../core/lab-write';
import { found, Refusal, refuse } from '../../core/refusal';
import { whenBreaking } from '../../core/sql-parts';
import { grantLogin, type GrantedLogin } from './logins';

export interface Visitor {
  address: string;
  userAgent: string;
}

const failedGuesses: AttemptLimit = {
  name: 'guess',
  attempts: 10,
  seconds: 60,
  message: 'That was 10 failed tries in a minute. Wait a minute and try again.',
};
const signUps: AttemptLimit = {
  name: 'sign-up',
  attempts: 60,
  seconds: 3600,
  message: 'At most 60 people can sign up from one address in an hour. Try again later.',
};

const addressTaken = (): Refusal =>
  refuse.conflict(
    'email_in_use',
    'This address already has an account. Enter its password to add this lab to it.',
    'password',
  );

async function usableInvite(db: Db, code: string, now: Date): Promise<typeof invites.$inferSelect> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.code, code),
        isNull(invites.usedBy),
        isNull(invites.revokedAt),
        gt(invites.expiresAt, now),
      ),
    );
  if (!invite)
    throw refuse.field(
      'inviteCode',
      'That invite code is wrong, used or expired. Ask the lab for a new one.',
    );
  return invite;
}

export async function enrol(
  runtime: Runtime,
  body: BodyOf<typeof api.signUp>,
  visitor: Visitor,
): Promise<GrantedLogin> {
  const { email, password, displayName, inviteCode } = body;
  const [pooled, now] = [runtime.database.db, runtime.clock.now()];
  const forgive = await countAttempt(runtime, failedGuesses, `${email} ${visitor.address}`);
  const labId = inviteCode ? (await usableInvite(pooled, inviteCode, now)).labId : newRecordId();
  const [known] = await pooled.select().from(accounts).where(eq(accounts.email, email));
  if (known && !(await verify(known.passwordHash, password))) throw addressTaken();
  await forgive();
  await countAttempt(runtime, signUps, visitor.address);
  const passwordHash = known?.passwordHash ?? (await hash(password));

  return takeTurn(runtime, labId, async (db) => {
    const invite = inviteCode ? await usableInvite(db, inviteCode, now) : undefined;
    if (body.lab) await db.insert(labs).values({ ...body.lab, id: labId, createdAt: now });
    const lab = found(await db.select().from(labs).where(eq(labs.id, labId)), 'lab');
    const account =
      known ??
      found(
        await db
          .insert(accounts)
          .values({ email, passwordHash, createdAt: now })
          .returning()
          .catch(whenBreaking('accounts_email', addressTaken)),
        'account',
      );
    const member = found(
      await db
        .insert(members)
        .values({
          labId,
          userId: account.id,
          displayName,
          role: invite?.role ?? 'admin',
          clientId: invite?.clientId,
        })
        .returning()
        .catch(
          whenBreaking('members_once_per_lab', () =>
            refuse.conflict(
              'already_member',
              'You are already a member of this lab. Sign in.',
              'email',
            ),
          ),
        ),
      'member',
    );
    if (invite)
      await db.update(invites).set({ usedBy: member.id }).where(eq(invites.id, invite.id));
    return grantLogin(runtime, db, { member, lab }, visitor.userAgent);
  });
}

export async function enterWithPassword(
  runtime: Runtime,
  { email, password }: BodyOf<typeof api.signIn>,
  visitor: Visitor,
): Promise<GrantedLogin> {
  const { db } = runtime.database;
  const forgive = await countAttempt(runtime, failedGuesses, `${email} ${visitor.address}`);
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  // An unknown address costs a hash too, so that timing doesn't tell who has an account.
  const matches = account
    ? await verify(account.passwordHash, password)
    : await hash(password).then(() => false);
  if (!account || !matches)
    throw new Refusal(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
  await forgive();
  const [membership] = await db
    .select({ member: members, lab: labs })
    .from(members)
    .innerJoin(labs, and(eq(labs.id, members.labId), isNull(labs.closedAt)))
    .where(and(eq(members.userId, account.id), eq(members.active, true)));
  if (!membership) throw refuse.notAllowed("Your access has been turned off. Ask the lab's admin.");
  return grantLogin(runtime, db, membership, visitor.userAgent);
}

import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/auth';
import { newRecordId } from '@pontiva/database/columns';
import { labs } from '@pontiva/database/schema/labs';
import { accounts, members } from '@pontiva/database/schema/people';
import { and, eq } from 'drizzle-orm';
import { countAttempt } from '../../core/attempts';
import { found, refuse, type Refusal } from '../../core/refusal';
import type { Visitor } from '../../middlewares/visitor';
import { argonHashOf } from './hashing';
import { offerBehind, takeUpOffer } from './joining';
import { signUps } from './limits';
import { grantLogin, type GrantedLogin } from './logins';
import { accountAt, ifOpenedBy, trySigningIn, type TypedCredentials } from './passwords';
import { enterable, seatsWhere, type AccountRecord } from './seats';
import { inTurnOf, type AccountWrite } from './turns';

type SignUpBody = BodyOf<typeof api.signUp>;

/** How a person gets into a lab. `admit` returns their new member's id. */
interface WayIn {
  labId: string;
  admit: (write: AccountWrite, account: AccountRecord) => Promise<string>;
}

const addressTaken = (): Refusal =>
  refuse.conflict(
    'email_in_use',
    'This address already has an account. Enter its password to add this lab to it.',
    'password',
  );

function byFounding(
  { runtime }: Visitor,
  lab: NonNullable<SignUpBody['lab']>,
  displayName: string,
): WayIn {
  if (runtime.settings.closedToNewLabs)
    throw refuse.notAllowed('This server takes no new labs. Ask your lab for an invite.');
  const [labId, id] = [newRecordId(), newRecordId()];
  return {
    labId,
    admit: async ({ db, now }, account) => {
      if (account.deletionRequestedAt)
        throw refuse.conflict(
          'awaiting_deletion',
          'This account is about to be deleted. Sign in and keep it, or use another address.',
          'email',
        );
      await db.insert(labs).values({ ...lab, id: labId, createdAt: now });
      await db
        .insert(members)
        .values({ id, labId, userId: account.id, displayName, role: 'admin' });
      return id;
    },
  };
}

async function byInvite(
  visitor: Visitor,
  { inviteCode = '', email, displayName }: SignUpBody,
): Promise<WayIn> {
  const offer = await offerBehind(visitor, inviteCode, email);
  return {
    labId: offer.labId,
    admit: (write, account) => takeUpOffer(write, offer, { userId: account.id, displayName }),
  };
}

/** A new hash for a new address, and for a known one its own hash, if the password fits it. */
async function hashFor(visitor: Visitor, { email, password }: TypedCredentials): Promise<string> {
  const known = await accountAt(visitor.runtime.database.db, email);
  if (!known) return argonHashOf(password);
  if (!(await trySigningIn(visitor, email, () => ifOpenedBy(password, known))))
    throw addressTaken();
  return known.passwordHash;
}

async function makeOrHoldAccount(
  { db, now }: AccountWrite,
  { email, password }: TypedCredentials,
  passwordHash: string,
): Promise<AccountRecord> {
  await db.insert(accounts).values({ email, passwordHash, createdAt: now }).onConflictDoNothing();
  const held = await db.select().from(accounts).where(eq(accounts.email, email)).for('update');
  const account = found(held, 'account');
  // The hashes differ when a simultaneous sign-up made the account first.
  if (account.passwordHash === passwordHash || (await ifOpenedBy(password, account)))
    return account;
  throw addressTaken();
}

export async function enrol(visitor: Visitor, body: SignUpBody): Promise<GrantedLogin> {
  const way = body.lab
    ? byFounding(visitor, body.lab, body.displayName)
    : await byInvite(visitor, body);
  const passwordHash = await hashFor(visitor, body);
  await countAttempt(visitor.runtime, signUps, visitor.address);

  return inTurnOf(visitor.runtime, [way.labId], async (write) => {
    const account = await makeOrHoldAccount(write, body, passwordHash);
    const memberId = await visitor.once(write.db, account.id, body, () =>
      way.admit(write, account),
    );
    const seats = await seatsWhere(write.db, and(eq(members.id, memberId), enterable));
    return grantLogin(write, found(seats, 'lab'), visitor);
  });
}

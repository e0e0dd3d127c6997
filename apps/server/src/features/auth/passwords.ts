import type { Db } from '@pontiva/database/connection';
import { accounts, signInCodes } from '@pontiva/database/schema/people';
import { eq } from 'drizzle-orm';
import { limitGuesses } from '../../core/attempts';
import type { ReadContext } from '../../core/context';
import { Refusal, refuse } from '../../core/refusal';
import { whenBreaking } from '../../core/sql-parts';
import type { Visitor } from '../../middlewares/visitor';
import { argonHashOf, fitsHash } from './hashing';
import { failedSignIns } from './limits';
import { endLogins, loginsBesides } from './logins';
import { ownSeat, type AccountRecord } from './seats';
import { holdAccount, type AccountWrite } from './turns';

export interface TypedCredentials {
  email: string;
  password: string;
}

export async function accountAt(db: Db, email: string): Promise<AccountRecord | undefined> {
  return (await db.select().from(accounts).where(eq(accounts.email, email)))[0];
}

/** One try at proving who holds `email`, within the limit on failed sign-ins. */
export function trySigningIn(
  { runtime, address }: Visitor,
  email: string,
  prove: () => Promise<AccountRecord | undefined>,
): Promise<AccountRecord | undefined> {
  return limitGuesses(runtime, failedSignIns, `${email} ${address}`, prove);
}

export async function ifOpenedBy(
  password: string,
  account: AccountRecord | undefined,
): Promise<AccountRecord | undefined> {
  if (account) return (await fitsHash(account.passwordHash, password)) ? account : undefined;
  // An unknown address costs a hash too, so that timing doesn't tell who has an account.
  await argonHashOf(password);
  return undefined;
}

export async function provenAccount(
  visitor: Visitor,
  { email, password }: TypedCredentials,
): Promise<AccountRecord> {
  const account = await trySigningIn(visitor, email, async () =>
    ifOpenedBy(password, await accountAt(visitor.runtime.database.db, email)),
  );
  if (!account)
    throw new Refusal(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
  return account;
}

/** The caller's account if `password` is theirs. */
export async function ownAccountIf(
  context: ReadContext,
  password: string,
): Promise<AccountRecord | undefined> {
  const { account } = await ownSeat(context);
  return limitGuesses(context.runtime, failedSignIns, account.id, () =>
    ifOpenedBy(password, account),
  );
}

export function confirmed(account: AccountRecord | undefined): AccountRecord {
  if (!account) throw refuse.field('password', 'That is not your password.');
  return account;
}

export const addressOfAnother = (): Refusal =>
  refuse.conflict('email_in_use', 'Another account has this address.', 'email');

/** Changes the account, and ends its unused code and every login but `keptLoginId`. */
export async function changeAndSignOut(
  write: AccountWrite,
  account: AccountRecord,
  changes: Partial<AccountRecord>,
  keptLoginId: string | null = null,
): Promise<void> {
  const { db } = write;
  const { id } = await holdAccount(db, account);
  await db
    .update(accounts)
    .set(changes)
    .where(eq(accounts.id, id))
    .catch(whenBreaking('accounts_email', addressOfAnother));
  await db.delete(signInCodes).where(eq(signInCodes.accountId, id));
  await endLogins(write, loginsBesides(id, keptLoginId));
}

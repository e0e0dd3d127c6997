import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/auth';
import { accounts, signInCodes } from '@pontiva/database/schema/people';
import { signInCodeMinutes } from '@pontiva/domain/accounts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { countAttempt } from '../../core/attempts';
import type { Runtime } from '../../core/context';
import { refuse } from '../../core/refusal';
import { queueJob, type Job } from '../../jobs/job';
import { mailNotSetUp, queueLetter } from '../../jobs/mail';
import type { Visitor } from '../../middlewares/visitor';
import { issueSignInCode } from './code-issuing';
import { argonHashOf } from './hashing';
import { mailedCodes } from './limits';
import type { GrantedLogin } from './logins';
import { accountAt, changeAndSignOut, trySigningIn } from './passwords';
import type { AccountRecord } from './seats';
import { enterAs } from './sign-in';
import { inTurnOf } from './turns';

/** The address is looked up here, so that the request takes as long with an account as without. */
export const mailSignInCode: Job<{ sealedAddress: string }> = {
  name: 'mail_sign_in_code',
  run: (runtime, { sealedAddress }) =>
    inTurnOf(runtime, [], async (write) => {
      const to = runtime.secrets.unseal(Buffer.from(sealedAddress, 'base64'));
      const code = await issueSignInCode(write.db, runtime.secrets, to, write.now);
      if (code)
        await queueLetter(write, {
          to,
          subject: 'Your Pontiva sign-in code',
          text: `Your sign-in code is ${code}. It works once, for ${signInCodeMinutes} minutes.\n\nIf you did not ask for it, you can ignore this message.`,
        });
    }),
};

export async function queueSignInCode(runtime: Runtime, email: string): Promise<void> {
  if (!runtime.mailer) throw mailNotSetUp();
  await countAttempt(runtime, mailedCodes, email);
  const sealedAddress = runtime.secrets.seal(email).toString('base64');
  await queueJob(runtime.database.db, mailSignInCode, { sealedAddress });
}

/** A wrong code costs one try and the right one all of them, in one statement. */
async function spendCode(
  { database: { db }, secrets, clock }: Runtime,
  email: string,
  code: string,
): Promise<AccountRecord | undefined> {
  const { accountId, codeHash, triesLeft, expiresAt } = signInCodes;
  const typedHash = secrets.fingerprintOf(code);
  const [tried] = await db
    .update(signInCodes)
    .set({ triesLeft: sql`case when ${codeHash} = ${typedHash} then 0 else ${triesLeft} - 1 end` })
    .from(accounts)
    .where(
      and(
        eq(accounts.id, accountId),
        eq(accounts.email, email),
        gt(triesLeft, 0),
        gt(expiresAt, clock.now()),
      ),
    )
    .returning({ codeHash });
  return tried?.codeHash === typedHash ? accountAt(db, email) : undefined;
}

export async function enterWithCode(
  visitor: Visitor,
  { email, code, newPassword }: BodyOf<typeof api.signInWithCode>,
): Promise<GrantedLogin> {
  const { runtime } = visitor;
  const account = await trySigningIn(visitor, email, () => spendCode(runtime, email, code));
  if (!account) throw refuse.field('code', 'That code is wrong, used or expired.');
  if (!newPassword) return enterAs(visitor, account);
  const passwordHash = await argonHashOf(newPassword);
  // Committed by itself: someone with no lab to enter needs it to reopen theirs, or to be erased.
  await inTurnOf(runtime, [], (write) => changeAndSignOut(write, account, { passwordHash }));
  return enterAs(visitor, { ...account, passwordHash });
}

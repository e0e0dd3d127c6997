import type { Db } from '@pontiva/database/connection';
import { accounts, signInCodes } from '@pontiva/database/schema/people';
import { signInCodeMinutes } from '@pontiva/domain/accounts';
import { minuteMs } from '@pontiva/domain/calendar';
import { eq } from 'drizzle-orm';
import { typeableCode, type Secrets } from '../../core/secrets';

const triesPerCode = 5;

/** A new sign-in code for the account at `email`, in place of any earlier one. Null if there is no account. */
export async function issueSignInCode(
  db: Db,
  secrets: Secrets,
  email: string,
  now: Date,
): Promise<string | null> {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email)).for('update');
  if (!account) return null;
  const code = typeableCode();
  const fresh = {
    codeHash: secrets.fingerprintOf(code),
    triesLeft: triesPerCode,
    expiresAt: new Date(now.getTime() + signInCodeMinutes * minuteMs),
  };
  await db
    .insert(signInCodes)
    .values({ ...fresh, accountId: account.id })
    .onConflictDoUpdate({ target: signInCodes.accountId, set: fresh });
  return code;
}

import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/account';
import { signInCodeMinutes } from '@pontiva/domain/accounts';
import { minuteMs } from '@pontiva/domain/calendar';
import { countAttempt } from '../../core/attempts';
import type { ReadContext, WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { typeableCode } from '../../core/secrets';
import { mailNotSetUp, queueLetter } from '../../jobs/mail';
import { mailedCodes } from '../auth/limits';
import {
  accountAt,
  addressOfAnother,
  changeAndSignOut,
  confirmed,
  ownAccountIf,
} from '../auth/passwords';
import type { AccountRecord } from '../auth/seats';

// Refusals come in this step, so that a repeat of the change gets its first answer.
type Change = (context: WriteContext) => Promise<void>;

/** Derived, not stored: it fits one change of address, in this stretch of time and the next. */
function codeFor(
  { runtime, now }: ReadContext,
  account: AccountRecord,
  email: string,
  stretchesAgo = 0,
): string {
  const stretch = Math.floor(now.getTime() / (signInCodeMinutes * minuteMs)) - stretchesAgo;
  return typeableCode(
    runtime.secrets.fingerprintOf([account.passwordHash, account.email, email, stretch].join(' ')),
  );
}

async function ensureFree(
  { db }: WriteContext,
  account: AccountRecord,
  email: string,
): Promise<void> {
  if (email === account.email) throw refuse.field('email', 'This is already your address.');
  if (await accountAt(db, email)) throw addressOfAnother();
}

export async function prepareEmailCode(
  reader: ReadContext,
  { password, email }: BodyOf<typeof api.askForEmailCode>,
): Promise<Change> {
  if (!reader.runtime.mailer) throw mailNotSetUp();
  const account = confirmed(await ownAccountIf(reader, password));
  await countAttempt(reader.runtime, mailedCodes, account.id);
  return async (context) => {
    await ensureFree(context, account, email);
    // It names nobody, since a mistyped address is a stranger's.
    await queueLetter(context, {
      to: email,
      subject: 'Confirm your new address for Pontiva',
      text: `Your code is ${codeFor(context, account, email)}. Enter it within ${signInCodeMinutes} minutes.\n\nIf you did not ask for it, you can ignore this message.`,
    });
  };
}

/** The code guards against a slip, not against the caller, who could sign up under any address. */
export async function prepareNewEmail(
  reader: ReadContext,
  { password, email, code }: BodyOf<typeof api.editOwnEmail>,
): Promise<Change> {
  const account = await ownAccountIf(reader, password);
  return async (context) => {
    const before = confirmed(account);
    await ensureFree(context, before, email);
    if (code !== undefined && ![0, 1].some((ago) => code === codeFor(context, before, email, ago)))
      throw refuse.field('code', 'That code is wrong or expired.');
    await changeAndSignOut(context, before, { email }, context.loginId);
    await queueLetter(context, {
      to: before.email,
      subject: 'Your Pontiva account has a new address',
      text: `Your account now uses ${email}. If you did not change it, tell your lab's admin at once.`,
    });
  };
}

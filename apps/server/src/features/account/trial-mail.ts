import { countAttempt, type AttemptLimit } from '../../core/attempts';
import type { ReadContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { mailNotSetUp } from '../../jobs/mail';
import { ownSeat } from '../auth/seats';

const trialMails: AttemptLimit = {
  name: 'test-mail',
  attempts: 5,
  seconds: 15 * 60,
  message: 'At most 5 test mails are sent in 15 minutes. Try again later.',
};

/** Goes around the queue, so that the admin hears of a failure. */
export async function mailOwnAddress(context: ReadContext): Promise<void> {
  const { mailer, log } = context.runtime;
  if (!mailer) throw mailNotSetUp();
  const { account } = await ownSeat(context);
  await countAttempt(context.runtime, trialMails, account.id);
  try {
    await mailer.send({
      to: account.email,
      subject: 'A test from Pontiva',
      text: 'Mail works. Invites, sign-in codes and statements go out the same way.',
    });
  } catch (err) {
    log.warn({ err }, 'test mail failed');
    throw refuse.conflict(
      'mail_failed',
      "The mail server did not take the message. The server's log has the reason.",
    );
  }
}

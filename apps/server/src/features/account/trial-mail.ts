import { countAttempt, type AttemptLimit } from '../../core/attempts';
import type { ReadContext, Runtime } from '../../core/context';
import { refuse } from '../../core/refusal';
import { mailNotSetUp } from '../../jobs/mail';
import type { Visitor } from '../../middlewares/visitor';
import { ownSeat } from '../auth/seats';

const trialMails: AttemptLimit = {
  name: 'test-mail',
  attempts: 5,
  seconds: 15 * 60,
  message: 'At most 5 test mails are sent in 15 minutes. Try again later.',
};

async function sendNow({ mailer, log }: Runtime, to: string): Promise<void> {
  try {
    await mailer?.send({
      to,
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

/** Goes around the queue, so that the admin hears of a failure, and never holds up the lab's turn. */
export async function mailOwnAddress(
  context: ReadContext,
  { runtime, once }: Visitor,
): Promise<void> {
  if (!runtime.mailer) throw mailNotSetUp();
  const { id, email } = (await ownSeat(context)).account;
  await countAttempt(runtime, trialMails, id);
  await runtime.database.inTurn(id, (db) =>
    once(db, id, null, () => sendNow(runtime, email).then(() => '')),
  );
}

import type { LabContext } from '../core/context';
import { refuse, type Refusal } from '../core/refusal';
import type { Letter } from '../ports/mailer';
import { queueJob, type Job } from './job';

export const mailNotSetUp = (): Refusal =>
  refuse.conflict('mail_not_set_up', 'Mail is not set up on this server.');

export const deliverLetter: Job<{ sealed: string }> = {
  name: 'deliver_letter',
  async run({ mailer, secrets }, { sealed }) {
    await mailer?.send(JSON.parse(secrets.unseal(Buffer.from(sealed, 'base64'))) as Letter);
  },
};

/** Sends the letter after the commit, with retries. It waits encrypted, as it may hold a code. */
export async function queueLetter(
  { db, runtime }: Pick<LabContext, 'db' | 'runtime'>,
  letter: Omit<Letter, 'attachments'>,
): Promise<void> {
  if (runtime.mailer)
    await queueJob(db, deliverLetter, {
      sealed: runtime.secrets.seal(JSON.stringify(letter)).toString('base64'),
    });
}

import { newRecordId } from '@pontiva/database/columns';
import type { Db } from '@pontiva/database/connection';
import { sql } from 'drizzle-orm';
import type { LabContext } from '../core/context';
import { refuse, type Refusal } from '../core/refusal';
import { digestOf } from '../core/secrets';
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

const keyStartFor = (address: string): string => `letter:${digestOf(address)}:`;

/** Sends the letter after the commit, with retries. It waits encrypted, as it may hold a code. */
export async function queueLetter(
  { db, runtime }: Pick<LabContext, 'db' | 'runtime'>,
  letter: Omit<Letter, 'attachments'>,
): Promise<void> {
  if (runtime.mailer)
    await queueJob(
      db,
      deliverLetter,
      {
        sealed: runtime.secrets.seal(JSON.stringify(letter)).toString('base64'),
      },
      { key: keyStartFor(letter.to) + newRecordId() },
    );
}

/** Removes the letters to `address` that are still waiting, or that could never be sent. */
export async function dropLettersTo(db: Db, address: string): Promise<void> {
  await db.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where starts_with(key, ${keyStartFor(address)})))`);
}

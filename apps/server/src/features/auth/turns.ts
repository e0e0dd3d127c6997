import type { Db } from '@pontiva/database/connection';
import { accounts } from '@pontiva/database/schema/people';
import { and, eq } from 'drizzle-orm';
import type { Effects, LabContext, Runtime } from '../../core/context';
import { takeTurn } from '../../core/lab-write';
import { refuse } from '../../core/refusal';
import { seatsOf, type AccountRecord } from './seats';

/** A transaction that belongs to no single lab. */
export type AccountWrite = Pick<LabContext, 'runtime' | 'db' | 'now'> & Effects;

type Work<Result> = (write: AccountWrite) => Promise<Result>;

export function inTurnOf<Result>(
  runtime: Runtime,
  labIds: string[],
  work: Work<Result>,
): Promise<Result> {
  return takeTurn(runtime, labIds, (db, effects) =>
    work({ runtime, db, now: runtime.clock.now(), ...effects }),
  );
}

/** Starts again if the person joined a further lab while it waited for the turns. */
export async function inEveryLabOf<Result>(
  runtime: Runtime,
  accountId: string,
  work: Work<Result>,
): Promise<Result> {
  const labIds = (await seatsOf(runtime.database.db, accountId)).map(({ lab }) => lab.id);
  const outcome = await inTurnOf(runtime, labIds, async (write) => {
    await write.db.select().from(accounts).where(eq(accounts.id, accountId)).for('update');
    const seats = await seatsOf(write.db, accountId);
    return seats.every(({ lab }) => labIds.includes(lab.id)) && { result: await work(write) };
  });
  return outcome ? outcome.result : inEveryLabOf(runtime, accountId, work);
}

/**
 * Holds the account until the commit. Passwords are checked before the transaction, so this
 * refuses if the password or the address has changed since.
 */
export async function holdAccount(
  db: Db,
  { email, passwordHash }: AccountRecord,
): Promise<AccountRecord> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(and(eq(accounts.email, email), eq(accounts.passwordHash, passwordHash)))
    .for('update');
  if (!account)
    throw refuse.conflict(
      'credentials_changed',
      'The password or the address has just been changed. Try again.',
    );
  return account;
}

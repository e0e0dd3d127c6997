// Counts are shared by all servers. Call these outside a transaction: they take their own connection.
import { attemptCounts } from '@pontiva/database/schema/plumbing';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Runtime } from './context';
import { Refusal } from './refusal';
import { digestOf } from './secrets';

export interface AttemptLimit {
  name: string;
  attempts: number;
  seconds: number;
  /** Names the limit. */
  message: string;
}

function limiterFor({ database }: Runtime, limit: AttemptLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: getTableName(attemptCounts),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.attempts,
    duration: limit.seconds,
  });
}

const tooMany = ({ message }: AttemptLimit, { msBeforeNext }: RateLimiterRes): Refusal =>
  new Refusal(429, 'too_many_attempts', message, undefined, Math.ceil(msBeforeNext / 1000));

/** Counts one attempt by `who`, or refuses with 429. */
export async function countAttempt(
  runtime: Runtime,
  limit: AttemptLimit,
  who: string,
): Promise<void> {
  try {
    await limiterFor(runtime, limit).consume(digestOf(who));
  } catch (refused) {
    throw refused instanceof RateLimiterRes ? tooMany(limit, refused) : refused;
  }
}

/**
 * Counts only the guesses that come to nothing, so any number of right ones pass at once. A right
 * guess is checked against the count again afterwards, so it can't hide in a burst of wrong ones.
 */
export async function limitGuesses<Right>(
  runtime: Runtime,
  limit: AttemptLimit,
  who: string,
  guess: () => Promise<Right | undefined>,
): Promise<Right | undefined> {
  async function refuseIfSpent(): Promise<void> {
    const count = await limiterFor(runtime, limit).get(digestOf(who));
    if (count?.remainingPoints === 0) throw tooMany(limit, count);
  }
  await refuseIfSpent();
  const right = await guess();
  await (right === undefined ? countAttempt(runtime, limit, who) : refuseIfSpent());
  return right;
}

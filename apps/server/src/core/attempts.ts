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

/**
 * Counts one attempt by `who`, across all servers, or refuses with 429. Counting comes first so
 * that simultaneous guesses can't slip past; call the result to give back one that succeeded.
 * Call it outside a transaction: it takes its own connection.
 */
export async function countAttempt(
  { database }: Runtime,
  limit: AttemptLimit,
  who: string,
): Promise<() => Promise<unknown>> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: getTableName(attemptCounts),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.attempts,
    duration: limit.seconds,
  });
  const key = digestOf(who);
  try {
    await limiter.consume(key);
  } catch (refused) {
    if (!(refused instanceof RateLimiterRes)) throw refused;
    throw new Refusal(
      429,
      'too_many_attempts',
      limit.message,
      undefined,
      Math.ceil(refused.msBeforeNext / 1000),
    );
  }
  return () => limiter.reward(key);
}

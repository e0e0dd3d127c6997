import type { Db } from '@pontiva/database/connection';
import { invites, logins, signInCodes } from '@pontiva/database/schema/people';
import { attemptCounts, rememberedReplies } from '@pontiva/database/schema/plumbing';
import { dayMs } from '@pontiva/domain/calendar';
import { lt, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Runtime } from '../../core/context';

/** A phone's queue outlives its login, which ends after 60 idle days. */
const replyDays = 90;
/** An expired invite can still be sent again. */
const expiredInviteDays = 90;
/** Time for the operator to see what could not be done. */
const failedJobDays = 7;
const rowsAtOnce = 5000;

async function deleteInBatches(db: Db, table: PgTable, expired: SQL): Promise<void> {
  const batch = sql`ctid = any(array(select ctid from ${table} where ${expired} limit ${rowsAtOnce} for update skip locked))`;
  const { rowCount } = await db.delete(table).where(batch);
  if (rowCount === rowsAtOnce) await deleteInBatches(db, table, expired);
}

export async function sweepExpiredRows({ database: { db }, clock }: Runtime): Promise<void> {
  const now = clock.now();
  const daysAgo = (days: number): Date => new Date(now.getTime() - days * dayMs);
  const expiries: [PgTable, SQL][] = [
    [rememberedReplies, lt(rememberedReplies.createdAt, daysAgo(replyDays))],
    [logins, lt(logins.expiresAt, now)],
    [signInCodes, lt(signInCodes.expiresAt, now)],
    [attemptCounts, lt(attemptCounts.expire, now.getTime())],
    [
      invites,
      sql`${invites.usedBy} is null and ${lt(invites.expiresAt, daysAgo(expiredInviteDays))}`,
    ],
  ];
  for (const [table, expired] of expiries) await deleteInBatches(db, table, expired);
  await db.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where attempts >= max_attempts and created_at < ${daysAgo(failedJobDays)}))`);
}

// The queue frees the jobs of a runner that died only after four hours. So each server holds an
// advisory lock for each of its runners, which PostgreSQL lets go of when the server is gone.
import { setTimeout as pause } from 'node:timers/promises';
import type { PoolClient } from 'pg';
import type { Runtime } from '../core/context';

const roundMs = 2000;
/** Enough for a living server to take its locks again after a lost connection. */
const roundsOfGrace = 4;

async function absentRunners(client: PoolClient, ownRunners: string[]): Promise<string[]> {
  await client.query('select pg_advisory_unlock_all()');
  await client.query(
    'select pg_advisory_lock(hashtextextended(id, 0)) from unnest($1::text[]) id',
    [ownRunners],
  );
  const { rows } = await client.query<{ id: string }>(
    `select distinct locked_by as id from graphile_worker.jobs
      where locked_by <> all($1) and pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))`,
    [ownRunners],
  );
  return rows.map(({ id }) => id);
}

/** Puts the jobs of dead runners back in the queue, until `stopped` aborts. */
export async function rescueStrandedJobs(
  { database, log }: Runtime,
  ownRunners: ReadonlySet<string>,
  stopped: AbortSignal,
): Promise<void> {
  const nextRound = (): Promise<boolean> =>
    pause(roundMs, true, { signal: stopped }).catch(() => false);

  async function keepWatch(client: PoolClient): Promise<void> {
    let roundsAbsent = new Map<string, number>();
    do {
      const absent = await absentRunners(client, [...ownRunners]);
      roundsAbsent = new Map(absent.map((id) => [id, (roundsAbsent.get(id) ?? 0) + 1]));
      const dead = absent.filter((id) => Number(roundsAbsent.get(id)) > roundsOfGrace);
      if (dead.length === 0) continue;
      await client.query('select graphile_worker.force_unlock_workers($1)', [dead]);
      log.warn({ runners: dead }, 'stranded jobs are queued again');
    } while (await nextRound());
  }

  while (await nextRound()) {
    await database.pool
      .connect()
      .then((client) => keepWatch(client).finally(() => client.release(true)))
      .catch((err: unknown) => log.warn({ err }, 'the database is out of reach'));
  }
}

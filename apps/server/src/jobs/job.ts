import type { Db } from '@pontiva/database/connection';
import { sql } from 'drizzle-orm';
import type { Runtime } from '../core/context';

/** Work that runs after a commit or on a schedule. A job that throws is tried again. */
export interface Job<Payload = void> {
  name: string;
  /** Five cron fields, in UTC. */
  cron?: string;
  run(runtime: Runtime, payload: Payload): Promise<void>;
}

interface QueueOptions {
  delaySeconds?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

/** With the queue's back-off, twelve tries span about a day. */
const mostTries = 12;

/** Queues the job in the transaction of `db`, so it runs only if that commits. */
export async function queueJob<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  { delaySeconds = 0, key }: QueueOptions = {},
): Promise<void> {
  await db.execute(sql`select from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload ?? {})}::json,
    run_at => now() + make_interval(secs => ${delaySeconds}), max_attempts => ${mostTries}, job_key => ${key ?? null})`);
}

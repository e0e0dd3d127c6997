import type { Db } from '@pontiva/database/connection';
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
  /** Gives way to other jobs, so that a large batch delays no notification. */
  unhurried?: boolean;
}

/** With the queue's back-off, twelve tries span about a day. */
const mostTries = 12;

export interface PlannedJob extends QueueOptions {
  name: string;
  payload: unknown;
}

export function planJob<Payload>(
  { name }: Job<Payload>,
  payload: Payload,
  options?: QueueOptions,
): PlannedJob {
  return { name, payload: payload ?? {}, ...options };
}

/** Queues the jobs in the transaction of `db`, so they run only if that commits. */
export async function queueJobs(db: Db, planned: PlannedJob[]): Promise<void> {
  if (planned.length === 0) return;
  await db.$client.query({
    name: 'queue_jobs',
    text: `select from json_to_recordset($1) as job(name text, payload json, "delaySeconds" float, key text, unhurried boolean),
      graphile_worker.add_job(job.name, job.payload, max_attempts => ${mostTries}, job_key => job.key,
        priority => (job.unhurried is true)::int,
        run_at => now() + make_interval(secs => coalesce(job."delaySeconds", 0)))`,
    values: [JSON.stringify(planned)],
  });
}

export function queueJob<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  options?: QueueOptions,
): Promise<void> {
  return queueJobs(db, [planJob(job, payload, options)]);
}

import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Runtime } from '../core/context';
import { eraseBytes } from '../features/files/erasing';
import { jobs as accounts } from './accounts';
import type { Job } from './job';
import { jobs as ledger } from './ledger';
import { deliverLetter } from './mail';
import { jobs as notifications } from './notifications';
import { rescueStrandedJobs } from './rescue';
import { jobs as scans } from './scans';
import { jobs as statements } from './statements';
import { jobs as sweeps } from './sweeps';

const everyJob: Job<unknown>[] = [
  deliverLetter,
  eraseBytes,
  ...accounts,
  ...ledger,
  ...notifications,
  ...scans,
  ...statements,
  ...sweeps,
];

const retryMs = 500;

function runnerOptions(runtime: Runtime): RunnerOptions {
  const { database, log, settings } = runtime;
  const recurring = everyJob.flatMap(({ name, cron }) =>
    cron && settings.recurringJobs
      ? [{ task: name, match: cron, options: { backfillPeriod: 0, maxAttempts: 1 } }]
      : [],
  );

  const taskFor =
    (job: Job<unknown>) =>
    (payload: unknown): Promise<void> =>
      job.run(runtime, payload).catch((error: unknown) => {
        log.error({ err: error, job: job.name }, 'job failed');
        // The queue stores the message, and the original may quote a query's values.
        throw new Error('See the server log.');
      });

  return {
    pgPool: database.pool,
    concurrency: 4,
    noHandleSignals: true,
    // Without batches, a failure to record a job's end is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (_level, message) => log.debug(message)),
    taskList: Object.fromEntries(everyJob.map((job) => [job.name, taskFor(job)])),
    parsedCronItems: parseCronItems(recurring),
  };
}

interface Shift {
  /** Resolves when the runner loses the database. From then on it may hold jobs that it never runs. */
  interrupted: Promise<unknown>;
  end: () => Promise<void>;
}

async function beginShift(runtime: Runtime, ownRunners: Set<string>): Promise<Shift> {
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => ownRunners.add(workerPool.id));
  events.on('pool:release', ({ workerPool }) => ownRunners.delete(workerPool.id));
  const interrupted = new Promise((resolve) => {
    events.on('pool:listen:error', resolve);
    events.on('pool:fatalError', resolve);
    events.on('worker:getJob:error', resolve);
  });
  const runner = await run({ ...runnerOptions(runtime), events });
  // After a fatal error the runner is already stopping, and refuses to be stopped again.
  const end = async (): Promise<void> =>
    void (await Promise.allSettled([runner.stop(), runner.promise]));
  return { interrupted, end };
}

/** Runs jobs until `stop`, which finishes those under way. An interrupted runner is replaced. */
export async function runJobs(runtime: Runtime): Promise<{ stop: () => Promise<void> }> {
  const ownRunners = new Set<string>();
  const [stopping, stopped] = [new AbortController(), new AbortController()];
  const askedToStop = once(stopping.signal, 'abort');

  async function nextShift(): Promise<void> {
    while (await pause(retryMs, true, { signal: stopping.signal }).catch(() => false)) {
      const shift = await beginShift(runtime, ownRunners).catch(() => undefined);
      if (shift) return workThrough(shift);
    }
  }

  async function workThrough(shift: Shift): Promise<void> {
    await Promise.race([shift.interrupted, askedToStop]);
    await Promise.all([shift.end(), nextShift()]);
  }

  const working = workThrough(await beginShift(runtime, ownRunners));
  const watching =
    runtime.settings.recurringJobs && rescueStrandedJobs(runtime, ownRunners, stopped.signal);
  return {
    stop: async () => {
      stopping.abort();
      await working;
      stopped.abort();
      await watching;
    },
  };
}

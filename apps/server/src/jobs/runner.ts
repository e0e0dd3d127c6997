import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Runtime } from '../core/context';
import { eraseBytes } from '../features/files/order-files';
import { jobs as accounts } from './accounts';
import type { Job } from './job';
import { jobs as ledger } from './ledger';
import { deliverLetter } from './mail';
import { jobs as notifications } from './notifications';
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

export function runJobs(runtime: Runtime): Promise<Runner> {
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

  return run({
    pgPool: database.pool,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => log.debug(message)),
    taskList: Object.fromEntries(everyJob.map((job) => [job.name, taskFor(job)])),
    parsedCronItems: parseCronItems(recurring),
  });
}

import { makeMonthlyPayables } from '../features/ledger/monthly';
import type { Job } from './job';

// Hourly, because each lab's month opens at its own midnight.
export const repeatPayables: Job = {
  name: 'repeat-payables',
  cron: '7 * * * *',
  run: makeMonthlyPayables,
};

export const jobs: Job<unknown>[] = [repeatPayables];

import { sweepExpiredRows } from '../features/sweeps/expired-rows';
import { sweepOrphanedFiles } from '../features/sweeps/orphaned-files';
import { freshenStatistics } from '../features/sweeps/statistics';
import type { Job } from './job';

// Several times a day, since a lab's own server may be switched off at night.
export const jobs: Job<unknown>[] = [
  { name: 'sweep_expired_rows', cron: '37 * * * *', run: sweepExpiredRows },
  { name: 'sweep_orphaned_files', cron: '47 */4 * * *', run: sweepOrphanedFiles },
  { name: 'freshen_statistics', cron: '* * * * *', run: freshenStatistics },
];

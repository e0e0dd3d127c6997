import { pollEveryLab, pollLab } from '../features/scans/polling';
import type { Job } from './job';

export const pollOneScanner: Job<{ labId: string }> = {
  name: 'poll_one_scanner',
  run: (runtime, { labId }) => pollLab(runtime, labId),
};

const pollEveryScanner: Job = { name: 'poll_every_scanner', cron: '* * * * *', run: pollEveryLab };

export const jobs: Job<unknown>[] = [pollOneScanner, pollEveryScanner];

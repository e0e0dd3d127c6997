import type { Db } from '@pontiva/database/connection';
import { queueJob, type Job } from '../../jobs/job';

export const eraseBytes: Job<{ keys: string[] }> = {
  name: 'erase_bytes',
  async run({ files }, { keys }) {
    for (const key of keys) await files.remove(key);
  },
};

/** Removes stored files once the rows that named them are gone for good. */
export const eraseAfterCommit = (db: Db, keys: (string | null)[]): Promise<void> =>
  queueJob(db, eraseBytes, { keys: keys.filter((key) => key !== null) });

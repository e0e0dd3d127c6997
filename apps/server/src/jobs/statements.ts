import { postStatement } from '../features/statements/posting';
import type { Job } from './job';

export const deliverStatement: Job<{ id: string }> = {
  name: 'deliver_statement',
  async run(runtime, { id }) {
    if ((await postStatement(runtime, id)) === 'delayed')
      throw new Error('The statement will be tried again.');
  },
};

export const jobs: Job<unknown>[] = [deliverStatement];

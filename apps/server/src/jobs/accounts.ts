import { eraseWhatIsDue } from '../features/account/erasure';
import { mailSignInCode } from '../features/auth/sign-in-codes';
import type { Job } from './job';

export const eraseLeavers: Job = { name: 'erase_leavers', cron: '23 * * * *', run: eraseWhatIsDue };

export const jobs: Job<unknown>[] = [mailSignInCode, eraseLeavers];

import { mailNotices } from '../features/notifications/mailing';
import { morningRound } from '../features/notifications/morning-round';
import { handTokenToSender, pushNotice } from '../features/notifications/pushing';
import type { Job } from './job';

export const jobs: Job<unknown>[] = [mailNotices, pushNotice, handTokenToSender, morningRound];

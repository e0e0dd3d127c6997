import { dayMs } from './calendar';

export const inviteLifeDays = 7;
export const signInCodeMinutes = 10;
/** How long a deleted account or a closed lab can still be brought back. */
export const regretDays = 14;
export const formerMemberName = 'former member';

export const regretEndsAt = (askedAt: Date): Date =>
  new Date(askedAt.getTime() + regretDays * dayMs);
/** What was deleted or closed at this instant, or earlier, is gone for good. */
export const regretBeganAt = (now: Date): Date => new Date(now.getTime() - regretDays * dayMs);

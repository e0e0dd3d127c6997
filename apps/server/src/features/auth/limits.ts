import type { AttemptLimit } from '../../core/attempts';

export const failedSignIns: AttemptLimit = {
  name: 'sign-in',
  attempts: 10,
  seconds: 60,
  message: 'That was 10 failed tries in a minute. Wait a minute and try again.',
};

export const failedInviteCodes: AttemptLimit = { ...failedSignIns, name: 'invite-code' };

export const mailedCodes: AttemptLimit = {
  name: 'mailed-code',
  attempts: 5,
  seconds: 15 * 60,
  message: 'At most 5 codes are sent in 15 minutes. Use the latest one, or try again later.',
};

export const signUps: AttemptLimit = {
  name: 'sign-up',
  attempts: 60,
  seconds: 3600,
  message: 'At most 60 people can sign up from one address in an hour. Try again later.',
};

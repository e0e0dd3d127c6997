import { z } from 'zod';
import { emailAddress, requiredText } from '../inputs';
import { instant } from '../outputs';
import { labView } from './lab';
import { memberView, personName } from './members';

export const newPassword = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.');
export const currentPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128, 'Use at most 128 characters.');

/** An invite or sign-in code, in any letter case, with or without spaces and hyphens. */
export function typedCode(whenMissing: string): z.ZodString {
  return requiredText(20, whenMissing).overwrite((code) =>
    code.replace(/[\s-]/g, '').toUpperCase(),
  );
}

export const inviteCodeInput = typedCode('Enter your invite code.');

export const newcomerDraft = z.object({
  displayName: personName,
  email: emailAddress,
  password: newPassword,
});

export const cookieChoice = {
  refreshCookie: z.boolean().optional().meta({
    description: 'Set the refresh token as an HttpOnly cookie and leave it out of the body.',
  }),
};

export const identityView = z
  .object({
    member: memberView,
    lab: labView,
    account: z.object({ email: z.string(), deletionRequestedAt: instant.nullable() }),
  })
  .meta({ id: 'Identity' });

export const loginView = z
  .object({ accessToken: z.string(), refreshToken: z.string().optional(), ...identityView.shape })
  .meta({ id: 'Login' });

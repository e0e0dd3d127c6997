import { z } from 'zod';
import { emailAddress, requiredText } from '../inputs';
import { everyRole, operation } from '../operation';
import {
  cookieChoice,
  currentPassword,
  identityView,
  loginView,
  newPassword,
} from '../schemas/auth';
import { labDraft } from '../schemas/lab';

const heldRefreshToken = z.object({ refreshToken: z.string().max(200).optional() });

export const signUp = operation({
  method: 'post',
  path: '/auth/sign-up',
  summary: 'Create a lab, or join one with an invite code',
  roles: 'public',
  body: z
    .object({
      email: emailAddress,
      password: newPassword,
      displayName: requiredText(80, 'Enter your name.'),
      lab: labDraft.optional(),
      inviteCode: requiredText(20, 'Enter your invite code.').toUpperCase().optional(),
      ...cookieChoice,
    })
    .refine(({ lab, inviteCode }) => (lab === undefined) !== (inviteCode === undefined), {
      path: ['inviteCode'],
      error: 'Give either a new lab or an invite code.',
    }),
  result: loginView,
  creates: true,
});

export const signIn = operation({
  method: 'post',
  path: '/auth/sign-in',
  summary: 'Sign in with a password',
  roles: 'public',
  body: z.object({ email: emailAddress, password: currentPassword, ...cookieChoice }),
  result: loginView,
});

export const refreshLogin = operation({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Trade the refresh token, from the body or the cookie, for new tokens',
  roles: 'public',
  body: heldRefreshToken,
  result: loginView,
});

export const signOut = operation({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End the login that the access token, refresh token or cookie belongs to',
  roles: 'public',
  body: heldRefreshToken,
});

export const getIdentity = operation({
  method: 'get',
  path: '/me',
  summary: 'The signed-in member and their lab',
  roles: everyRole,
  result: identityView,
});

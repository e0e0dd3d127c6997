import { z } from 'zod';
import { emailAddress, reference } from '../inputs';
import { everyRole, operation } from '../operation';
import {
  cookieChoice,
  currentPassword,
  identityView,
  inviteCodeInput,
  loginView,
  newcomerDraft,
  newPassword,
  typedCode,
} from '../schemas/auth';
import { inviteOfferView } from '../schemas/invites';
import { labDraft } from '../schemas/lab';

const heldRefreshToken = z.object({ refreshToken: z.string().max(200).optional() });

export const describeServer = operation({
  method: 'get',
  path: '/server',
  summary: 'Whether this server sends mail, and whether new labs may sign up',
  roles: 'public',
  result: z.object({ sendsMail: z.boolean(), takesNewLabs: z.boolean() }),
});

export const lookUpInvite = operation({
  method: 'post',
  path: '/auth/invite-offer',
  summary: 'The lab and role that an invite code stands for',
  roles: 'public',
  body: z.object({ inviteCode: inviteCodeInput }),
  result: inviteOfferView,
});

export const signUp = operation({
  method: 'post',
  path: '/auth/sign-up',
  summary: 'Create a lab, or join one with an invite code',
  roles: 'public',
  body: newcomerDraft
    .extend({
      lab: labDraft.optional(),
      inviteCode: inviteCodeInput.optional(),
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
  body: z.object({
    email: emailAddress,
    password: currentPassword,
    reopenLab: z.boolean().optional().meta({
      description: 'Undoes the closing that a refusal with the code lab_can_reopen told of.',
    }),
    ...cookieChoice,
  }),
  result: loginView,
});

export const askForSignInCode = operation({
  method: 'post',
  path: '/auth/sign-in-code',
  summary: 'Mail a sign-in code. The answer is the same whether or not the address has an account',
  roles: 'public',
  body: z.object({ email: emailAddress }),
});

export const signInWithCode = operation({
  method: 'post',
  path: '/auth/sign-in-with-code',
  summary: 'Sign in with a code, and set a new password if one is given',
  roles: 'public',
  body: z.object({
    email: emailAddress,
    code: typedCode('Enter your sign-in code.'),
    newPassword: z
      .string()
      .transform((typed) => typed || undefined)
      .pipe(newPassword.optional())
      .optional(),
    ...cookieChoice,
  }),
  result: loginView,
});

export const switchLab = operation({
  method: 'put',
  path: '/auth/lab',
  summary: "Move this login to another of the person's labs. Its refresh token stays the same",
  roles: everyRole,
  body: z.object({ labId: reference() }),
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
  summary: 'The signed-in member, with their lab and account',
  roles: everyRole,
  result: identityView,
});

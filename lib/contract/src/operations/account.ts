import { z } from 'zod';
import { emailAddress, paging } from '../inputs';
import { admins, everyRole, operation } from '../operation';
import { instant, pageOf } from '../outputs';
import { deviceView, ownLabView } from '../schemas/account';
import { currentPassword, inviteCodeInput, newPassword, typedCode } from '../schemas/auth';
import { memberView, personName } from '../schemas/members';

const plannedErasure = z.object({ erasesAt: instant }).meta({ id: 'PlannedErasure' });

export const editOwnName = operation({
  method: 'patch',
  path: '/me',
  summary: 'Change the name that this lab sees',
  roles: everyRole,
  body: z.object({ displayName: personName }),
  result: memberView,
});

export const editOwnPassword = operation({
  method: 'post',
  path: '/me/password',
  summary: 'Change the password, which ends all other logins',
  roles: everyRole,
  body: z.object({ password: currentPassword, newPassword }),
});

const emailChange = z.object({ email: emailAddress, password: currentPassword });

export const askForEmailCode = operation({
  method: 'post',
  path: '/me/email-code',
  summary: 'Mail a code to the address that the person wants to change to',
  roles: everyRole,
  body: emailChange,
});

export const editOwnEmail = operation({
  method: 'post',
  path: '/me/email',
  summary: 'Change the e-mail address, which ends all other logins and is told to the old one',
  roles: everyRole,
  body: emailChange.extend({
    code: typedCode('Enter the code from the mail.').optional().meta({
      description: 'With it, the change is made only if it is the code mailed to this address.',
    }),
  }),
});

export const listDevices = operation({
  method: 'get',
  path: '/me/devices',
  summary: 'Where the person is signed in, newest first',
  roles: everyRole,
  query: z.object(paging),
  result: pageOf(deviceView),
});

export const dismissDevice = operation({
  method: 'delete',
  path: '/me/devices/{id}',
  summary: 'Sign one device out',
  roles: everyRole,
});

export const dismissOtherDevices = operation({
  method: 'delete',
  path: '/me/other-devices',
  summary: 'Sign out every device but this one',
  roles: everyRole,
});

export const listOwnLabs = operation({
  method: 'get',
  path: '/me/labs',
  summary: 'The labs that the person can enter or reopen, by name',
  roles: everyRole,
  query: z.object(paging),
  result: pageOf(ownLabView),
});

export const joinAnotherLab = operation({
  method: 'post',
  path: '/me/labs',
  summary: 'Join another lab with an invite code',
  roles: everyRole,
  body: z.object({ inviteCode: inviteCodeInput, password: currentPassword }),
  result: memberView,
  creates: true,
});

export const closeOwnLab = operation({
  method: 'post',
  path: '/lab/close',
  summary: 'Close the lab, as its only admin. It can be reopened for 14 days',
  roles: admins,
  body: z.object({ password: currentPassword }),
  result: plannedErasure,
});

export const reopenOwnLab = operation({
  method: 'post',
  path: '/me/labs/{id}/reopen',
  summary: 'Undo the closing of a lab, as its admin',
  roles: everyRole,
});

export const sendTrialMail = operation({
  method: 'post',
  path: '/me/test-mail',
  summary: "Mail the admin's own address now, and say if that failed",
  roles: admins,
});

export const downloadOwnData = operation({
  method: 'get',
  path: '/me/data',
  summary: 'What is stored about the person, as a JSON file',
  roles: everyRole,
  downloads: ['application/json'],
});

export const requestDeletion = operation({
  method: 'post',
  path: '/auth/deletion-request',
  summary: 'Sign out everywhere, and have the account erased in 14 days',
  roles: everyRole,
  body: z.object({
    password: currentPassword,
    closeLab: z
      .boolean()
      .optional()
      .meta({ description: "Lets the lab's only admin close it in the same step." }),
  }),
  result: plannedErasure,
});

export const requestDeletionLockedOut = operation({
  method: 'post',
  path: '/auth/locked-out-deletion-request',
  summary: 'A deletion request from someone who has no lab left to sign in to',
  roles: 'public',
  body: z.object({ email: emailAddress, password: currentPassword }),
  result: plannedErasure,
});

export const keepAccount = operation({
  method: 'delete',
  path: '/auth/deletion-request',
  summary: 'Withdraw the deletion request',
  roles: everyRole,
});

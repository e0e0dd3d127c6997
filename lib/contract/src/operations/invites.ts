import { z } from 'zod';
import { optionalEmailAddress, paging, reference } from '../inputs';
import { admins, operation } from '../operation';
import { pageOf } from '../outputs';
import { inviteView } from '../schemas/invites';
import { roleChoice } from '../schemas/members';

export const listInvites = operation({
  method: 'get',
  path: '/invites',
  summary: 'Invites that are neither used nor revoked, newest first',
  roles: admins,
  query: z.object({ clientId: reference().optional(), ...paging }),
  result: pageOf(inviteView),
});

export const issueInvite = operation({
  method: 'post',
  path: '/invites',
  summary: 'Make an invite code, and mail it if an address is given',
  roles: admins,
  body: z
    .object({
      role: roleChoice,
      clientId: reference('Choose a client.').nullish(),
      email: optionalEmailAddress,
    })
    .refine(({ role, clientId }) => role !== 'client' || clientId, {
      path: ['clientId'],
      error: 'Choose a client.',
    }),
  result: inviteView,
  creates: true,
});

export const renewInvite = operation({
  method: 'post',
  path: '/invites/{id}/resend',
  summary: 'Give an invite seven more days, and mail it again if it has an address',
  roles: admins,
  result: inviteView,
});

export const withdrawInvite = operation({
  method: 'delete',
  path: '/invites/{id}',
  summary: 'Revoke an invite',
  roles: admins,
});

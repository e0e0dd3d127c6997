import { memberRoles } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { optionalEmailAddress, reference } from '../inputs';
import { admins, operation } from '../operation';
import { inviteView } from '../schemas/invites';

export const issueInvite = operation({
  method: 'post',
  path: '/invites',
  summary: 'Make an invite code, and mail it if an address is given',
  roles: admins,
  body: z
    .object({
      role: z.enum(memberRoles, 'Choose a role.'),
      clientId: reference('Choose a client.').nullish(),
      email: optionalEmailAddress,
    })
    .refine(({ role, clientId }) => (role === 'client') === Boolean(clientId), {
      path: ['clientId'],
      error: 'A client user needs a client, and staff have none.',
    }),
  result: inviteView,
  creates: true,
});

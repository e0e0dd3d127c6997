import { z } from 'zod';
import { paging, queryFlag, queryList, reference, searchWords } from '../inputs';
import { admins, operation, staff } from '../operation';
import { pageOf } from '../outputs';
import { listedMemberView, roleChoice } from '../schemas/members';

export const listMembers = operation({
  method: 'get',
  path: '/members',
  summary: 'Members by name',
  roles: staff,
  query: z.object({
    q: searchWords.optional(),
    role: queryList(roleChoice).optional(),
    clientId: reference().optional(),
    active: queryFlag.optional(),
    ...paging,
  }),
  result: pageOf(listedMemberView),
});

export const editMember = operation({
  method: 'patch',
  path: '/members/{id}',
  summary: "Change a member's role, or turn their access off or on",
  roles: admins,
  body: z.object({
    role: roleChoice.optional(),
    clientId: reference('Choose a client.').nullish(),
    active: z.boolean().optional(),
  }),
  result: listedMemberView,
});

import { z } from 'zod';
import { paging, queryFlag, searchWords } from '../inputs';
import { admins, everyRole, operation, staff } from '../operation';
import { pageOf } from '../outputs';
import { clientDraft, clientView, listedClientView } from '../schemas/clients';

export const listClients = operation({
  method: 'get',
  path: '/clients',
  summary: 'Clients by name',
  roles: staff,
  query: z.object({ q: searchWords.optional(), archived: queryFlag.optional(), ...paging }),
  result: pageOf(listedClientView),
});

export const readClient = operation({
  method: 'get',
  path: '/clients/{id}',
  summary: 'One client',
  roles: everyRole,
  result: clientView,
});

export const addClient = operation({
  method: 'post',
  path: '/clients',
  summary: 'Add a client',
  roles: admins,
  body: clientDraft,
  result: clientView,
  creates: true,
});

export const editClient = operation({
  method: 'patch',
  path: '/clients/{id}',
  summary: 'Change or archive a client',
  roles: admins,
  body: clientDraft.extend({ archived: z.boolean() }).partial(),
  result: clientView,
});

export const dropClient = operation({
  method: 'delete',
  path: '/clients/{id}',
  summary: 'Delete a client that has never been used',
  roles: admins,
});

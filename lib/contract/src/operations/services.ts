import { z } from 'zod';
import { paging, queryFlag, reference } from '../inputs';
import { admins, everyRole, operation } from '../operation';
import { pageOf } from '../outputs';
import { serviceDraft, serviceView } from '../schemas/catalogue';

export const listServices = operation({
  method: 'get',
  path: '/services',
  summary: "Services by name. With a client, and always for a client user, at that client's prices",
  roles: everyRole,
  query: z.object({ clientId: reference().optional(), archived: queryFlag.optional(), ...paging }),
  result: pageOf(serviceView),
});

export const addService = operation({
  method: 'post',
  path: '/services',
  summary: 'Add a service',
  roles: admins,
  body: serviceDraft,
  result: serviceView,
  creates: true,
});

export const addStarterCatalogue = operation({
  method: 'post',
  path: '/services/starter-catalogue',
  summary: 'Add the common services that the lab lacks, with their stages',
  roles: admins,
  result: z.object({ added: z.int() }),
});

export const editService = operation({
  method: 'patch',
  path: '/services/{id}',
  summary: 'Change or archive a service. Existing orders keep their prices and routes',
  roles: admins,
  body: serviceDraft.extend({ archived: z.boolean() }).partial(),
  result: serviceView,
});

export const dropService = operation({
  method: 'delete',
  path: '/services/{id}',
  summary: 'Delete a service that is on no order',
  roles: admins,
});

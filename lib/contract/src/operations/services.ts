import { admins, operation } from '../operation';
import { serviceDraft, serviceView } from '../schemas/catalogue';

export const addService = operation({
  method: 'post',
  path: '/services',
  summary: 'Add a service',
  roles: admins,
  body: serviceDraft,
  result: serviceView,
  creates: true,
});

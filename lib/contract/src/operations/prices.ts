import { z } from 'zod';
import { admins, operation } from '../operation';
import { ownPriceDraft, priceListChange } from '../schemas/catalogue';

export const setOwnPrice = operation({
  method: 'put',
  path: '/clients/{id}/prices/{serviceId}',
  summary: "Set a client's own price for a service, or with null remove it",
  roles: admins,
  body: ownPriceDraft,
});

export const changePriceList = operation({
  method: 'post',
  path: '/services/price-change',
  summary: 'Raise or lower the price of every service on offer by a percentage',
  roles: admins,
  body: priceListChange,
  result: z.object({ changed: z.int() }),
});

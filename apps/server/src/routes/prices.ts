import * as api from '@pontiva/contract/operations/prices';
import { scalePrices, storeOwnPrice } from '../features/catalogue/prices';
import { write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.setOwnPrice, (context, { params, body }) =>
    storeOwnPrice(context, params.id, params.serviceId, body.price),
  ),
  write(api.changePriceList, async (context, { body }) => ({
    changed: await scalePrices(context, body),
  })),
];

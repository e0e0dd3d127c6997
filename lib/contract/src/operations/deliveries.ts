import { z } from 'zod';
import { paging } from '../inputs';
import { operation, staff } from '../operation';
import { id, pageOf } from '../outputs';
import { orderSummary } from '../schemas/order-views';
import { ordersToPrint } from '../schemas/selections';

const roundStop = z
  .object({
    clientId: id,
    clinicName: z.string(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    readyOrders: z.int(),
    orders: z
      .array(orderSummary)
      .meta({ description: 'The first due, as many as can be delivered at once.' }),
  })
  .meta({ id: 'RoundStop' });

export const listRoundStops = operation({
  method: 'get',
  path: '/deliveries',
  summary: 'The clinics that have ready orders, with those orders',
  roles: staff,
  query: z.object(paging),
  result: pageOf(roundStop),
});

export const printDeliveryNotes = operation({
  method: 'get',
  path: '/deliveries/notes.pdf',
  summary: 'A delivery note for each clinic among some ready or delivered orders',
  roles: staff,
  query: ordersToPrint,
  downloads: ['application/pdf'],
});

import { z } from 'zod';
import { everyRole, operation, staff } from '../operation';
import { day } from '../outputs';
import { draftWarnings, unfinishedOrder } from '../schemas/drafts';

export const readUnitsDue = operation({
  method: 'get',
  path: '/order-drafts/units-due',
  summary: 'Units still to be made, by their due date, from today on',
  roles: staff,
  result: z.object({ days: z.array(z.object({ date: day, units: z.int() })) }),
});

export const reviewOrderDraft = operation({
  method: 'post',
  path: '/order-drafts/warnings',
  summary: 'What to point out before an order is saved. Nothing is stored or blocked',
  roles: everyRole,
  body: unfinishedOrder,
  result: draftWarnings,
});

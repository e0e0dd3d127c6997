import { z } from 'zod';
import { operation, staff } from '../operation';
import { day } from '../outputs';

export const readUnitsDue = operation({
  method: 'get',
  path: '/order-drafts/units-due',
  summary: 'Units still to be made, by their due date, from today on',
  roles: staff,
  result: z.object({ days: z.array(z.object({ date: day, units: z.int() })) }),
});

import { z } from 'zod';
import { operation, staff } from '../operation';
import { day, id } from '../outputs';

const risk = z.object({ orderId: id, finishDate: day, reason: z.string() }).meta({ id: 'Risk' });

export const getForecast = operation({
  method: 'get',
  path: '/forecast',
  summary: 'The orders that are not late yet, but are expected to finish after their due date',
  roles: staff,
  result: z.object({ atRisk: z.array(risk) }).meta({ id: 'Forecast' }),
});

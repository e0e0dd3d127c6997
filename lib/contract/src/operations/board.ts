import { z } from 'zod';
import { limits } from '../limits';
import { operation, staff } from '../operation';
import { id } from '../outputs';
import { orderFilters } from '../schemas/order-inputs';
import { orderSummary } from '../schemas/order-views';

const boardColumn = z
  .object({
    id: z.string().meta({ description: 'A stage\'s id, "received" or "ready".' }),
    stageId: id.nullable(),
    name: z.string(),
    orders: z.int(),
    unlisted: z.int().meta({ description: 'How many of its orders lie beyond `depth`.' }),
    averageHours: z.number().nullable(),
  })
  .meta({ id: 'BoardColumn' });

export const readBoard = operation({
  method: 'get',
  path: '/board',
  summary: 'Open orders by column, the most urgent first',
  roles: staff,
  query: orderFilters.extend({
    depth: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(limits.boardDepth, `A column lists at most ${limits.boardDepth} orders.`)
      .default(20)
      .meta({ description: 'How many orders to list of each column.' }),
  }),
  result: z
    .object({ columns: z.array(boardColumn), items: z.array(orderSummary) })
    .meta({ id: 'Board' }),
});

import { z } from 'zod';
import { allDifferent, queryList, reference } from '../inputs';
import { limits } from '../limits';
import { id } from '../outputs';
import { seenVersion } from './order-inputs';

const [noneChosen, listedTwice] = ['Choose at least one order.', 'List each order once.'];

export const ordersToPrint = z.object({
  ids: queryList(reference())
    .refine((ids) => ids.length > 0, noneChosen)
    .refine(allDifferent, listedTwice),
});

export const ordersAsSeen = z.object({
  orders: z
    .array(z.object({ id: reference(), ...seenVersion }))
    .min(1, noneChosen)
    .max(limits.ordersAtOnce, `Choose at most ${limits.ordersAtOnce} orders at a time.`)
    .refine((orders) => allDifferent(orders.map((order) => order.id)), listedTwice),
});

const named = { id, number: z.int() };

export const selectionOutcome = z
  .object({
    done: z.array(z.object({ ...named, version: z.int() })),
    refused: z.array(z.object({ ...named, code: z.string(), reason: z.string() })),
  })
  .meta({ id: 'SelectionOutcome' });

import type { ordersAsSeen, selectionOutcome } from '@pontiva/contract/schemas/selections';
import { orders } from '@pontiva/database/schema/orders';
import { asc, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext, WriteContext } from '../../core/context';
import { Refusal, refuse } from '../../core/refusal';
import { changeableOrder, orderById, type OrderRecord } from '../orders/changes';
import { orderSummaries, type OrderSummaryView } from '../orders/views';

type Outcome = z.input<typeof selectionOutcome>;

/** Every one of these orders, by number. */
export async function selectedOrders(
  context: LabContext,
  ids: string[],
): Promise<OrderSummaryView[]> {
  const selected = await orderSummaries(context, inArray(orders.id, ids), [asc(orders.number)]);
  if (selected.length < ids.length) throw refuse.missing('order');
  return selected;
}

/**
 * A handler that changes each order as the caller saw it. An order whose state forbids the change
 * is named and passed over, so `act` must find that out before it writes anything.
 */
export function onEachOrder<Body extends z.output<typeof ordersAsSeen>>(
  act: (context: WriteContext, order: OrderRecord, body: Body) => Promise<OrderRecord>,
): (context: WriteContext, input: { body: Body }) => Promise<Outcome> {
  return async (context, { body }) => {
    const outcome: Outcome = { done: [], refused: [] };
    for (const { id, version } of body.orders) {
      try {
        outcome.done.push(await act(context, await changeableOrder(context, id, version), body));
      } catch (error) {
        if (!(error instanceof Refusal) || error.status !== 409) throw error;
        const { number } = await orderById(context, id);
        outcome.refused.push({ id, number, code: error.code, reason: error.message });
      }
    }
    return outcome;
  };
}

import type { WriteContext } from '../../core/context';
import { changeableOrder, type OrderRecord } from './changes';
import { wholeOrder, type OrderView } from './views';

/** A handler that changes the order as the caller saw it, and answers with the order that results. */
export function onOrder<Body extends { version: number }>(
  act: (context: WriteContext, order: OrderRecord, body: Body) => Promise<OrderRecord>,
): (context: WriteContext, input: { params: { id: string }; body: Body }) => Promise<OrderView> {
  return async (context, { params, body }) => {
    const { id } = await act(
      context,
      await changeableOrder(context, params.id, body.version),
      body,
    );
    return wholeOrder(context, id);
  };
}

import * as api from '@pontiva/contract/operations/orders';
import { onOrder } from '../features/orders/acting';
import { assign } from '../features/orders/assignment';
import { edit } from '../features/orders/editing';
import { place } from '../features/orders/intake';
import { openOrderCounts, ordersPage } from '../features/orders/listing';
import { move, moveToStage, undoMove } from '../features/orders/moves';
import { cancel, deliver, hold, resume } from '../features/orders/statuses';
import { wholeOrder } from '../features/orders/views';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listOrders, (context, { query }) => ordersPage(context, query)),
  read(api.countOrders, (context, { query }) => openOrderCounts(context, query)),
  read(api.readOrder, (context, { params }) => wholeOrder(context, params.id)),
  write(api.placeOrder, async (context, { body }) =>
    wholeOrder(context, (await place(context, body)).id),
  ),
  write(api.editOrder, onOrder(edit)),
  write(
    api.advanceOrder,
    onOrder((context, order) => move(context, order, { kind: 'advance' })),
  ),
  write(api.moveOrder, onOrder(moveToStage)),
  write(api.undoOrderMove, onOrder(undoMove)),
  write(
    api.assignOrder,
    onOrder((context, order, { assigneeId }) => assign(context, order, assigneeId)),
  ),
  write(
    api.holdOrder,
    onOrder((context, order, { reason, dueDate }) => hold(context, order, reason, { dueDate })),
  ),
  write(
    api.resumeOrder,
    onOrder((context, order, { dueDate }) => resume(context, order, dueDate)),
  ),
  write(
    api.cancelOrder,
    onOrder((context, order, { reason }) => cancel(context, order, reason)),
  ),
  write(api.deliverOrder, onOrder(deliver)),
];

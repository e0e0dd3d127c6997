import { z } from 'zod';
import { calendarDay, optionalNote, paging, reference, requiredText } from '../inputs';
import { everyRole, operation, staff } from '../operation';
import { pageOf } from '../outputs';
import { orderDraft, orderFilters, orderSort, seenVersion } from '../schemas/order-inputs';
import { orderSummary, orderView } from '../schemas/order-views';

const asSeen = z.object(seenVersion);
const byStaff = { method: 'post', roles: staff, body: asSeen, result: orderView } as const;

export const listOrders = operation({
  method: 'get',
  path: '/orders',
  summary: 'Orders, the newest first unless sorted',
  roles: everyRole,
  query: orderFilters.extend({
    sort: orderSort.default('-number'),
    ...paging,
  }),
  result: pageOf(orderSummary),
});

export const countOrders = operation({
  method: 'get',
  path: '/orders/counts',
  summary: 'How many open orders meet the filters',
  roles: everyRole,
  query: orderFilters,
  result: z
    .object({
      open: z.int(),
      overdue: z.int(),
      dueSoon: z.int(),
      ready: z.int(),
      needsDetails: z.int(),
      everOrdered: z.boolean().meta({ description: 'Whether the caller has any order at all.' }),
    })
    .meta({ id: 'OrderCounts' }),
});

export const readOrder = operation({
  method: 'get',
  path: '/orders/{id}',
  summary: 'One order, whole',
  roles: everyRole,
  result: orderView,
});

export const placeOrder = operation({
  method: 'post',
  path: '/orders',
  summary: 'Take a new order',
  roles: everyRole,
  body: orderDraft,
  result: orderView,
  creates: true,
});

export const editOrder = operation({
  ...byStaff,
  method: 'patch',
  path: '/orders/{id}',
  summary: 'Change an order that is not final',
  body: orderDraft.partial().extend(seenVersion),
});

export const advanceOrder = operation({
  ...byStaff,
  path: '/orders/{id}/advance',
  summary: 'Move it to its next stage, or from the last to ready',
});

export const moveOrder = operation({
  ...byStaff,
  path: '/orders/{id}/move',
  summary: 'Move it to any stage on its route',
  body: asSeen.extend({ stageId: reference('Choose a stage.') }),
});

export const undoOrderMove = operation({
  ...byStaff,
  path: '/orders/{id}/undo',
  summary: 'Take back a move of the last minute',
});

export const assignOrder = operation({
  ...byStaff,
  path: '/orders/{id}/assign',
  summary: 'Give it to a member of staff, or to nobody',
  body: asSeen.extend({ assigneeId: reference().nullable() }),
});

export const holdOrder = operation({
  ...byStaff,
  path: '/orders/{id}/hold',
  summary: 'Put it on hold, with a reason that the clinic can read',
  body: asSeen.extend({
    reason: requiredText(500, 'Say why it is on hold.'),
    dueDate: calendarDay.optional(),
  }),
});

export const resumeOrder = operation({
  ...byStaff,
  path: '/orders/{id}/resume',
  summary: 'Take it off hold',
  body: asSeen.extend({ dueDate: calendarDay.optional() }),
});

export const cancelOrder = operation({
  ...byStaff,
  roles: everyRole,
  path: '/orders/{id}/cancel',
  summary: 'Cancel it. A client user may only while it is received',
  body: asSeen.extend({ reason: optionalNote(500) }),
});

export const deliverOrder = operation({
  ...byStaff,
  path: '/orders/{id}/deliver',
  summary: 'Deliver a ready order, which makes its receivable',
});

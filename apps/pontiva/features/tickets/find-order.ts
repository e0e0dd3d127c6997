import { orderIdOnTicket } from '@pontiva/domain/tickets';
import type { Order, OrderSummary } from '@pontiva/queries/models';
import { getReadOrderQueryKey, listOrders, readOrder } from '@pontiva/queries/orders';
import { onlineManager } from '@tanstack/react-query';
import { queryCache } from '@/lib/cache/client';
import { listedOrder, listedOrders } from '@/lib/cache/orders';
import { explain, problemOf, wentUnanswered } from '@/lib/problems';

/** The order, or a sentence that says why there is none. */
export type Finding = OrderSummary | string;

function savedOrder(orderId: string): Finding {
  const copies = [
    listedOrder(orderId),
    queryCache.getQueryData<Order>(getReadOrderQueryKey(orderId)),
  ];
  const [newest] = copies
    .filter((copy) => copy !== undefined)
    .sort((one, other) => other.version - one.version);
  return newest ?? 'That order is not saved on this device. Read it again when you reconnect.';
}

/** A tray or a reference could also match an order that this device does not have. */
function savedOrderNumbered(typed: string): Finding {
  if (!typed.startsWith('#')) return "You are offline. Type the order's number with its #.";
  return savedOrder(listedOrders().find(({ number }) => `#${number}` === typed)?.id ?? '');
}

export async function orderOnTicket(code: string): Promise<Finding> {
  const orderId = orderIdOnTicket(code);
  if (!orderId) return 'That code is not a work ticket.';
  if (!onlineManager.isOnline()) return savedOrder(orderId);
  return readOrder(orderId).catch((error: unknown) => {
    if (wentUnanswered(error)) return savedOrder(orderId);
    return problemOf(error)?.status === 404 ? "That ticket is not this lab's." : explain(error);
  });
}

/** What a desk scanner typed, or a number, tray or reference typed by hand. */
export async function orderTypedAs(q: string): Promise<Finding> {
  if (orderIdOnTicket(q)) return orderOnTicket(q);
  if (!onlineManager.isOnline()) return savedOrderNumbered(q);
  return listOrders({ q, exact: true, limit: 2 }).then(({ items: [match, another] }) => {
    if (another) return `Several orders match "${q}". Type the number with its #.`;
    return match ?? `No order matches "${q}".`;
  }, explain);
}

import type { Order, OrderSummary } from '@pontiva/queries/models';
import { getReadOrderQueryKey } from '@pontiva/queries/orders';
import type { Query } from '@tanstack/react-query';
import { queryCache } from './client';
import { itemsIn, readBehind, withEachItem, type CachedList } from './reads';

export type OrderRows = CachedList<OrderSummary>;

/** The reads whose items are orders, chosen by the order filters. */
export const listsOrders = (path: string): boolean => path === '/orders' || path === '/board';

const cachedAt = (wanted: (path: string) => boolean): Query[] =>
  queryCache
    .getQueryCache()
    .findAll({ predicate: (query) => wanted(readBehind(query.queryKey).path) });

/** The rows of every cached list. An order may be among them several times, and in several versions. */
export const listedOrders = (): OrderSummary[] =>
  cachedAt(listsOrders).flatMap(({ queryKey }) =>
    itemsIn(queryCache.getQueryData<OrderRows>(queryKey)),
  );

/** The newest row that any cached list has of the order. */
export function listedOrder(orderId: string): OrderSummary | undefined {
  return listedOrders()
    .filter(({ id }) => id === orderId)
    .sort((one, other) => other.version - one.version)[0];
}

/** Keeps the order that a write answered with, so that the next step carries the new version. */
export function cacheOrder(order: Order): void {
  queryCache.setQueryData<Order>(getReadOrderQueryKey(order.id), (cached) =>
    cached && cached.version > order.version ? undefined : order,
  );
}

function revise<Data>(query: Query, revised: (data: Data) => Data): void {
  const apply = (): void => {
    const { isInvalidated, dataUpdatedAt } = query.state;
    queryCache.setQueryData<Data>(query.queryKey, (data) => data && revised(data), {
      updatedAt: dataUpdatedAt,
    });
    if (isInvalidated) query.invalidate();
  };
  apply();
  // A read under way may bring the old row back.
  if (query.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
}

/** Brings every older cached copy of the order up to `version`. */
export function patchOrder(
  { id, version }: Pick<OrderSummary, 'id' | 'version'>,
  changes: (order: OrderSummary) => Partial<OrderSummary>,
): void {
  const patched = (order: OrderSummary): OrderSummary =>
    order.id === id && order.version < version ? { ...order, ...changes(order), version } : order;
  for (const query of cachedAt(listsOrders))
    revise<OrderRows>(query, (list) => withEachItem(list, patched));
  for (const query of cachedAt((path) => path === `/orders/${id}`)) revise(query, patched);
}

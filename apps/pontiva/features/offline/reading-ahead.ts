import { minuteMs } from '@pontiva/domain/calendar';
import { isUnfinished } from '@pontiva/domain/deadlines';
import { getListCommentsInfiniteQueryOptions } from '@pontiva/queries/comments';
import type { OrderSummary } from '@pontiva/queries/models';
import { getReadOrderQueryOptions } from '@pontiva/queries/orders';
import { onlineManager, type QueryKey } from '@tanstack/react-query';
import { queryCache } from '@/lib/cache/client';
import { listsOrders, type OrderRows } from '@/lib/cache/orders';
import { pagedAfresh } from '@/lib/cache/paging';
import { itemsIn, readBehind } from '@/lib/cache/reads';

const mostOrders = 25;
const quietMs = 1000;
const goodEnoughMs = 30 * minuteMs;

const isOld = (key: QueryKey): boolean =>
  Date.now() - (queryCache.getQueryState(key)?.dataUpdatedAt ?? 0) > goodEnoughMs;

async function readWhole({ id, version }: OrderSummary): Promise<void> {
  const order = getReadOrderQueryOptions(id);
  const thread = getListCommentsInfiniteQueryOptions(id, { newestFirst: true }, pagedAfresh);
  const behind = (queryCache.getQueryData(order.queryKey)?.version ?? 0) < version;
  await Promise.all([
    (behind || isOld(order.queryKey)) && queryCache.prefetchQuery(order),
    isOld(thread.queryKey) && queryCache.prefetchInfiniteQuery(thread),
  ]);
}

/**
 * Reads the first unfinished orders of each list that a technician opens, their own before the
 * others and one at a time, so that those open whole with no signal.
 */
export function keepReadingAhead(memberId: string): () => void {
  let start: ReturnType<typeof setTimeout> | undefined;
  let toRead: OrderSummary[] = [];

  async function readOn(): Promise<void> {
    let row: OrderSummary | undefined;
    while (onlineManager.isOnline() && (row = toRead.shift())) await readWhole(row);
  }

  const stopWatching = queryCache.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    const key = event.query.queryKey as QueryKey;
    if (!listsOrders(readBehind(key).path)) return;
    const isOwn = (row: OrderSummary): number => Number(row.assigneeId === memberId);
    const listed = itemsIn(queryCache.getQueryData<OrderRows>(key));
    const ownLeft = toRead.filter((row) => isOwn(row) && !listed.some(({ id }) => id === row.id));
    toRead = [...ownLeft, ...listed]
      .filter(({ status }) => isUnfinished(status))
      .sort((one, other) => isOwn(other) - isOwn(one))
      .slice(0, mostOrders);
    clearTimeout(start);
    start = setTimeout(readOn, quietMs);
  });
  return () => {
    stopWatching();
    clearTimeout(start);
    toRead = [];
  };
}

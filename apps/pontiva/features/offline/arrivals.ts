// The server's reply enters the cache before the change leaves the outbox, so nothing flickers.
import type { Day } from '@pontiva/domain/calendar';
import { getListCommentsInfiniteQueryKey } from '@pontiva/queries/comments';
import type { Order, OrderComment } from '@pontiva/queries/models';
import { getReadOrderQueryKey } from '@pontiva/queries/orders';
import { notifyManager, type InfiniteData } from '@tanstack/react-query';
import { queryCache } from '@/lib/cache/client';
import { cacheOrder, listedOrder } from '@/lib/cache/orders';
import { markStale } from '@/lib/cache/staleness';
import { followOrder } from '@/lib/live/order-changes';

export async function cacheOwnMove(order: Order, today: Day): Promise<void> {
  const { id, version, status, stageId, stageName, assigneeId, assigneeName } = order;

  const known = listedOrder(id) ?? queryCache.getQueryData<Order>(getReadOrderQueryKey(id));
  // As a rule the socket has brought the news already.
  if (!known || known.version < version) {
    const fields = { id, version, status, stageId, stageName, assigneeId, assigneeName };
    followOrder({ ...fields, change: 'moved', before: known }, today);
  }
  cacheOrder(order);
  // Screens hear of it a task later. Until then, a tap would move on from the stage before.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

export function cacheOwnComment(comment: OrderComment): void {
  queryCache.setQueryData<InfiniteData<{ items: OrderComment[] }>>(
    getListCommentsInfiniteQueryKey(comment.orderId, { newestFirst: true }),
    (thread) => {
      if (!thread || thread.pages.some(({ items }) => items.some(({ id }) => id === comment.id)))
        return undefined;
      const pages = thread.pages.map((page, place) =>
        place === 0 ? { ...page, items: [comment, ...page.items] } : page,
      );
      return { ...thread, pages };
    },
  );
  markStale(({ path }) => path === `/orders/${comment.orderId}/comments`);
}

import type { Order } from '@pontiva/queries/models';
import { getReadOrderQueryKey } from '@pontiva/queries/orders';
import { queryCache } from '@/lib/cache/client';
import { useIsOnline } from '@/lib/connection';
import { useHasQueuedMove } from '../offline/moves';

/** Shows a write's answer at once, so that the next step carries the new version. */
export function showOrder(order: Order): void {
  queryCache.setQueryData(getReadOrderQueryKey(order.id), order);
}

export const showingResult = { mutation: { onSuccess: showOrder } };

/** Only moves are queued. Any other change needs the server to have the order as it is shown. */
export function useIsInStep({ id }: { id: string }): boolean {
  const [online, queued] = [useIsOnline(), useHasQueuedMove(id)];
  return online && !queued;
}

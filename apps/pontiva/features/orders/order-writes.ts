import type { Order, OrderSummary } from '@pontiva/queries/models';
import { useState } from 'react';
import { cacheOrder } from '@/lib/cache/orders';
import { useIsOnline } from '@/lib/connection';
import { dropToastOn } from '@/lib/feedback';
import { problemOf } from '@/lib/problems';
import { moveTopic, useHasQueuedMove } from '../offline/moves';

/** Shows the order as a write left it. After any change, its last move can't be undone. */
export function showResult(order: Order): void {
  cacheOrder(order);
  dropToastOn(moveTopic(order.id));
}

export const showingResult = { mutation: { onSuccess: showResult } };

type SendAsSeen = <Body>(
  write: (id: string, body: NoInfer<Body> & { version: number }) => Promise<Order>,
  body: Body,
) => Promise<Order>;

/**
 * For a form whose write takes a version. It gives the one that the form opened on, and
 * the latest only once the person has been told that someone else changed the order.
 */
export function useSendAsSeen(order: OrderSummary): SendAsSeen {
  const [versionAtFirst] = useState(order.version);
  const [told, setTold] = useState(false);
  return async (write, body) => {
    try {
      const result = await write(order.id, {
        ...body,
        version: told ? order.version : versionAtFirst,
      });
      showResult(result);
      return result;
    } catch (error) {
      if (problemOf(error)?.code === 'stale_version') setTold(true);
      throw error;
    }
  };
}

/** Only moves are queued. Any other change needs the server to have the order as it is shown. */
export function useIsInStep({ id }: { id: string }): boolean {
  const [online, queued] = [useIsOnline(), useHasQueuedMove(id)];
  return online && !queued;
}

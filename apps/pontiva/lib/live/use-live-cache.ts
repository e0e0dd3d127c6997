import { useEffect, useRef } from 'react';
import { markStale } from '../cache/staleness';
import { useFormats } from '../format';
import { lookForRelease } from '../release';
import { useLiveEvent } from './events';
import { followOrder } from './order-changes';
import { keepSocketOpen } from './socket';

function markStaleUnder(...prefixes: string[]): void {
  markStale(({ path }) => prefixes.some((prefix) => path.startsWith(prefix)));
}

function catchUp(): void {
  markStale();
  // A release restarts the server, which ends every socket.
  void lookForRelease();
}

/** Keeps every cached read in step with the server. */
export function useLiveCache(): void {
  const { today } = useFormats();
  useEffect(() => keepSocketOpen(catchUp), []);
  useLiveEvent('order:stage', (news) => followOrder(news, today));
  useLiveEvent('comment:new', ({ orderId }) => markStaleUnder(`/orders/${orderId}/comments`));
  useLiveEvent('notification:new', () => markStaleUnder('/notifications'));
  useLiveEvent('records:changed', ({ paths }) => markStaleUnder(...paths));

  // At the lab's midnight orders fall overdue, and no event says so.
  const firstDay = useRef(today);
  useEffect(() => {
    if (today !== firstDay.current) markStale();
  }, [today]);
}

import { limits } from '@pontiva/contract/limits';
import type { OrderSummary } from '@pontiva/queries/models';
import { useState } from 'react';
import { flashToast } from '@/lib/feedback';

export interface OrderSelection {
  orders: OrderSummary[];
  has: (order: OrderSummary) => boolean;
  set: (orders: OrderSummary[], selected: boolean) => void;
  /** On a phone the tick boxes show only once this is on. */
  begun: boolean;
  begin: () => void;
  end: () => void;
}

/** Ticked orders stay ticked through searches and filters, so that they can be gathered one by one. */
export function useOrderSelection(listed: OrderSummary[]): OrderSelection {
  const [ticked, setTicked] = useState<OrderSummary[]>();
  const ids = new Set(ticked?.map(({ id }) => id));

  function set(orders: OrderSummary[], selected: boolean): void {
    const others = (ticked ?? []).filter(({ id }) => !orders.some((order) => order.id === id));
    const next = selected ? [...others, ...orders] : others;
    if (next.length > limits.ordersAtOnce)
      flashToast({ text: `You can select ${limits.ordersAtOnce} orders at a time.` });
    setTicked(next.length > 0 ? next.slice(0, limits.ordersAtOnce) : undefined);
  }

  return {
    orders: ticked?.map((order) => listed.find(({ id }) => id === order.id) ?? order) ?? [],
    has: ({ id }) => ids.has(id),
    set,
    begun: ticked !== undefined,
    begin: () => setTicked([]),
    end: () => setTicked(undefined),
  };
}

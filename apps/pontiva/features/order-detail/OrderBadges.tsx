import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { DueBadge, RushBadge } from '../orders/DueBadge';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { RemakeBadge } from '../orders/WorkBadges';

/** The status, and whatever makes the order urgent. */
export function OrderBadges({ order }: { order: OrderSummary }): ReactNode {
  return (
    <>
      <OrderStatusBadge order={order} />
      <DueBadge ifPressing order={order} />
      <RushBadge order={order} />
      <RemakeBadge order={order} />
    </>
  );
}

import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { DueBadge, RushBadge } from '../orders/DueBadge';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';

/** The status, and whatever makes the order urgent. */
export function OrderBadges({ order }: { order: OrderSummary }): ReactNode {
  return (
    <>
      <OrderStatusBadge order={order} />
      <DueBadge ifPressing order={order} />
      <RushBadge order={order} />
      {order.parentLink === 'remake' && <Badge icon="refresh" label="Remake" />}
    </>
  );
}

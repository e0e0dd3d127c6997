import { fallsDueSoon, runsLate } from '@pontiva/domain/deadlines';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useFormats } from '@/lib/format';
import { DueBadge, RushBadge } from '../orders/DueBadge';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';

/** The status, and whatever makes the order urgent. */
export function OrderBadges({ order }: { order: OrderSummary }): ReactNode {
  const { today } = useFormats();
  return (
    <>
      <OrderStatusBadge order={order} />
      {(runsLate(order, today) || fallsDueSoon(order, today)) && <DueBadge order={order} />}
      <RushBadge order={order} />
      {order.parentLink === 'remake' && <Badge icon="refresh" label="Remake" />}
    </>
  );
}

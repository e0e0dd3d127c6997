import { daysFromTo } from '@pontiva/domain/calendar';
import { fallsDueSoon, runsLate } from '@pontiva/domain/deadlines';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { counted, dotted, useFormats } from '@/lib/format';
import { useRisk, type DatedOrder } from '../forecast/use-risk';

interface DueBadgeOptions {
  order: DatedOrder;
  /** Shows nothing for an order that has time in hand. */
  ifPressing?: boolean;
}

/** "2 days late", "At risk", "Due today", or the date. It stays right in a list cached yesterday. */
export function DueBadge({ order, ifPressing }: DueBadgeOptions): ReactNode {
  const [{ today, day }, risk] = [useFormats(), useRisk(order)];
  const daysLeft = daysFromTo(today, order.dueDate);
  if (runsLate(order, today))
    return <Badge tone="alarm" icon="alert-circle" label={`${counted(-daysLeft, 'day')} late`} />;
  if (risk) {
    const due = daysLeft === 0 ? 'today' : day(order.dueDate);
    return <Badge tone="caution" icon="trending-up" label={dotted('At risk', due)} />;
  }
  if (!fallsDueSoon(order, today)) return !ifPressing && <Badge label={day(order.dueDate)} />;
  return (
    <Badge
      tone="caution"
      icon="time"
      label={['Due today', 'Tomorrow'][daysLeft] ?? day(order.dueDate)}
    />
  );
}

export function RushBadge({ order }: { order: Pick<OrderSummary, 'rush'> }): ReactNode {
  return order.rush ? <Badge tone="alarm" icon="flash" label="Rush" /> : null;
}

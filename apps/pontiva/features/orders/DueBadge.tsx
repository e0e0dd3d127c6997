import { daysFromTo } from '@pontiva/domain/calendar';
import { fallsDueSoon, runsLate } from '@pontiva/domain/deadlines';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { counted, useFormats } from '@/lib/format';

/** "2 days late", "Due today", "Tomorrow", or the date. It stays right in a list cached yesterday. */
export function DueBadge({
  order,
}: {
  order: Pick<OrderSummary, 'status' | 'dueDate'>;
}): ReactNode {
  const { today, day } = useFormats();
  const daysLeft = daysFromTo(today, order.dueDate);
  if (runsLate(order, today))
    return <Badge tone="alarm" icon="alert-circle" label={`${counted(-daysLeft, 'day')} late`} />;
  if (!fallsDueSoon(order, today)) return <Badge label={day(order.dueDate)} />;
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

import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { capitalised } from '@/lib/format';
import { teethOfWork } from './order-words';

export function RemakeBadge({ order }: { order: OrderSummary }): ReactNode {
  if (order.needsCharge) return <Badge tone="caution" icon="refresh" label="Needs charge" />;
  return order.parentLink === 'remake' && <Badge icon="refresh" label="Remake" />;
}

/** The teeth and shades, and whether the work is being made again. */
export function WorkBadges({ order }: { order: OrderSummary }): ReactNode {
  const teeth = capitalised(teethOfWork(order));
  const shades = [...new Set(order.lines.flatMap(({ shade }) => shade ?? []))].join(', ');
  return (
    <>
      {teeth ? <Badge label={teeth} /> : null}
      {shades ? <Badge label={shades} /> : null}
      <RemakeBadge order={order} />
    </>
  );
}

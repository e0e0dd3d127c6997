import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Flex';
import type { TableColumn } from '@/components/ui/Table';
import { dotted, useFormats } from '@/lib/format';
import { RushBadge } from '../orders/DueBadge';
import { orderTitle, workInWords } from '../orders/order-words';
import { OrderHeadline } from '../orders/OrderHeadline';
import { RemakeBadge } from '../orders/WorkBadges';

function WhenDue({ order: { dueDate } }: { order: OrderSummary }): ReactNode {
  const { today, day } = useFormats();
  if (dueDate < today) return <Badge tone="alarm" label={`Was due ${day(dueDate)}`} />;
  return dueDate === today ? (
    <Badge tone="caution" label="Due today" />
  ) : (
    <Badge label={day(dueDate)} />
  );
}

/** An order on the round, in one cell. */
export const phoneColumns: TableColumn<OrderSummary>[] = [
  {
    title: 'Order',
    cell: (order) => (
      <Column grow gap={2} style={{ paddingVertical: 8 }}>
        <OrderHeadline order={order}>
          <RushBadge order={order} />
          <RemakeBadge order={order} />
          <WhenDue order={order} />
        </OrderHeadline>
        <AppText variant="caption" paint="softInk" numberOfLines={2}>
          {dotted(order.tray && `Tray ${order.tray}`, workInWords(order))}
        </AppText>
      </Column>
    ),
  },
];

export const tableColumns: TableColumn<OrderSummary>[] = [
  {
    title: 'Order',
    share: 3,
    cell: (order) => (
      <AppText variant="strong" numberOfLines={1}>
        {orderTitle(order)}
      </AppText>
    ),
  },
  {
    title: 'Work',
    share: 6,
    cell: (order) => (
      <>
        <AppText numberOfLines={1}>{workInWords(order)}</AppText>
        <RushBadge order={order} />
        <RemakeBadge order={order} />
      </>
    ),
  },
  { title: 'Tray', share: 2, cell: ({ tray }) => tray && `Tray ${tray}` },
  { title: 'Due', width: 112, numeric: true, cell: (order) => <WhenDue order={order} /> },
];

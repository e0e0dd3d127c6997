import { runsLate } from '@pontiva/domain/deadlines';
import type { Role } from '@pontiva/domain/vocabulary';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import type { TableColumn } from '@/components/ui/Table';
import { dotted, type Formats } from '@/lib/format';
import { RiskReason } from '../forecast/RiskReason';
import { DueBadge, RushBadge } from './DueBadge';
import { workInWords } from './order-words';
import { OrderStatusBadge } from './OrderStatusBadge';
import { RemakeBadge } from './WorkBadges';

function ClientAndWork({ order }: { order: OrderSummary }): ReactNode {
  return (
    <Column grow gap={0} style={{ paddingVertical: 4 }}>
      <AppText numberOfLines={1}>{order.clientName}</AppText>
      <AppText variant="caption" paint={order.rush ? 'alarm' : 'softInk'} numberOfLines={1}>
        {dotted(order.rush && 'Rush', order.needsCharge && 'Needs charge', workInWords(order))}
      </AppText>
    </Column>
  );
}

/** A lab may go on from its own numbers, of up to nine digits. */
export const numberColumnWidth = (orders: { number: number }[]): number =>
  orders.reduce((widest, { number }) => Math.max(widest, 10 * `#${number}`.length), 68);

/** The columns of a table of orders, less those that the role is not sent or that lack room. */
export function orderColumns(
  role: Role,
  { today, money }: Formats,
  roomy = true,
  numberWidth = numberColumnWidth([]),
): TableColumn<OrderSummary>[] {
  const columns: (TableColumn<OrderSummary> | false)[] = [
    {
      title: 'Order',
      width: numberWidth,
      sortBy: 'number',
      cell: (order) => (
        <AppText variant="strong" paint={runsLate(order, today) ? 'alarm' : 'ink'}>
          #{order.number}
        </AppText>
      ),
    },
    role !== 'client' && {
      title: 'Client',
      share: roomy ? 4 : 5,
      sortBy: 'clientName',
      cell: (order) => (roomy ? order.clientName : <ClientAndWork order={order} />),
    },
    {
      title: 'Patient ref',
      share: 3,
      sortBy: 'patientRef',
      cell: (order) => (
        <AppText paint="softInk" numberOfLines={1}>
          {order.patientRef}
        </AppText>
      ),
    },
    (roomy || role === 'client') && {
      title: 'Work',
      share: 6,
      cell: (order) => (
        <Column grow gap={0} style={{ paddingVertical: 4 }}>
          <Row gap={4}>
            <AppText numberOfLines={1} paint={order.units === 0 ? 'caution' : 'ink'}>
              {workInWords(order)}
            </AppText>
            <RushBadge order={order} />
            <RemakeBadge order={order} />
          </Row>
          <RiskReason order={order} />
        </Column>
      ),
    },
    {
      title: 'Stage',
      width: roomy ? 132 : 104,
      cell: (order) =>
        order.status === 'in_production' && order.stageName ? (
          <Badge tone="working" label={order.stageName} />
        ) : (
          <OrderStatusBadge order={order} />
        ),
    },
    { title: 'Due', width: 128, sortBy: 'dueDate', cell: (order) => <DueBadge order={order} /> },
    role !== 'client' && {
      title: 'Assignee',
      width: 64,
      lesser: role === 'admin',
      cell: ({ assigneeName }) => (assigneeName ? <Avatar name={assigneeName} /> : null),
    },
    role !== 'technician' && {
      title: 'Total',
      width: 80,
      numeric: true,
      sortBy: 'total',
      amountOf: ({ total }) => total,
      cell: ({ total, units }) => (total && units > 0 ? money(total) : null),
    },
  ];
  return columns.filter((column) => column !== false);
}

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

function ClientAndWork({ order }: { order: OrderSummary }): ReactNode {
  return (
    <Column grow gap={0} style={{ paddingVertical: 4 }}>
      <AppText numberOfLines={1}>{order.clientName}</AppText>
      <AppText variant="caption" paint={order.rush ? 'alarm' : 'softInk'} numberOfLines={1}>
        {dotted(order.rush && 'Rush', workInWords(order))}
      </AppText>
    </Column>
  );
}

/** The columns of a table of orders, less those that the role is not sent or that lack room. */
export function orderColumns(
  role: Role,
  { today, money }: Formats,
  roomy = true,
): TableColumn<OrderSummary>[] {
  const columns: (TableColumn<OrderSummary> | false)[] = [
    {
      title: 'Order',
      width: 68,
      sortBy: 'number',
      cell: (order) => (
        <AppText variant="strong" paint={runsLate(order, today) ? 'alarm' : 'ink'}>
          #{order.number}
        </AppText>
      ),
    },
    role !== 'client' && {
      title: 'Client',
      share: roomy ? 4 : 6,
      cell: (order) => (roomy ? order.clientName : <ClientAndWork order={order} />),
    },
    {
      title: 'Patient ref',
      share: 3,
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
      title: 'With',
      width: 36,
      cell: ({ assigneeName }) => (assigneeName ? <Avatar name={assigneeName} /> : null),
    },
    role !== 'technician' && {
      title: 'Total',
      width: 100,
      numeric: true,
      cell: ({ total, units }) => (total && units > 0 ? money(total) : null),
    },
  ];
  return columns.filter((column) => column !== false);
}

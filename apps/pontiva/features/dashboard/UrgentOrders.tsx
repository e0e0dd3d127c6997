import { lastDueSoonDay } from '@pontiva/domain/deadlines';
import { unfinishedStatuses } from '@pontiva/domain/vocabulary';
import type { LabOverview, OrderSummary } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ItemRow } from '@/components/ui/Rows';
import { TableLine, type TableColumn } from '@/components/ui/Table';
import { useFormats, type Formats } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { openOrder } from '../orders/open-order';
import { orderColumns } from '../orders/order-columns';
import { OrderCard } from '../orders/OrderCard';
import { OrderDashes } from '../orders/OrderDashes';

const sectionTitle = 'Needs attention';

const progressColumn: TableColumn<OrderSummary> = {
  title: 'Progress',
  share: 3,
  cell: (order) => (
    <Column grow style={{ paddingRight: 12 }}>
      <OrderDashes order={order} />
    </Column>
  ),
};

/** The orders list's own columns, with how far each order has come in place of what it costs. */
function urgentColumns(formats: Formats): TableColumn<OrderSummary>[] {
  return orderColumns('technician', formats).flatMap((column) =>
    column.title === 'Stage' ? [progressColumn, column] : column,
  );
}

export function UrgentOrders({ overview }: { overview: LabOverview }): ReactNode {
  const [formats, wide] = [useFormats(), useIsWide()];
  const { today, urgentOrders, overdueOrders, dueSoonOrders } = overview;
  if (urgentOrders.length === 0) {
    return (
      <Card flush title={sectionTitle}>
        <ItemRow
          icon="checkmark-done-outline"
          title="All on time"
          caption="No order is late or due in the next 48 hours."
        />
      </Card>
    );
  }
  const seeAll = (
    <Button
      kind="plain"
      label={`See all ${(overdueOrders + dueSoonOrders).toLocaleString()}`}
      onPress={() =>
        router.push(
          `/orders?status=${unfinishedStatuses.join()}&dueTo=${lastDueSoonDay(today)}&sort=dueDate`,
        )
      }
    />
  );
  const columns = urgentColumns(formats);
  return wide ? (
    <Card flush title={sectionTitle} action={seeAll}>
      {urgentOrders.map((order) => (
        <TableLine key={order.id} columns={columns} item={order} onPress={() => openOrder(order)} />
      ))}
    </Card>
  ) : (
    <Column role="region" aria-label={sectionTitle} gap={8}>
      <Row justify="space-between" style={{ marginVertical: -4 }}>
        <Heading>{sectionTitle}</Heading>
        {seeAll}
      </Row>
      {urgentOrders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
    </Column>
  );
}

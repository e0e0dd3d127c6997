import type { OrderSummary } from '@pontiva/queries/models';
import { useCountOrders, useListOrders } from '@pontiva/queries/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Unloaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { TableLine, type TableColumn } from '@/components/ui/Table';
import { useFormats, type Formats } from '@/lib/format';
import { useIsPhone, useIsRoomy } from '@/lib/theme';
import { useAtRiskCount } from '../forecast/use-risk';
import { openOrder } from '../orders/open-order';
import { numberColumnWidth, orderColumns } from '../orders/order-columns';
import { OrderCard } from '../orders/OrderCard';
import { OrderDashes } from '../orders/OrderDashes';

const sectionTitle = 'Needs attention';
const pressing = { open: true, needsAttention: true };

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
function urgentColumns(
  orders: OrderSummary[],
  formats: Formats,
  roomy: boolean,
): TableColumn<OrderSummary>[] {
  return orderColumns('technician', formats, roomy, numberColumnWidth(orders)).flatMap((column) =>
    roomy && column.title === 'Stage' ? [progressColumn, column] : column,
  );
}

function ListLinks(): ReactNode {
  const [all, atRisk] = [useCountOrders(pressing).data?.open, useAtRiskCount()];
  return (
    <Row gap={0}>
      {atRisk ? (
        <Button
          kind="plain"
          label={`At risk ${atRisk.toLocaleString()}`}
          onPress={() => router.push('/orders?atRisk=true')}
        />
      ) : null}
      <Button
        kind="plain"
        label={all ? `See all ${all.toLocaleString()}` : 'See all'}
        onPress={() => router.push('/orders?needsAttention=true')}
      />
    </Row>
  );
}

export function UrgentOrders(): ReactNode {
  const [formats, phone, roomy] = [useFormats(), useIsPhone(), useIsRoomy()];
  const firstFew = useListOrders({ ...pressing, sort: 'dueDate', limit: 5 });
  const urgentOrders = firstFew.data?.items;
  if (!urgentOrders) return <Unloaded query={firstFew} />;
  if (urgentOrders.length === 0) {
    return (
      <Card flush title={sectionTitle}>
        <ItemRow
          icon="checkmark-done-outline"
          title="All on time"
          caption="No order is late, at risk, or due in the next 48 hours."
        />
      </Card>
    );
  }
  const columns = urgentColumns(urgentOrders, formats, roomy);
  return !phone ? (
    <Card flush title={sectionTitle} action={<ListLinks />}>
      {urgentOrders.map((order) => (
        <TableLine key={order.id} columns={columns} item={order} onPress={() => openOrder(order)} />
      ))}
    </Card>
  ) : (
    <Column role="region" aria-label={sectionTitle} gap={8}>
      <Row justify="space-between" style={{ marginVertical: -4 }}>
        <Heading>{sectionTitle}</Heading>
        <ListLinks />
      </Row>
      {urgentOrders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
    </Column>
  );
}

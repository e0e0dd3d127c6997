import { useCountOrders, useListOrdersInfinite } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { Placeholder, Unloaded, type PlaceholderOptions } from '@/components/ui/Placeholder';
import { corner } from '@/constants/tokens';
import { paged } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { useIsRoomy, useIsWide } from '@/lib/theme';
import { noOrdersYet } from '../orders/no-orders';
import { startNewOrder } from '../orders/open-order';
import { OrderCard } from '../orders/OrderCard';

const styles = StyleSheet.create({
  grid: { margin: -4 },
  whole: { width: '100%', padding: 4 },
  half: { width: '50%', padding: 4 },
  pill: { borderRadius: corner.pill },
});

const allDelivered: PlaceholderOptions = {
  icon: 'checkmark-done-outline',
  title: 'Nothing in the lab',
  text: 'Send a new order, or find earlier work under Orders.',
};

function NoWork(): ReactNode {
  const counts = useCountOrders().data;
  return (
    <Card>
      <Placeholder {...(counts?.everOrdered === false ? noOrdersYet : allDelivered)} />
    </Card>
  );
}

/** A clinic's open orders, the first due first. */
export function WorkInTheLab(): ReactNode {
  const [wide, roomy] = [useIsWide(), useIsRoomy()];
  const work = useListOrdersInfinite({ open: true, sort: 'dueDate' }, paged);
  const orders = itemsIn(work.data);
  return (
    <Column gap={8}>
      {!wide && (
        <Row justify="space-between">
          <Heading variant="overline" paint="softInk">
            In the lab
          </Heading>
          <Button icon="add" label="New order" style={styles.pill} onPress={startNewOrder} />
        </Row>
      )}
      {work.data ? orders.length === 0 && <NoWork /> : <Unloaded query={work} />}
      <Row wrap gap={0} align="stretch" style={styles.grid}>
        {orders.map((order) => (
          <View key={order.id} style={roomy ? styles.half : styles.whole}>
            <OrderCard order={order} />
          </View>
        ))}
      </Row>
      <NextPageButton kind="outlined" label="Show more" query={work} />
    </Column>
  );
}

import { runsLate } from '@pontiva/domain/deadlines';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { corner, gutter } from '@/constants/tokens';
import { dotted, useFormats } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { useIsPhone, useIsRoomy } from '@/lib/theme';
import { RiskReason } from '../forecast/RiskReason';
import { DueBadge, RushBadge } from '../orders/DueBadge';
import { openOrder } from '../orders/open-order';
import { progressInWords, workInWords } from '../orders/order-words';
import { OrderDashes } from '../orders/OrderDashes';
import { OrderHeadline } from '../orders/OrderHeadline';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { WorkBadges } from '../orders/WorkBadges';

const actionWidth = 184;

const onPhone = StyleSheet.create({
  card: {},
  about: { padding: gutter, paddingTop: 12, paddingBottom: 8, gap: 4, outlineOffset: -3 },
  onward: { paddingHorizontal: gutter, paddingBottom: 12 },
});

const sideBySide = StyleSheet.create({
  card: { flexDirection: 'row' },
  about: { flex: 1, padding: gutter, gap: 4, borderRadius: corner.card, outlineOffset: -3 },
  onward: { width: '45%', maxWidth: 480, padding: gutter, alignContent: 'center' },
});

/** An order as the bench needs it: what to make, how far it is, and one button. */
export function BenchCard({
  order,
  action,
}: {
  order: OrderSummary;
  action: ReactNode;
}): ReactNode {
  const [phone, roomy, scale] = [useIsPhone(), useIsRoomy(), useTextScale()];
  const styles = phone ? onPhone : sideBySide;
  return (
    <Card flush alarming={runsLate(order, useFormats().today)} style={styles.card}>
      <Tappable style={styles.about} onPress={() => openOrder(order)}>
        <OrderHeadline order={order} spread={phone}>
          <RushBadge order={order} />
          <DueBadge order={order} />
        </OrderHeadline>
        <Row wrap gap={4}>
          <AppText numberOfLines={2} style={{ marginRight: 4 }}>
            {workInWords(order)}
          </AppText>
          <WorkBadges order={order} />
        </Row>
        <AppText variant="caption" paint="softInk" numberOfLines={1}>
          {dotted(order.tray && `Tray ${order.tray}`, order.clientName)}
        </AppText>
        <RiskReason order={order} />
      </Tappable>
      <Row wrap gap={12} style={styles.onward}>
        <Column grow gap={8} style={{ minWidth: 96 }}>
          <AppText variant="label" numberOfLines={2}>
            {(!roomy && order.stageName) || progressInWords(order)}
          </AppText>
          <OrderDashes order={order} />
        </Column>
        <View style={{ width: actionWidth * scale, maxWidth: '100%' }}>
          {order.status === 'on_hold' && (
            <Row justify="flex-end">
              <OrderStatusBadge order={order} />
            </Row>
          )}
          {action}
        </View>
      </Row>
    </Card>
  );
}

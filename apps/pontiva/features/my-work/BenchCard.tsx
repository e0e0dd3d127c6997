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
import { useIsPhone, useIsRoomy } from '@/lib/theme';
import { RiskReason } from '../forecast/RiskReason';
import { DueBadge, RushBadge } from '../orders/DueBadge';
import { openOrder } from '../orders/open-order';
import { progressInWords, workInWords } from '../orders/order-words';
import { OrderDashes } from '../orders/OrderDashes';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { WorkBadges } from '../orders/WorkBadges';

const onPhone = StyleSheet.create({
  card: {},
  about: { padding: gutter, paddingTop: 12, paddingBottom: 8, gap: 4, outlineOffset: -3 },
  title: { flexGrow: 1 },
  onward: { paddingHorizontal: gutter, paddingBottom: 12 },
  action: { width: 184 },
});

const sideBySide = StyleSheet.create({
  card: { flexDirection: 'row' },
  about: { flex: 1, padding: gutter, gap: 4, borderRadius: corner.card, outlineOffset: -3 },
  title: { marginRight: 4 },
  onward: { width: '45%', maxWidth: 480, paddingHorizontal: gutter, gap: 24 },
  action: { width: 200 },
});

/** An order as the bench needs it: what to make, how far it is, and one button. */
export function BenchCard({
  order,
  action,
}: {
  order: OrderSummary;
  action: ReactNode;
}): ReactNode {
  const roomy = useIsRoomy();
  const styles = useIsPhone() ? onPhone : sideBySide;
  return (
    <Card flush alarming={runsLate(order, useFormats().today)} style={styles.card}>
      <Tappable style={styles.about} onPress={() => openOrder(order)}>
        <Row gap={4}>
          <AppText variant="strong" numberOfLines={1} style={styles.title}>
            {dotted(`#${order.number}`, order.patientRef)}
          </AppText>
          <RushBadge order={order} />
          <DueBadge order={order} />
        </Row>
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
      <Row gap={16} style={styles.onward}>
        <Column grow gap={8}>
          <AppText variant="label" numberOfLines={2}>
            {(!roomy && order.stageName) || progressInWords(order)}
          </AppText>
          <OrderDashes order={order} />
        </Column>
        <View style={styles.action}>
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

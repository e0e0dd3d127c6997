import { runsLate } from '@pontiva/domain/deadlines';
import { finalObstacle } from '@pontiva/domain/order-flow';
import type { OrderSummary } from '@pontiva/queries/models';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { dotted, useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { RiskReason } from '../forecast/RiskReason';
import { DueBadge, RushBadge } from './DueBadge';
import { openOrder } from './open-order';
import { progressInWords, teethOfWork, workInWords } from './order-words';
import { OrderDashes } from './OrderDashes';
import { OrderHeadline } from './OrderHeadline';
import { OrderStatusBadge } from './OrderStatusBadge';
import { RemakeBadge } from './WorkBadges';

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 8, paddingVertical: 12 },
  standing: { minWidth: '34%', maxWidth: '64%', minHeight: 24 },
});

const ForStaff = memo(function ForStaff({ order }: { order: OrderSummary }): ReactNode {
  return (
    <>
      <OrderHeadline order={order}>
        <RushBadge order={order} />
        <RemakeBadge order={order} />
        <DueBadge order={order} />
      </OrderHeadline>
      <Row wrap gap={0} justify="space-between" style={{ columnGap: 12 }}>
        <AppText numberOfLines={1}>{workInWords(order)}</AppText>
        <AppText paint="softInk" numberOfLines={1}>
          {order.clientName}
        </AppText>
      </Row>
      <RiskReason order={order} />
      <Row>
        <Column grow>
          <OrderDashes order={order} />
        </Column>
        <Row justify="flex-end" style={styles.standing}>
          {order.stageName !== null && (
            <AppText variant="label" numberOfLines={1}>
              {order.stageName}
            </AppText>
          )}
          {order.status !== 'in_production' && <OrderStatusBadge order={order} />}
          {order.assigneeName ? <Avatar name={order.assigneeName} /> : null}
        </Row>
      </Row>
    </>
  );
});

const ForClinic = memo(function ForClinic({
  order,
  late,
}: {
  order: OrderSummary;
  late: boolean;
}): ReactNode {
  const { weekday, moment } = useFormats();
  const due = `${late ? 'Was due' : 'Due'} ${weekday(order.dueDate)}`;
  return (
    <>
      <OrderHeadline order={order}>
        <OrderStatusBadge order={order} />
      </OrderHeadline>
      <AppText paint="softInk" numberOfLines={2}>
        {dotted(workInWords(order), teethOfWork(order))}
      </AppText>
      <OrderDashes order={order} />
      <Row>
        <AppText grow variant="label" numberOfLines={1}>
          {progressInWords(order)}
        </AppText>
        <AppText variant={late ? 'label' : 'caption'} paint={late ? 'alarm' : 'softInk'}>
          {finalObstacle(order.status) ? `Ordered ${moment(order.createdAt)}` : due}
        </AppText>
      </Row>
    </>
  );
});

/** An order in a list. */
export function OrderCard({
  order,
  onPress = () => openOrder(order),
}: {
  order: OrderSummary;
  onPress?: () => void;
}): ReactNode {
  const forClinic = useIdentity().member.role === 'client';
  const late = runsLate(order, useFormats().today);
  return (
    <Card onPress={onPress} alarming={late} style={styles.card}>
      {forClinic ? <ForClinic order={order} late={late} /> : <ForStaff order={order} />}
    </Card>
  );
}

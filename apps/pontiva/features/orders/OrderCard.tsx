import { runsLate } from '@pontiva/domain/deadlines';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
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
import { OrderStatusBadge } from './OrderStatusBadge';

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 8, paddingVertical: 12 },
  standing: { minWidth: '34%', maxWidth: '64%', minHeight: 24 },
});

function ForStaff({ order }: { order: OrderSummary }): ReactNode {
  return (
    <>
      <Row gap={4}>
        <AppText grow variant="strong" numberOfLines={1}>
          {dotted(`#${order.number}`, order.patientRef)}
        </AppText>
        <RushBadge order={order} />
        <DueBadge order={order} />
      </Row>
      <AppText paint="softInk" numberOfLines={2}>
        {dotted(workInWords(order), order.clientName)}
      </AppText>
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
}

function ForClinic({ order, late }: { order: OrderSummary; late: boolean }): ReactNode {
  const { weekday } = useFormats();
  return (
    <>
      <Row gap={4}>
        <AppText grow variant="strong" numberOfLines={1}>
          {dotted(order.patientRef, `#${order.number}`)}
        </AppText>
        <OrderStatusBadge order={order} />
      </Row>
      <AppText paint="softInk" numberOfLines={2}>
        {dotted(workInWords(order), teethOfWork(order))}
      </AppText>
      <OrderDashes order={order} />
      <Row>
        <AppText grow variant="label" numberOfLines={1}>
          {progressInWords(order)}
        </AppText>
        <AppText variant={late ? 'label' : 'caption'} paint={late ? 'alarm' : 'softInk'}>
          {late ? 'Was due' : 'Due'} {weekday(order.dueDate)}
        </AppText>
      </Row>
    </>
  );
}

/** An order in a list. The lab knows it by its number, and a clinic by its patient. */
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

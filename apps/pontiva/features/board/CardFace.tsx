import { runsLate } from '@pontiva/domain/deadlines';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { corner } from '@/constants/tokens';
import { dotted, useFormats } from '@/lib/format';
import { themedStyles } from '@/lib/theme';
import { RiskReason } from '../forecast/RiskReason';
import { DueBadge, RushBadge } from '../orders/DueBadge';
import { workInWords } from '../orders/order-words';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { WorkBadges } from '../orders/WorkBadges';

const useStyles = themedStyles((palette) => ({
  face: { padding: 12, borderRadius: corner.field, borderWidth: 1, borderColor: palette.line },
  late: { borderColor: palette.alarmLine },
  foot: { marginTop: 2 },
  clearOfCorner: { minHeight: 24, paddingRight: 28 },
}));

/** What a card on the board says. `cornerTaken` leaves room for a button laid over it. */
export function CardFace({
  order,
  cornerTaken,
}: {
  order: OrderSummary;
  cornerTaken?: boolean;
}): ReactNode {
  const [styles, { today }] = [useStyles(), useFormats()];
  return (
    <Column gap={4} style={[styles.face, runsLate(order, today) && styles.late]}>
      <Row gap={4} justify="space-between">
        <AppText variant="strong">#{order.number}</AppText>
        <DueBadge order={order} />
      </Row>
      <Row gap={4}>
        <AppText grow numberOfLines={2} paint={order.units === 0 ? 'caution' : 'ink'}>
          {workInWords(order)}
        </AppText>
        {order.status === 'on_hold' ? (
          <OrderStatusBadge order={order} />
        ) : (
          <RushBadge order={order} />
        )}
      </Row>
      <AppText variant="caption" paint="softInk" numberOfLines={1}>
        {dotted(order.patientRef, order.clientName)}
      </AppText>
      <RiskReason order={order} />
      <Row gap={4} align="flex-end" style={[styles.foot, cornerTaken && styles.clearOfCorner]}>
        <Row grow wrap gap={4} style={{ alignSelf: 'center' }}>
          <WorkBadges order={order} />
        </Row>
        {order.assigneeName ? <Avatar name={order.assigneeName} /> : null}
      </Row>
    </Column>
  );
}

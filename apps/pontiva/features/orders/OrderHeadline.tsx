import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { useIdentity } from '@/lib/login/state';
import { orderTitle } from './order-words';

/** The first line of an order's card. Its badges drop to the next line rather than cut the reference. */
export function OrderHeadline({
  order,
  spread = true,
  children,
}: {
  order: Pick<OrderSummary, 'number' | 'patientRef'>;
  /** Puts the badges at the far end. */
  spread?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap justify={spread ? 'space-between' : undefined} style={{ rowGap: 4 }}>
      <AppText variant="strong" numberOfLines={1}>
        {orderTitle(order, useIdentity().member.role)}
      </AppText>
      <Row wrap gap={4} style={{ flexShrink: 1 }}>
        {children}
      </Row>
    </Row>
  );
}

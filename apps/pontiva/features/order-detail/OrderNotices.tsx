import { isUnfinished } from '@pontiva/domain/deadlines';
import type { Order } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIdentity } from '@/lib/login/state';
import { TryInCallout } from '../rework/try-in-callouts';
import { RiskNotice } from '../forecast/RiskReason';

/** What stands in the order's way, above everything else. */
export function OrderNotices({ order, partial }: { order: Order; partial: boolean }): ReactNode {
  const isStaff = useIdentity().member.role !== 'client';
  return (
    <>
      {order.units === 0 && isUnfinished(order.status) && (
        <Notice
          text={
            isStaff
              ? 'This order needs details. Add its services before work can start.'
              : 'This order needs details, which the lab will add. Say in a comment what you need.'
          }
        />
      )}
      <TryInCallout order={order} />
      {order.holdReason !== null && !order.tryInReturnDate && (
        <Notice icon="pause-circle" text={`On hold: ${order.holdReason}`} />
      )}
      <RiskNotice order={order} />
      {partial && (
        <Notice
          tone="quiet"
          icon="cloud-offline-outline"
          text="Notes, files and history will load when you reconnect."
        />
      )}
    </>
  );
}

import type { Order } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useIdentity } from '@/lib/login/state';
import { Callout } from '../orders/Callout';
import type { SheetOpener } from '../orders/order-sheet';
import { ChargeSheet } from './ChargeSheet';
import { RemakeOrderSheet } from './RemakeOrderSheet';
import { DeclineRemakeSheet } from './request-sheets';

/** A request that waits for the lab's answer, or a remake that has no charge yet. */
export function RemakeCallout({
  order,
  opening,
}: {
  order: Order;
  opening: SheetOpener;
}): ReactNode {
  const { role } = useIdentity().member;
  const { remakeRequest, needsCharge } = order;
  if (remakeRequest)
    return (
      <Callout
        icon="refresh-circle"
        title={`${role === 'client' ? 'Your' : 'The'} clinic asked for a remake`}
        text={remakeRequest.text}
      >
        {role !== 'client' && (
          <>
            <Button label="Remake" onPress={opening(RemakeOrderSheet)} />
            <Button kind="outlined" label="Decline" onPress={opening(DeclineRemakeSheet)} />
          </>
        )}
      </Callout>
    );

  if (role !== 'admin' || !needsCharge) return null;
  return (
    <Callout
      icon="pricetag"
      title="This remake needs its charge"
      text="Until you set one, delivery invoices the full price."
    >
      <Button kind="outlined" label="Set charge" onPress={opening(ChargeSheet)} />
    </Callout>
  );
}

import { useListOrders } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { counted } from '@/lib/format';
import { Callout } from '../orders/Callout';
import { openOrder } from '../orders/open-order';

/** For the admin's home: remakes that delivery would invoice in full, as nobody has decided otherwise. */
export function UnchargedRemakes(): ReactNode {
  const waiting =
    useListOrders({ open: true, needsCharge: true, sort: 'dueDate' }).data?.items ?? [];
  const [first] = waiting;
  if (!first) return null;
  return (
    <Callout
      icon="pricetag"
      title={counted(waiting.length, 'remake needs its charge', 'remakes need their charge')}
      text={`Until you set it, ${first.clientName} pays in full for #${first.number}.`}
    >
      <Button kind="outlined" label={`Open #${first.number}`} onPress={() => openOrder(first)} />
    </Callout>
  );
}

import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { counted, useFormats } from '@/lib/format';
import { useIsPhone } from '@/lib/theme';
import { deliveryNotesOf } from '../selection/papers';
import type { JointActions } from '../selection/use-joint-actions';

interface StopButtonsOptions {
  /** Without one, the buttons are the whole round's. */
  clinicName?: string;
  orders: OrderSummary[];
  actions: JointActions;
}

export function StopButtons({ clinicName, orders, actions }: StopButtonsOptions): ReactNode {
  const [grow, { today }, none] = [useIsPhone(), useFormats(), orders.length === 0];
  const deliver = `Deliver ${clinicName ? orders.length : counted(orders.length, 'order')}`;
  return (
    <Row>
      <SaveFileButton
        grow={grow}
        icon="print-outline"
        label={clinicName ? 'Delivery note' : 'Delivery notes'}
        aria-label={clinicName && `Delivery note for ${clinicName}`}
        disabled={none}
        file={deliveryNotesOf(orders, today)}
      />
      <Button
        grow={grow}
        kind={clinicName ? 'primary' : 'outlined'}
        icon="car-outline"
        label={none ? 'Deliver' : deliver}
        aria-label={clinicName && `${deliver} to ${clinicName}`}
        disabled={none || actions.disabled}
        onPress={() => actions.deliver(orders)}
      />
    </Row>
  );
}

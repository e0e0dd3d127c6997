import * as api from '@pontiva/contract/operations/orders';
import { cancelOrder } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import type { OrderSheetOptions } from '../orders/order-sheet';
import { useSendAsSeen } from '../orders/order-writes';

export function CancelSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const sendAsSeen = useSendAsSeen(order);
  const form = useApiForm({
    schema: api.cancelOrder.body.omit({ version: true }),
    defaultValues: { reason: '' },
    send: (values) => sendAsSeen(cancelOrder, values),
    onDone: onClose,
  });
  return (
    <SheetForm
      destructive
      title={`Cancel order #${order.number}?`}
      form={form}
      submitLabel="Cancel order"
      leaveLabel="Keep order"
      onClose={onClose}
    >
      <AppText>
        Work on it stops and nothing is invoiced. A cancelled order cannot be reopened.
      </AppText>
      <FormText
        form={form}
        name="reason"
        label="Reason"
        hint="Optional. It is kept in the lab's history."
        multiline
      />
    </SheetForm>
  );
}

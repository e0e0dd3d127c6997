import * as api from '@pontiva/contract/operations/orders';
import { holdOrder } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { FormDay, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import type { OrderSheetOptions } from '../orders/order-sheet';
import { useSendAsSeen } from '../orders/order-writes';

export function HoldSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const sendAsSeen = useSendAsSeen(order);
  const form = useApiForm({
    schema: api.holdOrder.body.omit({ version: true }),
    defaultValues: { reason: '', dueDate: order.dueDate },
    send: ({ reason }, { dueDate }) => sendAsSeen(holdOrder, { reason, dueDate }),
    onDone: onClose,
  });
  return (
    <SheetForm
      title={`Put #${order.number} on hold`}
      form={form}
      submitLabel="Put on hold"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="reason"
        label="Reason"
        hint="The clinic can read this."
        multiline
        autoFocus
      />
      <FormDay
        form={form}
        name="dueDate"
        label="Due date"
        hint="An order on hold can still become overdue."
      />
    </SheetForm>
  );
}

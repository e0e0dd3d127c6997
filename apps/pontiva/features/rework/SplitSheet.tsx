import * as api from '@pontiva/contract/operations/rework';
import { splitOrder } from '@pontiva/queries/rework';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormDay } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { flashToast } from '@/lib/feedback';
import type { OrderSheetOptions } from '../orders/order-sheet';
import { useSendAsSeen } from '../orders/order-writes';
import { LineTicks } from './LineTicks';

export function SplitSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const sendAsSeen = useSendAsSeen(order);
  const form = useApiForm({
    schema: api.splitOrder.body.omit({ version: true }),
    defaultValues: { lineIds: [], dueDate: order.dueDate },
    send: (values) => sendAsSeen(splitOrder, values),
    onDone: (part) => {
      flashToast({ text: `Order #${part.number} was split off.` });
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'lineIds' });
  return (
    <SheetForm
      title={`Split #${order.number}`}
      form={form}
      submitLabel="Split off"
      onClose={onClose}
    >
      <AppText paint="softInk">
        The lines that you tick become a linked order, at the same prices. It carries on from where
        the work is now
        {order.status === 'on_hold' ? ', and is not on hold.' : '.'}
      </AppText>
      <LineTicks
        label="Lines to split off"
        lines={order.lines}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormDay form={form} name="dueDate" label="Due date of the new order" />
    </SheetForm>
  );
}

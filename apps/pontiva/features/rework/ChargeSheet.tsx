import * as api from '@pontiva/contract/operations/rework';
import { chargeRemake } from '@pontiva/queries/rework';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormNumber } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import type { OrderSheetOptions } from '../orders/order-sheet';
import { useSendAsSeen } from '../orders/order-writes';
import { useChargeField } from './use-charge-field';

export function ChargeSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const sendAsSeen = useSendAsSeen(order);
  const form = useApiForm({
    schema: api.chargeRemake.body.omit({ version: true }),
    defaultValues: { chargePercent: 0 },
    send: (values) => sendAsSeen(chargeRemake, values),
    onDone: onClose,
  });
  const chargeField = useChargeField(
    order.lines,
    useWatch({ control: form.control, name: 'chargePercent' }),
  );
  return (
    <SheetForm
      title={`Charge for #${order.number}`}
      form={form}
      submitLabel="Save charge"
      onClose={onClose}
    >
      <FormNumber form={form} name="chargePercent" autoFocus {...chargeField} />
    </SheetForm>
  );
}

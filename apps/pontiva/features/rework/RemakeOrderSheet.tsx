import * as api from '@pontiva/contract/operations/rework';
import { remakeFaults } from '@pontiva/domain/vocabulary';
import { remakeOrder } from '@pontiva/queries/rework';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormNumber, FormSegments, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useIdentity } from '@/lib/login/state';
import { switchToOrder } from '../orders/open-order';
import type { OrderSheetOptions } from '../orders/order-sheet';
import { showResult } from '../orders/order-writes';
import { LineTicks } from './LineTicks';
import { useChargeField } from './use-charge-field';
import { faultNames } from './words';

/** The report groups remakes by their reason, so the usual ones are a tap away. */
const usualReasons = ['Fit', 'Margins', 'Contacts', 'Bite', 'Shade', 'Shape', 'Fracture'];
const faultChoices = remakeFaults.map((value) => ({ value, label: faultNames[value] }));

const remakeWithFault = api.remakeOrder.body.extend({
  fault: api.remakeOrder.body.shape.fault.unwrap(),
});

export function RemakeOrderSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const isAdmin = useIdentity().member.role === 'admin';
  const form = useApiForm({
    schema: remakeWithFault,
    defaultValues: {
      lineIds: order.lines.map(({ id }) => id),
      reason: '',
      chargePercent: isAdmin ? 0 : undefined,
      notes: [order.remakeRequest?.text, order.notes].filter(Boolean).join('\n\n'),
    },
    send: (remake) => remakeOrder(order.id, remake),
    onDone: (remade) => {
      onClose();
      showResult(remade);
      switchToOrder(remade);
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'lineIds' });
  const [reason, percent, lineIds = []] = useWatch({
    control,
    name: ['reason', 'chargePercent', 'lineIds'],
  });
  const chargeField = useChargeField(
    order.lines.filter(({ id }) => lineIds.includes(id)),
    percent,
  );
  const giveReason = (usual: string): void =>
    form.setValue('reason', usual, { shouldDirty: true, shouldValidate: true });
  return (
    <SheetForm
      title={`Remake #${order.number}`}
      width={600}
      form={form}
      submitLabel="Create remake"
      onClose={onClose}
    >
      {order.lines.length > 1 && (
        <LineTicks
          label="Lines to remake"
          lines={order.lines}
          value={lineIds}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
      <Column gap={4}>
        <FormText form={form} name="reason" label="Reason" />
        <Row wrap gap={0} style={{ columnGap: 8 }}>
          {usualReasons.map((usual) => (
            <Chip
              key={usual}
              label={usual}
              chosen={usual === reason}
              onPress={() => giveReason(usual)}
            />
          ))}
        </Row>
      </Column>
      <FormSegments
        form={form}
        name="fault"
        label="Whose fault"
        hint="The clinic sees neither the reason nor the fault."
        choices={faultChoices}
      />
      {isAdmin ? (
        <FormNumber form={form} name="chargePercent" {...chargeField} />
      ) : (
        <Notice tone="quiet" text="An admin will be asked to set the charge." />
      )}
      <FormText
        form={form}
        name="notes"
        label="Notes on the new order"
        hint="The clinic can read these."
        multiline
      />
    </SheetForm>
  );
}

import * as api from '@pontiva/contract/operations/rework';
import { askForRemake, declineRemake } from '@pontiva/queries/rework';
import type { ReactNode } from 'react';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import type { OrderSheetOptions } from '../orders/order-sheet';

export function RemakeRequestSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const form = useApiForm({
    schema: api.askForRemake.body,
    defaultValues: { text: '' },
    send: (request) => askForRemake(order.id, request),
    onDone: onClose,
  });
  return (
    <SheetForm
      title={`Ask for a remake of #${order.number}`}
      form={form}
      submitLabel="Send request"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="text"
        label="What is wrong?"
        hint="The lab gets this as a comment. You can add photos there."
        multiline
        autoFocus
      />
    </SheetForm>
  );
}

export function DeclineRemakeSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const form = useApiForm({
    schema: api.declineRemake.body,
    defaultValues: { text: '' },
    send: (reply) => declineRemake(order.id, reply),
    onDone: onClose,
  });
  return (
    <SheetForm
      title={`No remake of #${order.number}`}
      form={form}
      submitLabel="Close the request"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="text"
        label="Why not?"
        hint="The clinic gets this as a comment, and can ask again."
        multiline
        autoFocus
      />
    </SheetForm>
  );
}

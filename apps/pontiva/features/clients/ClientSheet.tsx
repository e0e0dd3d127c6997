import { clientDraft } from '@pontiva/contract/schemas/clients';
import { addClient, editClient } from '@pontiva/queries/clients';
import type { Client } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormAmount, FormNumber, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Row } from '@/components/ui/Flex';

export const clinicEmailBox = {
  ...boxFor.email,
  autoComplete: 'off',
  hint: 'Statements go to this address.',
} as const;

interface ClientSheetOptions {
  /** The client to edit. Without one, it adds a client. */
  client?: Client;
  onSaved?: (client: Client) => void;
  onClose: () => void;
}

export function ClientSheet({ client, onSaved, onClose }: ClientSheetOptions): ReactNode {
  const form = useApiForm({
    schema: clientDraft,
    defaultValues: client ?? {
      clinicName: '',
      contactName: '',
      email: '',
      phone: '',
      address: '',
      taxId: '',
      preferences: '',
      creditLimit: null,
      termsDays: 30,
      discountPercent: 0,
    },
    send: (values, changes) => (client ? editClient(client.id, changes) : addClient(values)),
    onDone: (saved) => {
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <SheetForm
      form={form}
      width={560}
      title={client ? 'Edit client' : 'New client'}
      submitLabel="Save client"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="clinicName"
        label="Clinic name"
        autoCapitalize="words"
        autoFocus={!client}
        hint={client ? undefined : 'Only the name is needed. The rest can wait.'}
      />
      <FormText form={form} name="contactName" label="Contact name" autoCapitalize="words" />
      <FormText form={form} name="email" {...clinicEmailBox} />
      <Row align="flex-start">
        <FormText grow form={form} name="phone" label="Phone" inputMode="tel" />
        <FormText grow form={form} name="taxId" label="Tax ID" />
      </Row>
      <FormText form={form} name="address" label="Address" multiline />
      <Row align="flex-start">
        <FormAmount
          grow
          form={form}
          name="creditLimit"
          label="Credit limit"
          placeholder="None"
          whenEmpty={null}
        />
        <FormNumber grow form={form} name="termsDays" label="Days to pay" />
        <FormNumber
          grow
          form={form}
          name="discountPercent"
          label="Discount, %"
          inputMode="decimal"
        />
      </Row>
      <FormText
        form={form}
        name="preferences"
        label="Standing preferences"
        hint="Shown on each of this clinic's orders."
        multiline
      />
    </SheetForm>
  );
}

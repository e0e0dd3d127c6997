import { serviceDraft } from '@pontiva/contract/schemas/catalogue';
import { pricingUnits } from '@pontiva/domain/vocabulary';
import type { Service } from '@pontiva/queries/models';
import { addService, editService, useDropService, useEditService } from '@pontiva/queries/services';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormAmount, FormNumber, FormSegments, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { Row, Rule } from '@/components/ui/Flex';
import { askFirst, flashToast } from '@/lib/feedback';
import { capitalised } from '@/lib/format';
import { RouteEditor } from './RouteEditor';

const units = pricingUnits.map((unit) => ({ value: unit, label: capitalised(unit) }));

export function ServiceSheet({
  service,
  onClose,
}: {
  service?: Service;
  onClose: () => void;
}): ReactNode {
  const form = useApiForm({
    schema: serviceDraft,
    defaultValues: service ?? {
      name: '',
      price: '',
      pricedPer: 'tooth',
      leadDays: 5,
      stageIds: [],
    },
    send: (values, changes) => (service ? editService(service.id, changes) : addService(values)),
    onDone: onClose,
  });
  const route = useController({ control: form.control, name: 'stageIds' });
  return (
    <SheetForm
      form={form}
      width={560}
      title={service ? 'Edit service' : 'New service'}
      submitLabel="Save service"
      onClose={onClose}
    >
      <FormText form={form} name="name" label="Service name" autoFocus={!service} />
      <Row align="flex-start">
        <FormAmount grow form={form} name="price" label="Price" />
        <FormNumber grow form={form} name="leadDays" label="Lead time, working days" />
      </Row>
      <FormSegments form={form} name="pricedPer" label="Priced per" choices={units} />
      <RouteEditor
        stageIds={route.field.value}
        onChange={route.field.onChange}
        hint={
          service
            ? 'Orders that exist already keep their stages and prices.'
            : 'Add the steps that this work passes, first to last.'
        }
        error={route.fieldState.error?.message}
      />
      {service && <Withdrawal service={service} onDone={onClose} />}
    </SheetForm>
  );
}

function Withdrawal({
  service: { id, name, archived },
  onDone,
}: {
  service: Service;
  onDone: () => void;
}): ReactNode {
  const finishing = (outcome: string): { onSuccess: () => void } => ({
    onSuccess: () => {
      onDone();
      flashToast({ text: `${name} was ${outcome}.` });
    },
  });
  const archiving = useEditService({ mutation: finishing(archived ? 'restored' : 'archived') });
  const dropping = useDropService({ mutation: finishing('deleted') });

  async function drop(): Promise<void> {
    const text = 'This is only possible if it has never been ordered.';
    if (await askFirst({ title: `Delete ${name}?`, text, yes: 'Delete', destructive: true }))
      dropping.mutate({ id });
  }

  return (
    <>
      <Rule />
      <Row wrap>
        <Button
          kind="outlined"
          icon="archive-outline"
          label={archived ? 'Restore' : 'Archive'}
          busy={archiving.isPending}
          onPress={() => archiving.mutate({ id, data: { archived: !archived } })}
        />
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete service"
          busy={dropping.isPending}
          onPress={() => void drop()}
        />
      </Row>
    </>
  );
}

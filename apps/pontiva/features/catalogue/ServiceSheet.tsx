import { serviceDraft } from '@pontiva/contract/schemas/catalogue';
import { pricingUnits } from '@pontiva/domain/vocabulary';
import type { Service } from '@pontiva/queries/models';
import { addService, editService } from '@pontiva/queries/services';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormAmount, FormNumber, FormSegments, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Row } from '@/components/ui/Flex';
import { capitalised } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { RouteEditor } from './RouteEditor';
import { ServiceWithdrawal } from './ServiceWithdrawal';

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
  const wide = useIsWide();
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
        <FormAmount
          grow
          form={form}
          name="price"
          label="Price"
          autoFocus={Boolean(service) && wide}
        />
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
      {service && <ServiceWithdrawal service={service} onDone={onClose} />}
    </SheetForm>
  );
}

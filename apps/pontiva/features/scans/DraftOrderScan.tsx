import { scanConfirmation } from '@pontiva/contract/schemas/scans';
import type { IncomingScan } from '@pontiva/queries/models';
import { confirmScan } from '@pontiva/queries/scans';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { FormText } from '@/components/form/fields';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Rows';
import { OnOff } from '@/components/ui/Toggles';
import { useAskBeforeLeaving } from '@/lib/leaving';
import { LinesEditor } from '../order-form/LinesEditor';
import { blankLine } from '../order-form/order-values';
import { AttachInstead } from './AttachInstead';
import { RematchSheet } from './matching';
import { ScanFrame } from './ScanFrame';
import { StepButton } from './StepButton';

export function DraftOrderScan({
  scan,
  clientId,
}: {
  scan: IncomingScan;
  clientId: string;
}): ReactNode {
  const [rematching, setRematching] = useState(false);
  const form = useApiForm({
    schema: scanConfirmation,
    defaultValues: { patientRef: scan.patientRef, lines: [] },
    send: (values) => confirmScan(scan.id, values),
  });
  useAskBeforeLeaving(form.unsaved);
  const withLines = Boolean(useWatch({ control: form.control, name: 'lines' })?.length);
  return (
    <ScanFrame scan={scan} footer={<StepButton form={form} label="Confirm order" />}>
      <Card
        title="Draft order"
        action={<Button kind="plain" label="Change client" onPress={() => setRematching(true)} />}
      >
        <Fact label="Client" value={scan.clientName} />
        <FormText form={form} name="patientRef" label="Patient reference" autoCorrect={false} />
        <OnOff
          label="Enter the work now"
          hint="Or later: the order can start once it has a service."
          value={withLines}
          onChange={(on) => form.setValue('lines', on ? [blankLine] : [])}
        />
      </Card>
      {withLines && (
        <FormProvider {...form}>
          <LinesEditor clientId={clientId} />
        </FormProvider>
      )}
      <AttachInstead scan={scan} clientId={clientId} />
      {rematching && <RematchSheet scan={scan} onClose={() => setRematching(false)} />}
    </ScanFrame>
  );
}

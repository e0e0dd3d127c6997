import * as api from '@pontiva/contract/operations/scans';
import type { IncomingScan } from '@pontiva/queries/models';
import { matchScan } from '@pontiva/queries/scans';
import type { ReactNode } from 'react';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm, type ApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ClientField } from '../order-form/ClientField';
import { ScanFrame } from './ScanFrame';
import { StepButton } from './StepButton';

type MatchForm = ApiForm<{ clientId: string }, { clientId: string }>;

function useMatchForm({ id, clientId }: IncomingScan, onDone?: () => void): MatchForm {
  return useApiForm({
    schema: api.matchScan.body,
    defaultValues: { clientId: clientId ?? '' },
    send: (values) => matchScan(id, values),
    onDone,
  });
}

function MatchFields({ scan, form }: { scan: IncomingScan; form: MatchForm }): ReactNode {
  return (
    <>
      <AppText paint="softInk">
        {scan.scannerClinicId
          ? `Clinic ID ${scan.scannerClinicId} will be remembered, so its later scans become this client's orders by themselves.`
          : 'This scan has no clinic ID, so your choice holds for it alone.'}
      </AppText>
      <ClientField control={form.control} name="clientId" />
    </>
  );
}

export function UnmatchedScan({ scan }: { scan: IncomingScan }): ReactNode {
  const form = useMatchForm(scan);
  return (
    <ScanFrame scan={scan} footer={<StepButton form={form} label="Match to client" />}>
      <Card title="Whose scan is this?">
        <MatchFields scan={scan} form={form} />
      </Card>
    </ScanFrame>
  );
}

export function RematchSheet({
  scan,
  onClose,
}: {
  scan: IncomingScan;
  onClose: () => void;
}): ReactNode {
  const form = useMatchForm(scan, onClose);
  return (
    <SheetForm
      form={form}
      title="Change the client"
      submitLabel="Match to client"
      onClose={onClose}
    >
      <MatchFields scan={scan} form={form} />
    </SheetForm>
  );
}

import { labChanges } from '@pontiva/contract/schemas/lab';
import { editLab, useReadLab } from '@pontiva/queries/lab';
import type { LabInFull } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormSegments, FormText } from '@/components/form/fields';
import { SavingNotice } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Page } from '@/components/page/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Unloaded } from '@/components/ui/Placeholder';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useIsOnline } from '@/lib/connection';
import { flashToast } from '@/lib/feedback';
import { useAskBeforeLeaving } from '@/lib/leaving';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { ClosedDates } from './ClosedDates';
import { CurrencyField, TimeZoneField, WorkingDaysField } from './LabFields';
import { LogoField } from './LogoField';

const frame = { title: 'Lab settings', parent: '/settings' };
const papers = [
  { value: 'A4', label: 'A4' },
  { value: 'LETTER', label: 'Letter' },
];

export function LabSettingsPage(): ReactNode {
  const lab = useReadLab({ query: { refetchOnMount: 'always' } });
  // The form starts from fresh values or, offline, from the saved ones. Once open it stays open.
  const [opened, setOpened] = useState(false);
  if (!opened && (lab.isFetchedAfterMount || lab.isPaused)) setOpened(true);
  if (lab.data && opened) return <LabForm lab={lab.data} />;
  return (
    <Page {...frame}>
      <Unloaded query={lab} />
    </Page>
  );
}

function LabForm({ lab }: { lab: LabInFull }): ReactNode {
  const [wide, online] = [useIsWide(), useIsOnline()];
  const form = useApiForm({
    schema: labChanges,
    defaultValues: lab,
    send: (_values, changes) => editLab(changes),
    onDone: () => flashToast({ text: "The lab's settings were saved." }),
  });
  const closed = useController({ control: form.control, name: 'closedDates' });
  const [{ field }] = useUrlValues<'field'>();
  useAskBeforeLeaving(form.unsaved);

  const footer = (
    <Column grow gap={8}>
      <SavingNotice form={form} />
      <Button
        label="Save settings"
        busy={form.sending}
        disabled={!online}
        onPress={form.submit}
        style={wide && { alignSelf: 'flex-end' }}
      />
    </Column>
  );
  return (
    <Page {...frame} footer={footer}>
      <TwoColumns>
        <>
          <Card title="Your lab">
            <FormText form={form} name="name" label="Lab name" />
            <LogoField logoKey={lab.logoKey} />
            <CurrencyField
              form={form}
              name="currency"
              disabled={lab.currencyFixed}
              hint={
                lab.currencyFixed
                  ? 'Fixed, because money has been recorded.'
                  : 'Prices are not converted. It is fixed once money is recorded.'
              }
            />
          </Card>
          <Card title="Calendar">
            <TimeZoneField
              form={form}
              name="timeZone"
              hint="Decides when a day ends, for due dates and reports."
            />
            <WorkingDaysField form={form} name="workingDays" />
            <ClosedDates
              days={closed.field.value ?? []}
              onChange={closed.field.onChange}
              error={closed.fieldState.error?.message}
            />
          </Card>
        </>
        <Card title="On your documents">
          <FormText multiline form={form} name="address" label="Address" />
          <FormText form={form} name="taxId" label="Tax ID" />
          <FormText
            form={form}
            name="taxNote"
            label="Tax note"
            hint="Printed on invoices, such as the ground for a tax exemption."
          />
          <FormText
            multiline
            form={form}
            name="paymentInstructions"
            label="Payment instructions"
            autoFocus={field === 'paymentInstructions'}
            hint="Such as your bank account. Printed on invoices and statements."
          />
          <FormText
            multiline
            form={form}
            name="deviceStatement"
            label="Device statement wording"
            hint="Your declaration on the statement for a custom-made device."
          />
          <FormSegments form={form} name="paperSize" label="Paper size" choices={papers} />
        </Card>
      </TwoColumns>
    </Page>
  );
}

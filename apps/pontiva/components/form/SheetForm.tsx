import type { ReactNode } from 'react';
import { useIsOnline } from '@/lib/connection';
import { useAskBeforeClosing } from '@/lib/leaving';
import { useIsWide } from '@/lib/theme';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import type { SheetOptions } from '../ui/SheetFrame';
import type { Submission } from './use-api-form';

interface SheetFormOptions extends Omit<SheetOptions, 'footer'> {
  form: Submission;
  submitLabel: string;
  leaveLabel?: string;
  destructive?: boolean;
}

/** Why a form was not saved, when no field is at fault. Keep it next to the submit button. */
export function FormFailure({ form }: { form: Submission }): ReactNode {
  return form.failure ? <Notice tone="alarm" text={form.failure} /> : null;
}

/** The form's failure, or that it has to wait for the network. */
export function SavingNotice({ form }: { form: Submission }): ReactNode {
  if (useIsOnline()) return <FormFailure form={form} />;
  return <Notice icon="cloud-offline-outline" text="This can be saved once you reconnect." />;
}

/** A form in a sheet. Closing it asks before dropping what was typed. */
export function SheetForm({
  form,
  submitLabel,
  leaveLabel = 'Cancel',
  destructive,
  onClose,
  ...sheet
}: SheetFormOptions): ReactNode {
  const [wide, online] = [useIsWide(), useIsOnline()];
  const leave = useAskBeforeClosing(form.unsaved, onClose);
  const footer = (
    <Column grow>
      <SavingNotice form={form} />
      <Row justify="flex-end">
        {wide && <Button kind="outlined" label={leaveLabel} onPress={leave} />}
        <Button
          grow={!wide}
          kind={destructive ? 'danger' : 'primary'}
          label={submitLabel}
          busy={form.sending}
          disabled={!online}
          onPress={form.submit}
        />
      </Row>
    </Column>
  );
  return <Sheet {...sheet} onClose={leave} footer={footer} />;
}

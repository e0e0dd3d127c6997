import { useState, type ReactNode } from 'react';
import { FormDay, FormOnOff, FormText } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { useIdentity } from '@/lib/login/state';
import type { OrderFormState } from './order-values';

/** What many labs never use, behind one button until it is wanted. */
export function FurtherDetails({ form }: { form: OrderFormState }): ReactNode {
  const isStaff = useIdentity().member.role !== 'client';
  const [open, setOpen] = useState(() =>
    form.getValues(['rush', 'dentist', 'tray', 'appointmentDate']).some(Boolean),
  );
  if (!open)
    return (
      <Button
        kind="plain"
        endIcon="chevron-down"
        label={isStaff ? 'Rush, dentist, tray, appointment' : 'Dentist and appointment'}
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Card title="More details">
      {isStaff && (
        <FormOnOff form={form} name="rush" label="Rush" hint="Marked in red wherever it shows." />
      )}
      <FormText form={form} name="dentist" label="Dentist" />
      <Row align="flex-start">
        {isStaff && <FormText grow form={form} name="tray" label="Tray" autoCorrect={false} />}
        <FormDay grow optional form={form} name="appointmentDate" label="Appointment" />
      </Row>
    </Card>
  );
}

import { isWorkingDay } from '@pontiva/domain/calendar';
import { usualDueDate } from '@pontiva/domain/deadlines';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormText } from '@/components/form/fields';
import { DayPicker } from '@/components/ui/DayPicker';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useIsPhone } from '@/lib/theme';
import { ClientField } from './ClientField';
import { ComingDays } from './ComingDays';
import type { OrderFormState } from './order-values';
import { usePricedLines, type PricingBasis } from './use-priced-lines';

export function WhoAndWhen({ form, ...basis }: PricingBasis & { form: OrderFormState }): ReactNode {
  const [{ today, weekday }, { lab, member }] = [useFormats(), useIdentity()];
  const [phone, isClient] = [useIsPhone(), member.role === 'client'];
  const { field, fieldState } = useController({ control: form.control, name: 'dueDate' });
  const appointment = useWatch({ control: form.control, name: 'appointmentDate' });
  const leadDays = usePricedLines(basis).flatMap(({ service }) => service?.leadDays ?? []);
  const usual = usualDueDate(today, leadDays, lab);
  const dueDate = field.value ?? usual;

  function remark(): string | undefined {
    if (dueDate < today) return 'That date has passed.';
    if (appointment && dueDate > appointment) return 'That is after the appointment.';
    return isWorkingDay(dueDate, lab) ? undefined : 'The lab is closed that day.';
  }

  const { edited, clientId } = basis;
  const clientField = !isClient && (
    <ClientField
      control={form.control}
      name="clientId"
      disabled={edited && member.role !== 'admin'}
      hint={
        edited && edited.clientId !== clientId
          ? 'The lines will be repriced, and earlier comments become internal.'
          : undefined
      }
    />
  );
  return (
    <>
      {phone && clientField}
      <Row align="flex-start">
        {!phone && clientField && <View style={{ flex: 2 }}>{clientField}</View>}
        <FormText
          grow
          form={form}
          name="patientRef"
          label="Patient reference"
          placeholder="A code, not a name"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          onSubmitEditing={undefined}
        />
        <DayPicker
          grow
          ref={field.ref}
          label="Due date"
          value={dueDate}
          earliest={isClient ? today : undefined}
          hint={remark()}
          error={fieldState.error?.message}
          onChange={(day) => field.onChange(day ?? form.formState.defaultValues?.dueDate)}
        />
      </Row>
      {isClient && dueDate >= today && dueDate < usual && (
        <Notice
          icon="flash"
          text={`This work is usually ready on ${weekday(usual)}, so it will go as a rush order.`}
        />
      )}
      {!isClient && <ComingDays value={dueDate} onChange={field.onChange} />}
    </>
  );
}

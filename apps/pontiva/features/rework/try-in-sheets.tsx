import { calendarDay } from '@pontiva/contract/inputs';
import * as ordersApi from '@pontiva/contract/operations/orders';
import * as api from '@pontiva/contract/operations/rework';
import { workingDaysAfter, type Day } from '@pontiva/domain/calendar';
import { dueDateAfterAbsence } from '@pontiva/domain/rework';
import { resumeOrder } from '@pontiva/queries/orders';
import { sendForTryIn } from '@pontiva/queries/rework';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormDay, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { DayPicker } from '@/components/ui/DayPicker';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import type { OrderSheetOptions } from '../orders/order-sheet';
import { useSendAsSeen } from '../orders/order-writes';
import { answerInWords } from './words';

const usualWorkingDaysAway = 3;

export function TryInSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const [{ lab }, { today, weekday }] = [useIdentity(), useFormats()];
  const proposalFor = (to: Day): Day => dueDateAfterAbsence(order, { from: today, to }, lab);
  const usualReturn = workingDaysAfter(today, usualWorkingDaysAway, lab);
  const sendAsSeen = useSendAsSeen(order);
  const form = useApiForm({
    schema: api.sendForTryIn.body.omit({ version: true }),
    defaultValues: { returnDate: usualReturn, dueDate: proposalFor(usualReturn), note: '' },
    send: (values) => sendAsSeen(sendForTryIn, values),
    onDone: onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'returnDate' });

  function expectBackOn(day: Day | null): void {
    field.onChange(day);
    const returnDate = calendarDay.safeParse(day).data;
    if (returnDate && !form.getFieldState('dueDate').isDirty)
      form.resetField('dueDate', { defaultValue: proposalFor(returnDate) });
  }

  return (
    <SheetForm
      title={`Send #${order.number} for a try-in`}
      form={form}
      submitLabel="Send to clinic"
      onClose={onClose}
    >
      <AppText paint="softInk">
        It stays on hold until it is back, and the clinic is asked how it went.
      </AppText>
      <DayPicker
        ref={field.ref}
        label="Expected back"
        earliest={today}
        value={field.value}
        onChange={expectBackOn}
        error={fieldState.error?.message}
      />
      <FormDay
        form={form}
        name="dueDate"
        label="New due date"
        hint={`It was due ${weekday(order.dueDate)}. The proposal adds the working days away.`}
      />
      <FormText
        form={form}
        name="note"
        label="What to check"
        hint="Optional. The clinic can read this."
        multiline
      />
    </SheetForm>
  );
}

export function BackFromTryInSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const [{ lab }, { today, weekday }] = [useIdentity(), useFormats()];
  // The days up to the expected return were allowed for when it left.
  const overstay = { from: order.tryInReturnDate ?? today, to: today };
  const sendAsSeen = useSendAsSeen(order);
  const form = useApiForm({
    schema: ordersApi.resumeOrder.body.omit({ version: true }),
    defaultValues: { dueDate: dueDateAfterAbsence(order, overstay, lab) },
    send: (values) => sendAsSeen(resumeOrder, values),
    onDone: onClose,
  });
  return (
    <SheetForm
      title={`#${order.number} is back from its try-in`}
      form={form}
      submitLabel="Resume work"
      onClose={onClose}
    >
      <AppText>{answerInWords(order.tryInAnswer)}</AppText>
      <FormDay
        form={form}
        name="dueDate"
        label="New due date"
        hint={`It was due ${weekday(order.dueDate)}. The proposal allows for a late return and the stages left.`}
      />
    </SheetForm>
  );
}

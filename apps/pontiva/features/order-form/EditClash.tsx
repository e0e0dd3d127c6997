import { orderDraft } from '@pontiva/contract/schemas/order-inputs';
import type { Order } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { changedValues } from '@/components/form/form-state';
import { Button } from '@/components/ui/Button';
import { dotted, useFormats, type Formats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { Callout } from '../orders/Callout';
import { lineInWords, lineParticulars } from '../orders/order-words';
import { valuesToEdit, type OrderValues } from './order-values';

type Field = keyof OrderValues;

/** The fields among one's own `changes` that someone else has changed too. */
export function clashingFields(
  changes: Partial<Record<Field, unknown>>,
  opened: Order,
  latest: Order,
): Field[] {
  const theirs = changedValues(latest, latest, opened);
  return orderDraft.keyof().options.filter((field) => field in changes && field in theirs);
}

function fieldsInWords(order: Order, { weekday, money }: Formats): Record<Field, string> {
  const quoted = (words: string | null | undefined): string => (words ? `"${words}"` : 'nothing');
  const lines = order.lines.map((line) =>
    dotted(lineInWords(line), lineParticulars(line), line.unitPrice && money(line.unitPrice)),
  );
  return {
    clientId: `the client to ${order.clientName}`,
    patientRef: `the patient reference to ${order.patientRef}`,
    dueDate: `the due date to ${weekday(order.dueDate)}`,
    notes: `the notes to ${quoted(order.notes)}`,
    rush: `rush to ${order.rush ? 'on' : 'off'}`,
    dentist: `the dentist to ${quoted(order.dentist)}`,
    tray: `the tray to ${quoted(order.tray)}`,
    appointmentDate: `the appointment to ${order.appointmentDate ? weekday(order.appointmentDate) : 'none'}`,
    lines: `the work to ${lines.join('; ')}`,
  };
}

interface EditClashOptions {
  /** The order as the surrounding form started from it. */
  opened: Order;
  latest: Order;
  onSettled: () => void;
}

/** Asks whose change stands where two people changed the same field. Their other changes all stay. */
export function EditClash({ opened, latest, onSettled }: EditClashOptions): ReactNode {
  const [{ lab }, formats] = [useIdentity(), useFormats()];
  const { reset, formState } = useFormContext<OrderValues>();
  const typed = useWatch<OrderValues>();
  const mine = changedValues(typed, typed, formState.defaultValues);
  const clashing = clashingFields(mine, opened, latest);
  // One's own save can be heard of before its reply comes.
  if (clashing.length === 0 || formState.isSubmitting) return null;

  function settle(yielded: Field[]): void {
    const saved = valuesToEdit(latest, lab);
    const theirs = Object.fromEntries(yielded.map((field) => [field, saved[field]]));
    reset(saved);
    reset({ ...saved, ...mine, ...theirs }, { keepDefaultValues: true });
    onSettled();
  }

  const words = fieldsInWords(latest, formats);
  return (
    <Callout
      icon="people"
      title="Someone else changed this too"
      text={`They set ${clashing.map((field) => words[field]).join(', and ')}.`}
    >
      <Button kind="outlined" label="Use theirs" onPress={() => settle(clashing)} />
      <Button kind="outlined" label="Keep mine" onPress={() => settle([])} />
    </Callout>
  );
}

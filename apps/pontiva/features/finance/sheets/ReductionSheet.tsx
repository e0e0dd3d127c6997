import { reductionDraft } from '@pontiva/contract/schemas/ledger-inputs';
import type { Entry } from '@pontiva/queries/models';
import { giveCreditNote, writeEntryOff } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { FormAmount, FormDay, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { useFormats } from '@/lib/format';
import { useWhenRecorded } from './use-when-recorded';

const reductions = {
  credit_note: {
    title: 'Give a credit note',
    submitLabel: 'Save credit note',
    about:
      'A credit note lowers this invoice and your revenue. Whatever it gives beyond what is left becomes credit.',
    send: giveCreditNote,
  },
  write_off: {
    title: 'Write off',
    submitLabel: 'Write off',
    about:
      'Write off what you no longer expect to be paid. It lowers your revenue, and is not cash.',
    send: writeEntryOff,
  },
};

interface ReductionSheetOptions {
  kind: keyof typeof reductions;
  entry: Entry;
  onClose: () => void;
}

export function ReductionSheet({ kind, entry, onClose }: ReductionSheetOptions): ReactNode {
  const { today, money } = useFormats();
  const { title, submitLabel, about, send } = reductions[kind];
  const form = useApiForm({
    schema: reductionDraft,
    defaultValues: { amount: kind === 'write_off' ? entry.left : '', date: today, reason: '' },
    send: (draft) => send(entry.id, draft),
    onDone: useWhenRecorded(onClose),
  });
  return (
    <SheetForm form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <AppText paint="softInk">{about}</AppText>
      <Row align="flex-start">
        <FormAmount
          grow
          form={form}
          name="amount"
          label="Amount"
          hint={`${money(entry.left)} is left.`}
          autoFocus
        />
        <FormDay grow form={form} name="date" label="Date" />
      </Row>
      <FormText form={form} name="reason" label="Reason" hint="Only admins see this." />
    </SheetForm>
  );
}

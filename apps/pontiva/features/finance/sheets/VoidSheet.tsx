import { voiding } from '@pontiva/contract/schemas/ledger-inputs';
import { addUp, isAboveZero } from '@pontiva/domain/money';
import { voidEntry } from '@pontiva/queries/entries';
import type { Entry, SettlementSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSegments, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useFormats } from '@/lib/format';
import { entryTitle } from '../words';

const outcomes = [
  { value: 'kept', label: 'Kept as credit' },
  { value: 'returned', label: 'Returned' },
];

const lowersIt = ({ kind, entryId, reversedAt }: SettlementSummary, entry: Entry): boolean =>
  (kind === 'credit_note' || kind === 'write_off') && entryId === entry.id && !reversedAt;

export function VoidSheet({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const { money } = useFormats();
  const form = useApiForm({
    schema: voiding,
    defaultValues: { reason: '', paidMoney: 'kept' },
    send: (draft) => voidEntry(entry.id, draft),
    onDone: onClose,
  });
  const kept = useWatch({ control: form.control, name: 'paidMoney' }) === 'kept';
  const paid = addUp(
    entry.payments.filter((row) => !lowersIt(row, entry)).map((row) => row.applied),
  );
  const title = `Void ${entryTitle(entry).toLowerCase()}`;
  return (
    <SheetForm destructive form={form} title={`${title}?`} submitLabel={title} onClose={onClose}>
      <AppText paint="softInk">
        It stays on record, but leaves every total. This cannot be undone.
      </AppText>
      {entry.payments.some((row) => lowersIt(row, entry)) && (
        <Notice text="Its credit notes and write-offs are reversed with it." />
      )}
      {isAboveZero(paid) && (
        <FormSegments
          form={form}
          name="paidMoney"
          label={`What became of the ${money(paid)} paid on it?`}
          choices={outcomes}
          hint={
            kept
              ? `It can pay another entry of ${entry.counterparty}.`
              : 'A refund is recorded, dated today.'
          }
        />
      )}
      <FormText
        form={form}
        name="reason"
        label="Reason"
        placeholder="Optional"
        hint="Only admins see this."
      />
    </SheetForm>
  );
}

import { receiptDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { monthOpens } from '@pontiva/domain/calendar';
import { addUp, isAboveZero, type Money } from '@pontiva/domain/money';
import type { EntrySummary } from '@pontiva/queries/models';
import { receiveOnAccount, useListBalances } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormAmount, FormDay, FormPicker } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Loaded } from '@/components/ui/Placeholder';
import { useFormats } from '@/lib/format';
import { useClientChoices } from '../../clients/use-client-choices';
import { HowPaidFields } from './HowPaidFields';
import { SpreadFields } from './SpreadFields';
import { useUnpaidInvoices } from './use-unpaid-invoices';
import { useWhenRecorded } from './use-when-recorded';

/** The clinics that owe the most, each one tap away. */
function LikelyPayers({ onPick }: { onPick: (clientId: string) => void }): ReactNode {
  const owing = useListBalances({ show: 'owing', sort: '-balance', limit: 6 }).data?.items ?? [];
  if (owing.length === 0) return null;
  return (
    <ChipStrip>
      {owing.map(({ clientId, clinicName }) => (
        <Chip key={clientId} label={clinicName} onPress={() => onPick(clientId)} />
      ))}
    </ChipStrip>
  );
}

/** The sums that a clinic most likely sent: everything, or what its last statement asked for. */
function LikelyAmounts({
  unpaid,
  onPick,
}: {
  unpaid: EntrySummary[];
  onPick: (amount: Money) => void;
}): ReactNode {
  const { money, month, today } = useFormats();
  const whole = addUp(unpaid.map((entry) => entry.left));
  const stated = addUp(
    unpaid.filter((entry) => entry.issueDate < monthOpens(today)).map((entry) => entry.left),
  );
  if (!isAboveZero(whole)) return null;
  return (
    <ChipStrip>
      {isAboveZero(stated) && stated !== whole && (
        <Chip label={`Before ${month(today)} · ${money(stated)}`} onPress={() => onPick(stated)} />
      )}
      <Chip label={`All · ${money(whole)}`} onPress={() => onPick(whole)} />
    </ChipStrip>
  );
}

/** One payment on a client's account, over several invoices. */
export function ReceiptSheet({
  clientId: preset = '',
  onClose,
}: {
  clientId?: string;
  onClose: () => void;
}): ReactNode {
  const [{ today }, clients] = [useFormats(), useClientChoices({ archivedToo: true })];
  const form = useApiForm({
    schema: receiptDraft,
    defaultValues: { clientId: preset, amount: '', date: today, method: 'transfer', reference: '' },
    send: (draft) => receiveOnAccount(draft),
    onDone: useWhenRecorded(onClose),
  });
  const [clientId, spread] = useWatch({ control: form.control, name: ['clientId', 'spread'] });
  const unpaid = useUnpaidInvoices(clientId);
  return (
    <SheetForm
      form={form}
      width={560}
      title="Receive payment"
      submitLabel="Record payment"
      onClose={onClose}
    >
      <FormPicker
        form={form}
        name="clientId"
        label="From"
        choices={clients}
        disabled={Boolean(spread)}
      />
      {!clientId && (
        <LikelyPayers
          onPick={(id) => {
            form.setValue('clientId', id, { shouldValidate: true });
            form.setFocus('amount');
          }}
        />
      )}
      <Row align="flex-start">
        <FormAmount grow form={form} name="amount" label="Amount" autoFocus={Boolean(preset)} />
        <FormDay grow form={form} name="date" label="Date" />
      </Row>
      <LikelyAmounts
        unpaid={unpaid.data ?? []}
        onPick={(amount) =>
          form.setValue('amount', amount, { shouldDirty: true, shouldValidate: true })
        }
      />
      <HowPaidFields form={form} names={['method', 'reference']} />
      {clientId ? (
        <Loaded query={unpaid}>{(entries) => <SpreadFields form={form} unpaid={entries} />}</Loaded>
      ) : null}
    </SheetForm>
  );
}

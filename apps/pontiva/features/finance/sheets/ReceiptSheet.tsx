import { receiptDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { monthOpens } from '@pontiva/domain/calendar';
import { addUp, isAboveZero, type Money } from '@pontiva/domain/money';
import type { EntrySummary } from '@pontiva/queries/models';
import { receiveOnAccount } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormAmount, FormDay, FormPicker } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import type { Choice } from '@/components/ui/ChoiceList';
import { Row } from '@/components/ui/Flex';
import { Loaded } from '@/components/ui/Placeholder';
import { useFormats } from '@/lib/format';
import { HowPaidFields } from './HowPaidFields';
import { PayerList } from './PayerList';
import { SpreadFields, type ReceiptForm } from './SpreadFields';
import { usePayers } from './use-payers';
import { useUnpaidInvoices } from './use-unpaid-invoices';
import { useWhenRecorded } from './use-when-recorded';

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
        <Chip label={`${money(stated)} before ${month(today)}`} onPress={() => onPick(stated)} />
      )}
      <Chip label={`${money(whole)} in all`} onPress={() => onPick(whole)} />
    </ChipStrip>
  );
}

function ReceiptFields({ form, payers }: { form: ReceiptForm; payers: Choice[] }): ReactNode {
  const [clientId, spread] = useWatch({ control: form.control, name: ['clientId', 'spread'] });
  const unpaid = useUnpaidInvoices(clientId);
  return (
    <>
      <FormPicker
        form={form}
        name="clientId"
        label="From"
        placeholder="…"
        choices={payers}
        disabled={Boolean(spread)}
      />
      <Row align="flex-start">
        <FormAmount grow autoFocus form={form} name="amount" label="Amount" />
        <FormDay grow form={form} name="date" label="Date" />
      </Row>
      <LikelyAmounts
        unpaid={unpaid.data ?? []}
        onPick={(amount) =>
          form.setValue('amount', amount, { shouldDirty: true, shouldValidate: true })
        }
      />
      <HowPaidFields form={form} names={['method', 'reference']} />
      <Loaded query={unpaid}>{(entries) => <SpreadFields form={form} unpaid={entries} />}</Loaded>
    </>
  );
}

/** One payment on a client's account, over several invoices. Without a client, it opens on the list of them. */
export function ReceiptSheet({
  clientId: preset = '',
  onClose,
}: {
  clientId?: string;
  onClose: () => void;
}): ReactNode {
  const [{ today }, payers] = [useFormats(), usePayers()];
  const form = useApiForm({
    schema: receiptDraft,
    defaultValues: { clientId: preset, amount: '', date: today, method: 'transfer', reference: '' },
    send: (draft) => receiveOnAccount(draft),
    onDone: useWhenRecorded(onClose),
  });
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  return (
    <SheetForm
      form={clientId ? form : { ...form, submit: () => void form.trigger('clientId') }}
      width={560}
      title="Receive payment"
      submitLabel="Record payment"
      scrolls={clientId !== ''}
      onClose={onClose}
    >
      {clientId ? (
        <ReceiptFields form={form} payers={payers.data ?? []} />
      ) : (
        <PayerList form={form} payers={payers} />
      )}
    </SheetForm>
  );
}

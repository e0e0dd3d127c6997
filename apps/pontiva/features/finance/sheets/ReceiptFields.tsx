import { monthOpens } from '@pontiva/domain/calendar';
import { addUp, isAboveZero, type Money } from '@pontiva/domain/money';
import type { EntrySummary } from '@pontiva/queries/models';
import { useReadBalance } from '@pontiva/queries/payments';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormAmount, FormDay, FormPicker } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import type { Choice } from '@/components/ui/ChoiceList';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/Placeholder';
import { useFormats } from '@/lib/format';
import { HowPaidFields } from './HowPaidFields';
import { hasCreditToApply, SpendCreditSheet } from './SpendCreditSheet';
import { SpreadFields, type ReceiptForm } from './SpreadFields';
import { useUnpaidInvoices } from './use-unpaid-invoices';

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

/** A statement asks for the balance less credit, so its payment leaves that much to settle. */
function HeldCredit({ clientId }: { clientId: string }): ReactNode {
  const [{ money }, account] = [useFormats(), useReadBalance(clientId).data];
  const [applying, setApplying] = useState(false);
  if (!account) return null;
  return (
    <>
      {hasCreditToApply(account) && (
        <Notice
          tone="done"
          icon="wallet-outline"
          text={`They also have ${money(account.credit)} of credit.`}
          action={<Button kind="plain" label="Apply it" onPress={() => setApplying(true)} />}
        />
      )}
      {applying && <SpendCreditSheet account={account} onClose={() => setApplying(false)} />}
    </>
  );
}

export function ReceiptFields({
  form,
  payers,
}: {
  form: ReceiptForm;
  payers: Choice[];
}): ReactNode {
  const [clientId, spread] = useWatch({ control: form.control, name: ['clientId', 'spread'] });
  const unpaid = useUnpaidInvoices(clientId);
  // An archived client that owes nothing is not among the payers.
  const payerName = useReadBalance(clientId).data?.clinicName;
  return (
    <>
      <FormPicker
        form={form}
        name="clientId"
        label="From"
        placeholder={payerName ?? '…'}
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
      {!spread && <HeldCredit clientId={clientId} />}
      <Loaded query={unpaid}>{(entries) => <SpreadFields form={form} unpaid={entries} />}</Loaded>
    </>
  );
}

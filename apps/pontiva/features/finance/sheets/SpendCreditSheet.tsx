import { receiptDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { isAboveZero } from '@pontiva/domain/money';
import type { ClientBalance } from '@pontiva/queries/models';
import { spendClientCredit } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Loaded } from '@/components/ui/Placeholder';
import { flashToast } from '@/lib/feedback';
import { useFormats } from '@/lib/format';
import { SpreadFields } from './SpreadFields';
import { useUnpaidInvoices } from './use-unpaid-invoices';

export const hasCreditToApply = ({ credit, balance }: ClientBalance): boolean =>
  isAboveZero(credit) && isAboveZero(balance);

export function SpendCreditSheet({
  account,
  onClose,
}: {
  account: ClientBalance;
  onClose: () => void;
}): ReactNode {
  const { clientId, clinicName, credit } = account;
  const [{ money }, unpaid] = [useFormats(), useUnpaidInvoices(clientId)];
  // Credit is spread just as a payment of the same amount is.
  const form = useApiForm({
    schema: receiptDraft,
    defaultValues: { clientId, amount: credit },
    send: ({ spread }) => spendClientCredit({ clientId, spread }),
    onDone: ({ balance }) => {
      onClose();
      flashToast({ text: `Credit applied. The balance is now ${money(balance)}.` });
    },
  });
  return (
    <SheetForm
      form={form}
      width={560}
      title="Apply credit"
      submitLabel="Apply credit"
      onClose={onClose}
    >
      <AppText paint="softInk">
        {clinicName} has {money(credit)} of credit.
      </AppText>
      <Loaded query={unpaid}>{(entries) => <SpreadFields form={form} unpaid={entries} />}</Loaded>
    </SheetForm>
  );
}

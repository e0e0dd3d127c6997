import { receiptDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { receiveOnAccount } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { useFormats } from '@/lib/format';
import { PayerList } from './PayerList';
import { ReceiptFields } from './ReceiptFields';
import { usePayers } from './use-payers';
import { useWhenRecorded } from './use-when-recorded';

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

import { cashDraft } from '@pontiva/contract/schemas/ledger-inputs';
import type { Money } from '@pontiva/domain/money';
import type { PayEntryBody, Settlement } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { FormAmount, FormDay } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { useFormats } from '@/lib/format';
import { HowPaidFields } from './HowPaidFields';
import { useWhenRecorded } from './use-when-recorded';

interface CashSheetOptions {
  title: string;
  about: string;
  /** The most that it can be, which is also what the form proposes. */
  amount: Money;
  send: (draft: PayEntryBody) => Promise<Settlement>;
  onClose: () => void;
}

/** One sum that changes hands: a payment of one entry, or a refund. */
export function CashSheet({ title, about, amount, send, onClose }: CashSheetOptions): ReactNode {
  const { today } = useFormats();
  const form = useApiForm({
    schema: cashDraft,
    defaultValues: { amount, date: today, method: 'transfer', reference: '' },
    send,
    onDone: useWhenRecorded(onClose),
  });
  return (
    <SheetForm form={form} title={title} submitLabel={title} onClose={onClose}>
      <AppText paint="softInk">{about}</AppText>
      <Row align="flex-start">
        <FormAmount grow form={form} name="amount" label="Amount" autoFocus />
        <FormDay grow form={form} name="date" label="Date" />
      </Row>
      <HowPaidFields form={form} names={['method', 'reference']} />
    </SheetForm>
  );
}
